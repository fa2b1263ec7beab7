import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { usePalette } from '@/hooks/use-theme';

import { type Glyph, Icon } from './icon';
import { CircleAlert, Info, TriangleAlert } from './icons';
import { Text } from './text';

const TONES = {
  error: { icon: CircleAlert, fill: 'bg-danger-soft', ink: 'danger-ink' },
  warning: { icon: TriangleAlert, fill: 'bg-warning-soft', ink: 'warning-ink' },
  info: { icon: Info, fill: 'bg-line', ink: 'ink' },
} as const;

interface Props {
  tone: keyof typeof TONES;
  icon?: Glyph;
  children: string;
}

export function Notice({ tone, icon = TONES[tone].icon, children }: Props) {
  const { fill, ink } = TONES[tone];
  const color = usePalette()[ink];
  useAnnouncement(tone === 'error' && children);

  return (
    <View className={`flex-row items-center gap-2.5 rounded-xl px-3 py-2.5 ${fill}`}>
      <Icon as={icon} size={18} color={ink} />
      <Text className="flex-1 font-medium text-sm" style={{ color }}>
        {children}
      </Text>
    </View>
  );
}
