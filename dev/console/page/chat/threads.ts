import { create } from 'zustand';

import { firstName } from '@/lib/words';
import type { User } from '@contract/accounts';
import type { Message } from '@contract/chat';
import { STAFF } from '@dev/sample/staff';

import { useLive } from '../stores/live';

export interface Thread {
  key: string;
  title: string;
  /** Everyone in it but the charge nurse. */
  members: User[];
  messages: Message[];
  unread: number;
}

const useReadMessages = create<Record<string, true>>(() => ({}));

export const markRead = (messages: Message[]) =>
  useReadMessages.setState(Object.fromEntries(messages.map(({ id }) => [id, true])));

export const isOwn = (message: Message) => message.senderId === STAFF.dana.id;

/** A thread for each caregiver, begun or not, and then the groups that the nurse is in. */
export function useThreads(): Thread[] {
  const users = useLive((live) => live.users);
  const conversations = useLive((live) => live.conversations);
  const read = useReadMessages();
  const others = users.filter((user) => user.id !== STAFF.dana.id);

  function thread(memberIds: string[], messages: Message[]): Thread {
    const members = others.filter((user) => memberIds.includes(user.id));
    const names = members.map((member) => member.displayName);
    return {
      key: members.map((member) => member.id).join(),
      title: (names.length > 1 ? names.map(firstName) : names).join(', '),
      members,
      messages,
      unread: messages.filter((message) => !isOwn(message) && !read[message.id]).length,
    };
  }

  const empty = others.map((user) => thread([user.id], []));
  const begun = conversations.map(({ memberIds, messages }) => thread(memberIds, messages));
  return [...new Map([...empty, ...begun].map((each) => [each.key, each])).values()];
}
