import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/hooks/use-theme';

import { Button } from './button';
import { type Glyph, Icon } from './icon';
import { Text } from './text';

const TONES = {
  neutral: { fill: 'bg-line', ink: 'muted' },
  success: { fill: 'bg-success-soft', ink: 'success-ink' },
  warning: { fill: 'bg-warning-soft', ink: 'warning-ink' },
} as const;

interface Props {
  icon: Glyph;
  title: string;
  body?: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
}

/** What stands where content would: why there is none, and what to do next. */
export const Placeholder = ({ icon, title, body, tone = 'neutral', action }: Props) => (
  <View className="items-center gap-2 px-6 py-16">
    <View className={`mb-2 h-20 w-20 items-center justify-center rounded-full ${TONES[tone].fill}`}>
      <Icon as={icon} size={36} color={TONES[tone].ink} strokeWidth={1.75} />
    </View>
    <Text role="heading" className="text-center font-semibold text-lg">
      {title}
    </Text>
    {body ? <Text className="max-w-72 text-center text-muted">{body}</Text> : null}
    {action && <Button variant="outline" className="mt-3 px-6" {...action} />}
  </View>
);

export function Loading({ caption }: { caption?: string }) {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-3 py-16">
      <ActivityIndicator size="large" color={usePalette().muted} aria-label={t('common.loading')} />
      {caption ? <Text className="text-center text-muted">{caption}</Text> : null}
    </View>
  );
}
