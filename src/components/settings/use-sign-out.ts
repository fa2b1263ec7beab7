import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useServices } from '@/hooks/use-services';

const READING_TIME_MS = 10_000;

export function useSignOut() {
  const { t } = useTranslation();
  const { account } = useServices();

  return async function signOut() {
    const serverKnows = await account.signOut();
    if (!serverKnows) toast.error(t('signOut.serverNotTold'), { duration: READING_TIME_MS });
  };
}
