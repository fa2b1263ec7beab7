import type { KeyValueStore } from '@/device/key-value-store';
import type { Conversation } from '@contract/chat';

import { newThread, type Thread, withoutExpired } from './chat-threads';
import type { LinkStatus } from './link-store';
import { createSavedStore } from './saved-on-phone';

export interface ChatState {
  threads: Thread[];
  /** Whether the threads have caught up with the server. */
  status: LinkStatus;
  /** The thread whose screen is open. */
  openThreadId: string | null;
  add(conversation: Conversation): void;
  change(threadId: string, edit: (thread: Thread) => Thread): void;
  markRead(threadId: string): void;
  purge(now: number): void;
}

export const createChatStore = (storage: KeyValueStore) =>
  createSavedStore<ChatState>({ storage, name: 'chat', fields: ['threads'] }, (set, get) => {
    /** Each `set` writes every thread to the phone, so one that would change nothing is skipped. */
    function editEach(edit: (thread: Thread) => Thread | null) {
      const before = get().threads;
      const after = before.map(edit);
      if (after.some((thread, index) => thread !== before[index])) {
        set({ threads: after.filter((thread) => thread !== null) });
      }
    }

    return {
      threads: [],
      status: 'connecting',
      openThreadId: null,

      add(conversation) {
        if (findThread(get(), conversation.id)) return;
        set({ threads: [...get().threads, newThread(conversation)] });
      },

      change: (threadId, edit) =>
        editEach((thread) => (thread.id === threadId ? edit(thread) : thread)),

      markRead: (threadId) => get().change(threadId, (thread) => ({ ...thread, unreadIds: [] })),

      purge: (now) =>
        editEach((thread) => withoutExpired(thread, now, thread.id === get().openThreadId)),
    };
  });

export const findThread = ({ threads }: ChatState, threadId: string) =>
  threads.find((thread) => thread.id === threadId);

export const countUnread = ({ threads }: ChatState) =>
  threads.reduce((total, thread) => total + thread.unreadIds.length, 0);
