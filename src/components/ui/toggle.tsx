import { View } from 'react-native';
import Animated from 'react-native-reanimated';

const TRAVEL = 20;

/** The drawing of a switch. The row or label around it takes the tap, so the target is large. */
export const Toggle = ({ isOn }: { isOn: boolean }) => (
  <View className={`w-12 rounded-full p-[3px] ${isOn ? 'bg-success' : 'bg-muted'}`}>
    <Animated.View
      style={{
        transform: [{ translateX: isOn ? TRAVEL : 0 }],
        transitionProperty: 'transform',
        transitionDuration: 150,
        width: 22,
      }}
    >
      <View className="h-[22px] rounded-full bg-white" />
    </Animated.View>
  </View>
);
