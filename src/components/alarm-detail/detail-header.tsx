import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlarmPicture } from '@/components/alarms/alarm-picture';
import { AssistBell } from '@/components/alarms/assist-bell';
import { BackButton } from '@/components/shell/back-button';
import { BAR_TEXT_SCALE, Text } from '@/components/ui/text';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useMe } from '@/hooks/use-shift';
import { usePalette, useTypeColors } from '@/hooks/use-theme';
import { callerText, placeText } from '@/lib/alarm-text';
import { routes } from '@/lib/routes';
import { dateTimeText } from '@/lib/time-text';
import { dotted } from '@/lib/words';
import type { Alarm } from '@contract/alarms';

/** The top of the coloured header, which stays while the rest scrolls. */
export function DetailBar({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();
  const { fill, onFill } = useTypeColors(alarm.typeColorHex);
  const { white } = usePalette();
  const { top } = useSafeAreaInsets();
  const { priority, escalationLevel: level } = alarm;

  return (
    <View style={{ backgroundColor: fill, paddingTop: top }}>
      {useIsFocused() && <StatusBar style={onFill === white ? 'light' : 'dark'} />}
      <View className="flex-row items-center gap-3 py-2 pl-1 pr-4">
        <BackButton color={onFill} />
        <View
          className="ml-auto shrink rounded-2xl border px-3 py-0.5"
          style={{ borderColor: onFill }}
        >
          <Text
            className="font-semibold text-sm"
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            style={{ color: onFill }}
          >
            {dotted(t('alarms.priority', { priority }), level > 0 && t('alarms.level', { level }))}
          </Text>
        </View>
        <AssistBell alarmOnScreen={alarm} />
      </View>
    </View>
  );
}

/** Who is calling, why and where. */
export function DetailHeader({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();
  const { fill, onFill, outline } = useTypeColors(alarm.typeColorHex);
  const caller = callerText(alarm, useMe().id);
  const hasLargeText = useHasLargeText();
  const ink = { color: onFill };
  const picture = <AlarmPicture alarm={alarm} size="detail" frameColor={onFill} />;

  return (
    <View
      testID="detail-header"
      className={`items-start gap-4 border-b px-4 pb-5 pt-2 ${hasLargeText ? '' : 'flex-row'}`}
      style={{ backgroundColor: fill, borderColor: outline }}
    >
      {alarm.imageUrl ? (
        <Pressable
          role="button"
          aria-label={t('detail.openPhoto')}
          onPress={() => router.navigate(routes.photo(alarm.id))}
          className="active:opacity-80"
        >
          {picture}
        </Pressable>
      ) : (
        picture
      )}
      <View
        className={`gap-0.5 ${hasLargeText ? 'w-full' : 'min-h-[104px] flex-1 justify-center'}`}
      >
        <Text className="font-semibold" style={ink}>
          {alarm.typeName}
        </Text>
        <Text role="heading" className="font-bold text-2xl" maxFontSizeMultiplier={1.5} style={ink}>
          {placeText(alarm)}
        </Text>
        {caller ? (
          <Text className="text-lg" style={ink}>
            {caller}
          </Text>
        ) : null}
        <Text className="text-sm" style={ink}>
          {dateTimeText(alarm.raisedAt)}
        </Text>
      </View>
    </View>
  );
}
