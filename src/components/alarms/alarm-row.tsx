import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-shift';
import { useTypeColors } from '@/hooks/use-theme';
import { alarmSentence } from '@/lib/alarm-text';
import { routes } from '@/lib/routes';
import { dateTimeText } from '@/lib/time-text';
import type { Alarm } from '@contract/alarms';

import { RowFacts } from './row-facts';
import { StatusChip } from './status-chip';
import { useRowAction } from './use-row-action';

interface Props {
  alarm: Alarm;
  hasJustMoved: (alarmId: string) => boolean;
}

export const AlarmRow = memo(function AlarmRow({ alarm, hasJustMoved }: Props) {
  const { t } = useTranslation();
  const me = useMe();
  const { fill, outline } = useTypeColors(alarm.typeColorHex);
  const action = useRowAction(alarm, hasJustMoved);

  const status = (
    <>
      <StatusChip alarm={alarm} />
      <Text className="px-0.5 text-xs text-muted">{dateTimeText(alarm.raisedAt)}</Text>
    </>
  );

  return (
    <Pressable
      testID="alarm-row"
      aria-label={alarmSentence(alarm, me.id)}
      accessibilityHint={t('alarms.openHint')}
      // VoiceOver hears the row as one element, so its button is offered as an action.
      accessibilityActions={action ? [{ name: action.label, label: action.label }] : []}
      onAccessibilityAction={action?.onPress}
      onPress={() => router.navigate(routes.alarm(alarm.id))}
      className="mb-2.5 active:opacity-80"
    >
      <Card className="gap-2.5 py-3 pl-5 pr-3">
        <RowFacts alarm={alarm} />
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          {action ? (
            <View className="max-w-full grow-[99] items-start gap-1">{status}</View>
          ) : (
            status
          )}
          {action && (
            // A locked button declines a touch, and the row would take it as a tap on itself.
            <View className="grow" onStartShouldSetResponder={() => true}>
              <Button {...action} />
            </View>
          )}
        </View>
      </Card>
      <View className="absolute inset-y-0 left-0 w-2 overflow-hidden">
        <View
          testID="band"
          className="w-8 flex-1 rounded-2xl border"
          style={{ backgroundColor: fill, borderColor: outline }}
        />
        <View className="absolute inset-y-0.5 right-0 w-px" style={{ backgroundColor: outline }} />
      </View>
    </Pressable>
  );
});
