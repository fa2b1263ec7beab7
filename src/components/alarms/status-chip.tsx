import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import {
  AlarmClock,
  Ban,
  ChevronsUp,
  CircleCheck,
  CircleDot,
  RotateCcw,
  UserCheck,
} from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { useMe } from '@/hooks/use-shift';
import { usePalette } from '@/hooks/use-theme';
import { awaitsDocumenting } from '@/lib/alarm-state';
import { statusText } from '@/lib/alarm-text';
import { countdownText, secondsBetween } from '@/lib/duration-text';
import type { Alarm } from '@contract/alarms';

const LOOKS = {
  open: { icon: CircleDot, fill: 'danger-soft', ink: 'danger-ink' },
  escalated: { icon: ChevronsUp, fill: 'danger-deep', ink: 'white' },
  accepted: { icon: UserCheck, fill: 'success-soft', ink: 'success-ink' },
  deferred: { icon: AlarmClock, fill: 'line', ink: 'ink' },
  reset: { icon: RotateCcw, fill: 'warning-soft', ink: 'warning-ink' },
  completed: { icon: CircleCheck, fill: 'success-soft', ink: 'success-ink' },
  cancelled: { icon: Ban, fill: 'line', ink: 'ink' },
} as const;

const PULSE = {
  animationName: { to: { opacity: 0.88, transform: [{ scale: 0.96 }] } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} satisfies CSSAnimationProperties;

function BackIn({ until }: { until: string }) {
  const { t } = useTranslation();
  const countdown = useNow((now) => countdownText(secondsBetween(now, until)));
  return ` · ${t('alarms.backIn', { countdown })}`;
}

export function StatusChip({ alarm }: { alarm: Alarm }) {
  const palette = usePalette();
  const me = useMe();
  const pulses = !useReducedMotion() && alarm.status === 'escalated';
  const { icon, fill, ink } = LOOKS[awaitsDocumenting(alarm) ? 'reset' : alarm.status];

  const chip = (
    <View
      className="max-w-full flex-row items-center gap-1.5 rounded-2xl py-1 pl-2 pr-2.5"
      style={{ backgroundColor: palette[fill] }}
    >
      <Icon as={icon} size={14} color={ink} strokeWidth={2.5} />
      <Text className="shrink font-semibold text-sm" style={{ color: palette[ink] }}>
        {statusText(alarm, me.id)}
        {alarm.status === 'deferred' && alarm.deferredUntil && (
          <BackIn until={alarm.deferredUntil} />
        )}
      </Text>
    </View>
  );

  return pulses ? (
    <Animated.View testID="pulse" style={[PULSE, { maxWidth: '100%' }]}>
      {chip}
    </Animated.View>
  ) : (
    chip
  );
}
