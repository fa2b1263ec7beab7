import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { WaitingBar } from '@/components/alarms/alarm-strip';
import { SignOutButton } from '@/components/settings/sign-out-button';
import { StatusBanners } from '@/components/shell/status-banners';
import { Button } from '@/components/ui/button';
import { FingerprintPattern } from '@/components/ui/icons';
import { Notice } from '@/components/ui/notice';
import { useBiometricCheck } from '@/hooks/use-biometric-check';
import { useMe } from '@/hooks/use-shift';
import { useWhen } from '@/hooks/use-when';

import { PasswordForm } from './password-form';
import { WelcomePage } from './welcome-page';

export function LockScreen({ onUnlock }: { onUnlock: () => void }) {
  const { t } = useTranslation();
  const me = useMe();
  const { check, problem } = useBiometricCheck(onUnlock);
  const [usesPassword, setUsesPassword] = useState(false);

  useWhen(!usesPassword, check);

  return (
    <SafeAreaView style={{ flex: 1 }}>
      <StatusBanners />
      <WaitingBar />
      <WelcomePage
        subtitle={t('lock.subtitle', { name: me.displayName })}
        footer={<SignOutButton variant="quiet" />}
      >
        {usesPassword ? (
          <PasswordForm submitLabel={t('lock.unlock')} onDone={onUnlock} />
        ) : (
          <>
            {problem && <Notice tone="error">{problem}</Notice>}
            <Button
              size="main"
              icon={FingerprintPattern}
              label={t('lock.unlock')}
              onPress={check}
            />
          </>
        )}
        <Button
          variant="outline"
          label={t(usesPassword ? 'lock.useBiometrics' : 'lock.usePassword')}
          onPress={() => setUsesPassword(!usesPassword)}
        />
      </WelcomePage>
    </SafeAreaView>
  );
}
