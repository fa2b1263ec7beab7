import type { Conversation, Message } from '@contract/chat';

/** Until the server stamps it, `sentAt` is when it was last tried. */
export interface UnsentMessage extends Omit<Message, 'state'> {
  state: 'sending' | 'failed';
}

export type ChatMessage = Message | UnsentMessage;

/** A conversation as this phone keeps it. */
export interface Thread {
  id: string;
  memberIds: string[];
  /** When the thread goes if it holds no message. */
  expiresAt: string;
  /** Oldest first. */
  sent: Message[];
  unsent: UnsentMessage[];
  unreadIds: string[];
}

export const newThread = ({ id, memberIds, expiresAt }: Conversation): Thread => ({
  id,
  memberIds,
  expiresAt,
  sent: [],
  unsent: [],
  unreadIds: [],
});

const idsOf = (messages: ChatMessage[]) => new Set(messages.map((message) => message.id));

/** Takes in messages that the server has stored, oldest first. Repeats change nothing. */
export function withSent(thread: Thread, messages: Message[], myId: string): Thread {
  const knownIds = idsOf(thread.sent);
  const arrived = messages.filter((message) => !knownIds.has(message.id));
  if (arrived.length === 0) return thread;

  // What the user has answered on another phone, or in an earlier shift, has been read.
  const writtenHere = idsOf(thread.unsent);
  const lastAnswer = arrived.findLastIndex(
    (message) => message.senderId === myId && !writtenHere.has(message.id),
  );
  const unread = arrived.slice(lastAnswer + 1).filter((message) => message.senderId !== myId);

  const arrivedIds = idsOf(arrived);
  return {
    ...thread,
    sent: [...thread.sent, ...arrived].sort((a, b) => Date.parse(a.sentAt) - Date.parse(b.sentAt)),
    unsent: thread.unsent.filter((message) => !arrivedIds.has(message.id)),
    unreadIds: [...thread.unreadIds, ...idsOf(unread)],
  };
}

/** Drops what has expired. Returns the same thread if nothing has, and null if all of it has. */
export function withoutExpired(thread: Thread, now: number, isOnScreen: boolean): Thread | null {
  const isLive = ({ expiresAt }: { expiresAt: string }) => Date.parse(expiresAt) > now;
  const sent = thread.sent.filter(isLive);
  const unsent = thread.unsent.filter(isLive);
  if (sent.length + unsent.length === 0 && !isLive(thread) && !isOnScreen) return null;
  if (sent.length === thread.sent.length && unsent.length === thread.unsent.length) return thread;

  const liveIds = idsOf(sent);
  return { ...thread, sent, unsent, unreadIds: thread.unreadIds.filter((id) => liveIds.has(id)) };
}

/** Unsent messages stay at the foot of a chat, where they are seen. */
export const lastMessage = (thread: Thread): ChatMessage | undefined =>
  thread.unsent.at(-1) ?? thread.sent.at(-1);
