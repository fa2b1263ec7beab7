import { useKeyboardState } from 'react-native-keyboard-controller';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { Icon } from '@/components/ui/icon';
import { CircleAlert, CircleCheck } from '@/components/ui/icons';
import { usePalette } from '@/hooks/use-theme';

/** Clear of the tab bar with the waiting bar on it, and of a screen's own buttons. */
const HEIGHT_ABOVE_FOOT = 140;

export function Toasts() {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

  return (
    <Toaster
      position="bottom-center"
      offset={Math.max(bottom + HEIGHT_ABOVE_FOOT, keyboardHeight + 12)}
      // On iOS that overlay is modal, and would shut VoiceOver out of the alarms meanwhile.
      fullWindowOverlay={false}
      visibleToasts={1}
      animation={{ enter: FadeIn, exit: FadeOut }}
      icons={{
        success: <Icon as={CircleCheck} color="on-primary" />,
        error: <Icon as={CircleAlert} color="on-primary" />,
      }}
      toastOptions={{
        style: { backgroundColor: palette.primary, borderRadius: 14 },
        titleStyle: {
          color: palette['on-primary'],
          fontFamily: 'Inter_600SemiBold',
          fontWeight: 'normal',
          fontSize: 15,
        },
      }}
    />
  );
}
