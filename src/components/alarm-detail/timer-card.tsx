import { t } from 'i18next';
import { View } from 'react-native';

import { RunningTime } from '@/components/alarms/running-time';
import { StatusChip } from '@/components/alarms/status-chip';
import { Card } from '@/components/ui/card';
import { Label } from '@/components/ui/label';
import { Text } from '@/components/ui/text';
import { durationText, secondsBetween } from '@/lib/duration-text';
import { exactTimeText } from '@/lib/time-text';
import type { Alarm } from '@contract/alarms';

type Reading = { label: string; caption: string } & ({ since: string } | { seconds: number });

/** Which time matters now: the wait until the reset, and the encounter after it. */
function readingOf(alarm: Alarm): Reading {
  if (alarm.cancelledAt && alarm.cancelReason) {
    return {
      label: t('detail.timer.lasted'),
      seconds: secondsBetween(alarm.raisedAt, alarm.cancelledAt),
      caption: t(`detail.cancelled.${alarm.cancelReason}`),
    };
  }
  if (alarm.completedAt) {
    return {
      label: t('detail.timer.encounter'),
      seconds: alarm.encounterSeconds ?? 0,
      caption: t('detail.timer.completedAt', { time: exactTimeText(alarm.completedAt) }),
    };
  }
  if (alarm.clearedAt) {
    const start = alarm.sourceType === 'staffAssist' ? 'sinceAccepted' : 'sinceReset';
    return {
      label: t('detail.timer.encounter'),
      since: alarm.clearedAt,
      caption: t(`detail.timer.${start}`, { time: exactTimeText(alarm.clearedAt) }),
    };
  }
  return {
    label: t('detail.timer.waiting'),
    since: alarm.raisedAt,
    caption:
      alarm.status === 'accepted'
        ? t('detail.timer.awaitingReset')
        : t('detail.timer.sinceCall', { time: exactTimeText(alarm.raisedAt) }),
  };
}

export function TimerCard({ alarm }: { alarm: Alarm }) {
  const reading = readingOf(alarm);

  return (
    <Card testID="timer-card" className="px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Label>{reading.label}</Label>
        <StatusChip alarm={alarm} />
      </View>
      {'since' in reading ? (
        <RunningTime since={reading.since} className="text-4xl" />
      ) : (
        <Text tabular className="font-bold text-4xl">
          {durationText(reading.seconds)}
        </Text>
      )}
      <Text className="text-sm text-muted">{reading.caption}</Text>
      {alarm.encounterFlagged && (
        <Text className="mt-1 font-medium text-sm text-warning-ink">
          {t('detail.timer.flagged')}
        </Text>
      )}
    </Card>
  );
}
