import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useMe } from '@/hooks/use-shift';
import { callerText, messageText, placeText } from '@/lib/alarm-text';
import { ageText } from '@/lib/duration-text';
import { isHeldBy } from '@contract/alarm-rules';
import type { Alarm } from '@contract/alarms';

import { AlarmPicture } from './alarm-picture';
import { EncounterTime, RunningTime } from './running-time';

function RowTime({ alarm }: { alarm: Alarm }) {
  const me = useMe();
  if (isHeldBy(alarm, me.id) && alarm.clearedAt) return <EncounterTime since={alarm.clearedAt} />;
  return (
    <RunningTime
      since={alarm.raisedAt}
      toText={ageText}
      className={alarm.status === 'escalated' ? 'text-danger-ink' : ''}
    />
  );
}

/** The top of a row: who is calling, why, where and for how long. */
export function RowFacts({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const caller = callerText(alarm, useMe().id);

  const picture = <AlarmPicture alarm={alarm} size="row" />;
  const type = (
    <Text className="shrink font-semibold text-sm">
      {alarm.typeName}
      <Text className="font-semibold text-sm text-muted">
        {`\u00A0·\u00A0${t('alarms.shortPriority', { priority: alarm.priority })}`}
      </Text>
    </Text>
  );
  const whereAndWho = (
    <>
      <Text className="font-bold text-xl">{placeText(alarm)}</Text>
      {caller ? (
        <Text className="text-muted" numberOfLines={2}>
          {caller}
        </Text>
      ) : null}
      {alarm.message ? <Text numberOfLines={3}>{messageText(alarm)}</Text> : null}
    </>
  );

  if (hasLargeText) {
    return (
      <View>
        <View className="mb-2 flex-row items-center justify-between">
          {picture}
          <RowTime alarm={alarm} />
        </View>
        {type}
        {whereAndWho}
      </View>
    );
  }

  return (
    <View className="flex-row gap-3.5">
      {picture}
      <View className="flex-1">
        <View className="flex-row items-start justify-between gap-2">
          {type}
          <RowTime alarm={alarm} />
        </View>
        {whereAndWho}
      </View>
    </View>
  );
}
