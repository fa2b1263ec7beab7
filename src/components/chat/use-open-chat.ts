import { useTranslation } from 'react-i18next';

import { errorText } from '@/api/error-text';
import { hasCode } from '@/api/request-error';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { useMe } from '@/hooks/use-shift';
import { routes } from '@/lib/routes';

/** Finds or starts the chat with some coworkers, then hands its route to `go`. */
export function useOpenChat(go: (route: string) => void) {
  const { t } = useTranslation();
  const { chat } = useServices();
  const me = useMe();
  const { run, isPending } = useAction({
    describeError: (error) =>
      hasCode(error, 'unreachable') ? t('chat.needsLink') : errorText(error),
    toastsError: true,
  });

  const openWith = (coworkerIds: string[]) =>
    run(async () => go(routes.chat(await chat.openWith([me.id, ...coworkerIds]))));

  return { openWith, isPending };
}
