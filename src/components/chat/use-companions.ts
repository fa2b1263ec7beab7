import { useTranslation } from 'react-i18next';

import type { Person } from '@/components/directory/avatar';
import { useMe } from '@/hooks/use-shift';
import { useDirectory } from '@/hooks/use-stores';
import { firstName } from '@/lib/words';
import type { Thread } from '@/stores/chat-threads';

/** The other members of a thread, and the name that they give it. */
export function useCompanions(thread: Thread) {
  const { t } = useTranslation();
  const me = useMe();
  const ids = thread.memberIds.filter((id) => id !== me.id);
  const users = useDirectory((directory) => ids.map((id) => directory.users.get(id)));

  // Someone who is not in the directory is still named in what they wrote.
  const signedName = (id: string) =>
    thread.sent.find(({ senderId }) => senderId === id)?.senderName ?? t('chat.coworker');
  const people = ids.map((id, index): Person => users[index] ?? { displayName: signedName(id) });

  const isGroup = people.length > 1;
  const names = people.map(({ displayName }) => (isGroup ? firstName(displayName) : displayName));
  return {
    people,
    users: users.filter((user) => user !== undefined),
    isGroup,
    title: names.join(', '),
  };
}

export type Companions = ReturnType<typeof useCompanions>;
