import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { signInErrorText } from '@/api/error-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { BellOff, Server } from '@/components/ui/icons';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-stores';
import { addressText, serverAddressSchema } from '@/lib/server-address';
import { loginRequestSchema } from '@contract/accounts';

import { AddressField, PasswordField, UsernameField } from './fields';
import { WelcomePage } from './welcome-page';

function SavedAddress({ address, onChange }: { address: string; onChange: () => void }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('signIn.changeAddress', { address })}
      onPress={onChange}
      className="min-h-12 flex-row items-center justify-center gap-2 active:opacity-60"
    >
      <Icon as={Server} size={16} color="muted" />
      <Text numberOfLines={1} className="shrink text-sm text-muted">
        {address}
      </Text>
      <Text className="font-bold text-sm">{t('signIn.change')}</Text>
    </Pressable>
  );
}

export function SignInForm() {
  const { t } = useTranslation();
  const { account, device } = useServices();
  const savedAddress = useSession((session) => addressText(session.address ?? ''));
  const wasEnded = useSession((session) => session.endedBy === 'server');
  const [asksAddress, setAsksAddress] = useState(!savedAddress);
  const { run, isPending, error } = useAction({ describeError: signInErrorText });

  const form = useForm({
    resolver: zodResolver(
      loginRequestSchema.extend({ address: serverAddressSchema(device.allowsHttp) }),
    ),
    defaultValues: { address: savedAddress, username: '', password: '' },
  });
  const submit = form.handleSubmit(({ address, ...login }) =>
    run(() => account.signIn(address, login)),
  );

  const thenTo = (field: 'username' | 'password') =>
    ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(field),
    }) as const;

  return (
    <FormProvider {...form}>
      <WelcomePage
        subtitle={t('signIn.subtitle')}
        footer={
          !asksAddress && (
            <SavedAddress address={savedAddress} onChange={() => setAsksAddress(true)} />
          )
        }
      >
        {wasEnded && (
          <Notice tone="warning" icon={BellOff}>
            {t('signIn.ended')}
          </Notice>
        )}
        {asksAddress && <AddressField {...thenTo('username')} />}
        <UsernameField {...thenTo('password')} />
        <PasswordField onSubmitEditing={() => submit()} />
        {error && <Notice tone="error">{error}</Notice>}
        <Button
          size="main"
          className="mt-1"
          label={t('signIn.submit')}
          busy={isPending}
          onPress={submit}
        />
      </WelcomePage>
    </FormProvider>
  );
}
