import { useTranslation } from 'react-i18next';

import { MessageCircle, WifiOff } from '@/components/ui/icons';
import { Loading, Placeholder } from '@/components/ui/placeholder';
import { useChat } from '@/hooks/use-stores';

/** Says that there are no messages only once the server has said so. */
export function NoMessages({ title, body }: { title: string; body: string }) {
  const { t } = useTranslation();
  const status = useChat((chat) => chat.status);

  if (status === 'connecting') return <Loading />;
  return status === 'lost' ? (
    <Placeholder
      tone="warning"
      icon={WifiOff}
      title={t('chat.failed.title')}
      body={t('chat.failed.body')}
    />
  ) : (
    <Placeholder icon={MessageCircle} title={title} body={body} />
  );
}
