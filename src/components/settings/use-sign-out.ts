import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/use-services';
import { toast } from '@/lib/toast';

export function useSignOut() {
  const { t } = useTranslation();
  const { account } = useServices();

  return async function signOut() {
    const serverKnows = await account.signOut();
    if (!serverKnows) toast.error(t('signOut.serverNotTold'));
  };
}
