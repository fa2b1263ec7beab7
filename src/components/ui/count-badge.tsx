import { View } from 'react-native';

import { BAR_TEXT_SCALE, Text } from './text';

const LARGEST_SHOWN = 99;

export function CountBadge({ count, isUrgent }: { count: number; isUrgent?: boolean }) {
  if (count === 0) return null;
  return (
    <View
      className={`min-h-5 min-w-5 items-center justify-center rounded-full px-1.5 ${isUrgent ? 'bg-danger' : 'bg-primary'}`}
    >
      <Text
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        className={`font-bold text-xs ${isUrgent ? 'text-white' : 'text-on-primary'}`}
      >
        {count > LARGEST_SHOWN ? `${LARGEST_SHOWN}+` : count}
      </Text>
    </View>
  );
}
