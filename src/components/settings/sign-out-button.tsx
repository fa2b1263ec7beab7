import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { LogOut } from '@/components/ui/icons';
import { useCloseSheet, useOpenSheet } from '@/components/ui/sheet-context';
import { SheetHeader } from '@/components/ui/sheet-header';

import { SignOutWarnings } from './sign-out-warnings';
import { useSignOut } from './use-sign-out';

function SignOutSheet() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const close = useCloseSheet();

  return (
    <>
      <SheetHeader title={t('signOut.question')} subtitle={t('signOut.body')} />
      <SignOutWarnings />
      <View className="gap-2.5">
        <Button
          variant="danger"
          size="main"
          icon={LogOut}
          label={t('signOut.action')}
          onPress={signOut}
        />
        <Button variant="outline" label={t('signOut.stay')} onPress={close} />
      </View>
    </>
  );
}

export function SignOutButton({ variant }: { variant: 'dangerOutline' | 'quiet' }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return (
    <Button
      variant={variant}
      icon={LogOut}
      label={t('signOut.action')}
      onPress={() => openSheet(<SignOutSheet />)}
    />
  );
}
