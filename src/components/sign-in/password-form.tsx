import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { signInErrorText } from '@/api/error-text';
import { hasCode } from '@/api/request-error';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { loginRequestSchema } from '@contract/accounts';

import { PasswordField } from './fields';

const formSchema = loginRequestSchema.pick({ password: true });

/** Asks the signed-in user for their password again, which starts a new shift. */
export function PasswordForm({ submitLabel, onDone }: { submitLabel: string; onDone: () => void }) {
  const { t } = useTranslation();
  const { account } = useServices();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { password: '' } });
  const { run, isPending, error } = useAction({
    describeError: (failure) =>
      hasCode(failure, 'unauthorized') ? t('renewal.wrongPassword') : signInErrorText(failure),
  });

  const submit = form.handleSubmit(({ password }) =>
    run(() => account.renew(password).then(onDone)),
  );

  return (
    <FormProvider {...form}>
      <PasswordField onSubmitEditing={() => submit()} />
      {error && <Notice tone="error">{error}</Notice>}
      <Button size="main" label={submitLabel} busy={isPending} onPress={submit} />
    </FormProvider>
  );
}
