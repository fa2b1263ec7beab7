import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { HushButton } from '@/components/ringing/hush-button';
import { Icon } from '@/components/ui/icon';
import { ChevronRight, Siren } from '@/components/ui/icons';
import { BAR_TEXT_SCALE, Text } from '@/components/ui/text';
import { useCallingAlarms } from '@/hooks/use-calling-alarms';
import { usePalette } from '@/hooks/use-theme';
import { placeText } from '@/lib/alarm-text';
import { routes } from '@/lib/routes';
import { dotted } from '@/lib/words';

import { AlarmPicture } from './alarm-picture';

const LINE = { numberOfLines: 1, maxFontSizeMultiplier: BAR_TEXT_SCALE };

const RedBar = ({ children }: { children: ReactNode }) => (
  <View className="min-h-14 flex-row items-center gap-2 bg-danger pl-4 pr-2">
    {children}
    <HushButton />
  </View>
);

/** Leads to the most pressing alarm that calls for the user, other than the one on screen. */
export function AlarmStrip({ exceptAlarmId }: { exceptAlarmId?: string }) {
  const { t } = useTranslation();
  const { white } = usePalette();
  const calling = useCallingAlarms().filter((alarm) => alarm.id !== exceptAlarmId);
  const [first] = calling;
  if (!first) return <WaitingBar />;

  return (
    <RedBar>
      <Pressable
        role="button"
        onPress={() => router.push(routes.alarm(first.id))}
        className="flex-1 flex-row items-center py-2.5 active:opacity-70"
      >
        <AlarmPicture alarm={first} size="strip" frameColor={white} />
        <View className="ml-3.5 flex-1">
          <Text className="font-bold text-white" {...LINE}>
            {dotted(placeText(first), first.typeName)}
          </Text>
          <Text className="text-sm text-white" {...LINE}>
            {t('alarms.waiting', { count: calling.length })}
          </Text>
        </View>
        <Icon as={ChevronRight} color="white" />
      </Pressable>
    </RedBar>
  );
}

/** The count alone: where the alarms themselves are on screen, and on the lock screen. */
export function WaitingBar() {
  const { t } = useTranslation();
  const count = useCallingAlarms().length;
  if (count === 0) return null;

  return (
    <RedBar>
      <Icon as={Siren} color="white" />
      <Text className="flex-1 font-semibold text-white" {...LINE}>
        {t('alarms.waiting', { count })}
      </Text>
    </RedBar>
  );
}
