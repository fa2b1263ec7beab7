import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/directory/avatar';
import { useCloseSheet } from '@/components/ui/sheet-context';
import { SheetHeader } from '@/components/ui/sheet-header';
import { useMe } from '@/hooks/use-shift';
import { toast } from '@/lib/toast';

import { PasswordForm } from './password-form';

export function RenewalSheet() {
  const { t } = useTranslation();
  const me = useMe();
  const close = useCloseSheet();

  function finish() {
    toast.success(t('renewal.done'));
    close();
  }

  return (
    <>
      <SheetHeader
        leading={<Avatar person={me} size={52} />}
        title={t('renewal.title')}
        subtitle={t('renewal.body')}
      />
      <PasswordForm submitLabel={t('renewal.submit')} onDone={finish} />
    </>
  );
}
