import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { getSupportedVersion } from '@/api/auth';
import { signInErrorText } from '@/api/error-text';
import { AddressField } from '@/components/sign-in/fields';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ChevronRight, Server } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { useOpenSheet } from '@/components/ui/sheet-context';
import { SheetHeader } from '@/components/ui/sheet-header';
import { useAction } from '@/hooks/use-action';
import { useIsMounted } from '@/hooks/use-is-mounted';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-stores';
import { addressText, serverAddressSchema } from '@/lib/server-address';

import { SignOutWarnings } from './sign-out-warnings';
import { useSignOut } from './use-sign-out';

function ServerSheet({ current }: { current: string }) {
  const { t } = useTranslation();
  const { device, stores } = useServices();
  const signOut = useSignOut();
  const isMounted = useIsMounted();
  const { run, isPending, error } = useAction({ describeError: signInErrorText });

  const another = serverAddressSchema(device.allowsHttp).refine(
    (address) => address !== current,
    t('settings.changeServer.same'),
  );
  const form = useForm({
    resolver: zodResolver(z.object({ address: another })),
    defaultValues: { address: addressText(current) },
  });

  const submit = form.handleSubmit(({ address }) =>
    run(async () => {
      // A slip of the finger must not cost a working sign-in, so the new server answers first.
      await getSupportedVersion(address);
      if (!isMounted()) return;
      void signOut();
      stores.session.setState({ address });
    }),
  );

  return (
    <FormProvider {...form}>
      <SheetHeader
        title={t('settings.changeServer.title')}
        subtitle={t('settings.changeServer.body')}
      />
      <AddressField returnKeyType="done" />
      <SignOutWarnings />
      {error && <Notice tone="error">{error}</Notice>}
      <Button
        variant="danger"
        size="main"
        label={t('settings.changeServer.submit')}
        busy={isPending}
        onPress={submit}
      />
    </FormProvider>
  );
}

export function ServerRow() {
  const { t } = useTranslation();
  const address = useSession((session) => session.address ?? '');
  const openSheet = useOpenSheet();

  return (
    <ListRow
      icon={Server}
      title={t('address.label')}
      subtitle={addressText(address)}
      trailing={<Icon as={ChevronRight} color="muted" />}
      onPress={() => openSheet(<ServerSheet current={address} />)}
    />
  );
}
