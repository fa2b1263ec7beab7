import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { VolumeOff } from '@/components/ui/icons';
import { BAR_TEXT_SCALE, Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { useServices } from '@/hooks/use-services';
import { useRinging } from '@/hooks/use-stores';
import { secondsBetween } from '@/lib/duration-text';
import { hushedUntil } from '@/stores/ringing-store';

/** For a red bar. While the alarms are hushed, it counts down to when they ring again. */
export function HushButton() {
  const { t } = useTranslation();
  const { ringing } = useServices();
  const until = useRinging(hushedUntil);
  const seconds = useNow((now) => secondsBetween(now, until ?? now));
  const isHushed = until !== null;

  return (
    <Pressable
      role="button"
      aria-label={isHushed ? t('ringing.hush.hushed') : t('ringing.hush.forAMinute')}
      disabled={isHushed}
      onPress={() => ringing.hush()}
      className="min-h-12 justify-center active:opacity-70"
    >
      <View
        className={`min-h-9 min-w-20 flex-row items-center justify-center gap-1.5 rounded-full px-3 ${isHushed ? 'bg-danger-deep' : 'bg-white'}`}
      >
        <Icon as={VolumeOff} size={16} color={isHushed ? 'white' : 'danger-deep'} />
        <Text
          tabular
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className={`font-bold text-sm ${isHushed ? 'text-white' : 'text-danger-deep'}`}
        >
          {isHushed ? t('time.seconds', { seconds }) : t('ringing.hush.label')}
        </Text>
      </View>
    </Pressable>
  );
}
