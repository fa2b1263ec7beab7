import { Pressable, View } from 'react-native';

import { usePalette } from '@/hooks/use-theme';

import { type Glyph, Icon } from './icon';
import { BAR_TEXT_SCALE, Text } from './text';

const TONES = {
  warning: { fill: 'bg-warning', ink: 'on-warning' },
  danger: { fill: 'bg-danger-deep', ink: 'white' },
  neutral: { fill: 'bg-primary', ink: 'on-primary' },
} as const;

interface Props {
  tone: keyof typeof TONES;
  icon: Glyph;
  action?: { label: string; onPress: () => void };
  children: string;
}

/** A bar across the screen. It cannot be dismissed: it goes when its cause does. */
export function Banner({ tone, icon, action, children }: Props) {
  const { fill, ink } = TONES[tone];
  const text = { maxFontSizeMultiplier: BAR_TEXT_SCALE, style: { color: usePalette()[ink] } };

  return (
    <View role="alert" className={`flex-row items-center gap-2 px-4 ${fill}`}>
      <Icon as={icon} size={18} color={ink} />
      <Text className="flex-1 py-2.5 font-semibold text-sm" {...text}>
        {children}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-12 min-w-12 items-end justify-center active:opacity-60"
        >
          <Text className="font-bold text-sm underline" {...text}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
