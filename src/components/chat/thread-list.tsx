import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { CardSlice } from '@/components/ui/card';
import { useRefresh } from '@/hooks/use-refresh';
import { useServices } from '@/hooks/use-services';
import { useChat } from '@/hooks/use-stores';
import { lastMessage, type Thread } from '@/stores/chat-threads';

import { NoMessages } from './no-messages';
import { ThreadRow } from './thread-row';

/** Latest first. A thread that was opened and never written in is not listed. */
const arrange = (threads: Thread[]) =>
  threads
    .flatMap((thread) => {
      const last = lastMessage(thread);
      return last ? { thread, last } : [];
    })
    .sort((a, b) => Date.parse(b.last.sentAt) - Date.parse(a.last.sentAt));

export function ThreadList() {
  const { t } = useTranslation();
  const rows = arrange(useChat((chat) => chat.threads));
  const pullToRefresh = useRefresh(useServices().chat.refresh);

  return (
    <FlashList
      data={rows}
      keyExtractor={({ thread }) => thread.id}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === rows.length - 1}>
          <ThreadRow {...item} />
        </CardSlice>
      )}
      ListEmptyComponent={<NoMessages title={t('chat.empty.title')} body={t('chat.empty.body')} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: 12 }}
      {...pullToRefresh}
    />
  );
}
