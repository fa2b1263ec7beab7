import { useTranslation } from 'react-i18next';

import { NoMessages } from '@/components/chat/no-messages';
import { OpenThread } from '@/components/chat/open-thread';
import { Screen } from '@/components/shell/screen';
import { useRouteId } from '@/hooks/use-route-id';
import { useChat } from '@/hooks/use-stores';
import { findThread } from '@/stores/chat-store';

export default function ChatScreen() {
  const { t } = useTranslation();
  const id = useRouteId();
  const thread = useChat((chat) => findThread(chat, id));

  if (thread) return <OpenThread key={id} thread={thread} />;
  return (
    <Screen hasBack title={t('tabs.messages')}>
      <NoMessages title={t('chat.gone.title')} body={t('chat.gone.body')} />
    </Screen>
  );
}
