import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { BAR_TEXT_SCALE, Text } from '@/components/ui/text';
import { Toggle } from '@/components/ui/toggle';
import { useAction } from '@/hooks/use-action';
import { useMe } from '@/hooks/use-shift';
import { useDirectory, useIsCurrent } from '@/hooks/use-stores';

/** It shows what the server has, so it moves only once the server agrees. */
export function DutyToggle() {
  const { t } = useTranslation();
  const isOnDuty = useMe().presence === 'onDuty';
  const isCurrent = useIsCurrent();
  const setDuty = useDirectory((directory) => directory.setDuty);
  const { run, isPending } = useAction({ toastsError: true });
  const disabled = !isCurrent || isPending;

  return (
    <Pressable
      role="switch"
      aria-label={t('alarms.onDuty')}
      aria-checked={isOnDuty}
      disabled={disabled}
      onPress={() => run(() => setDuty(!isOnDuty))}
      className={`min-h-12 min-w-16 items-center justify-center gap-1 active:opacity-70 ${disabled ? 'opacity-60' : ''}`}
    >
      <Toggle isOn={isOnDuty} />
      <Text className="font-semibold text-xs" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        {t(isOnDuty ? 'alarms.onDuty' : 'alarms.offDuty')}
      </Text>
    </Pressable>
  );
}
