import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FingerprintPattern } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/list-row';
import { Toggle } from '@/components/ui/toggle';
import type { BiometricSupport } from '@/device/biometrics';
import { useBiometricCheck } from '@/hooks/use-biometric-check';
import { useIsInForeground } from '@/hooks/use-is-in-foreground';
import { useServices } from '@/hooks/use-services';
import { useMe } from '@/hooks/use-shift';
import { usePreferences } from '@/hooks/use-stores';

export function BiometricRow() {
  const { t } = useTranslation();
  const { device, stores } = useServices();
  const me = useMe();
  const isOn = usePreferences((preferences) => preferences.biometricUserId === me.id);
  const isInForeground = useIsInForeground();
  const [support, setSupport] = useState<BiometricSupport>('ready');

  const setFor = (biometricUserId: string | null) =>
    stores.preferences.setState({ biometricUserId });
  // It turns on only after one pass, so that nobody locks themselves out.
  const { check, problem } = useBiometricCheck(() => setFor(me.id));

  // Asked again on each return, since a finger may have been added in the phone's settings.
  useEffect(() => {
    if (isInForeground) void device.biometrics.support().then(setSupport);
  }, [device, isInForeground]);

  return (
    <ListRow
      role="switch"
      icon={FingerprintPattern}
      title={t('settings.biometricUnlock')}
      subtitle={support === 'ready' ? (problem ?? undefined) : t(`lock.outcome.${support}`)}
      isChecked={isOn}
      trailing={<Toggle isOn={isOn} />}
      onPress={isOn ? () => setFor(null) : check}
    />
  );
}
