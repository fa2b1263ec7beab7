import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { BatteryCharging, BellRing } from '@/components/ui/icons';
import { useCloseSheet, useIsSheetOpen, useOpenSheet } from '@/components/ui/sheet-context';
import { SheetHeader } from '@/components/ui/sheet-header';
import { Text } from '@/components/ui/text';
import { useCallingAlarms } from '@/hooks/use-calling-alarms';
import { useServices } from '@/hooks/use-services';
import { useIsCurrent, useReadiness } from '@/hooks/use-stores';
import { useWhen } from '@/hooks/use-when';
import type { ReadinessState } from '@/stores/readiness-store';

function nextQuestion({ permission, isBatteryLimited }: ReadinessState) {
  if (permission === 'notAsked') return 'notifications';
  return isBatteryLimited ? 'battery' : null;
}

function PermissionSheet() {
  const { t } = useTranslation();
  const { ringing, device } = useServices();
  const close = useCloseSheet();
  const question = useReadiness(nextQuestion);

  useWhen(question === null, close);
  if (!question) return null;

  const { icon, ask } = {
    notifications: { icon: BellRing, ask: ringing.allowNotifications },
    battery: { icon: BatteryCharging, ask: device.standby.openBatterySettings },
  }[question];

  return (
    <>
      <SheetHeader
        title={t(`ringing.prompt.${question}.title`)}
        leading={
          <View className="h-12 w-12 items-center justify-center rounded-xl bg-warning">
            <Icon as={icon} size={24} color="on-warning" />
          </View>
        }
      />
      <Text className="text-muted">{t(`ringing.prompt.${question}.body`)}</Text>
      <View className="gap-1">
        <Button size="main" label={t(`ringing.prompt.${question}.action`)} onPress={ask} />
        <Button variant="quiet" label={t('ringing.prompt.later')} onPress={close} />
      </View>
    </>
  );
}

/** Asks once after sign-in for what the phone has yet to allow, but never over an alarm or a sheet. */
export function PermissionPrompt() {
  const openSheet = useOpenSheet();
  const question = useReadiness(nextQuestion);
  const isCurrent = useIsCurrent();
  const calling = useCallingAlarms();
  const isBusy = useIsSheetOpen() || calling.length > 0;
  const hasAsked = useRef(false);

  useWhen(question !== null && isCurrent && !isBusy, () => {
    if (!hasAsked.current) openSheet(<PermissionSheet />);
    hasAsked.current = true;
  });

  return null;
}
