import { hasCode } from '@/api/request-error';
import { findThread } from '@/stores/chat-store';
import { withSent } from '@/stores/chat-threads';
import type { Conversation, Message } from '@contract/chat';

import { catchUpOnConnect } from './catch-up';
import type { Core } from './core';
import { every, stopAll } from './while-signed-in';

const PURGE_INTERVAL_MS = 5000;

/** Files messages that the server has stored under their thread. */
export function keepSent({ stores }: Core, threadId: string, messages: Message[]) {
  const myId = stores.session.getState().shift?.user.id;
  if (myId) stores.chat.getState().change(threadId, (thread) => withSent(thread, messages, myId));
}

/** Keeps the phone's threads in step with the server. */
export function createChatSync(core: Core) {
  const { api, connection, stores } = core;

  async function fetchThread(conversation: Conversation, signal: AbortSignal) {
    stores.chat.getState().add(conversation);
    try {
      keepSent(core, conversation.id, await api.chat.listMessages(conversation.id, signal));
    } catch (error) {
      const purgedMeanwhile = hasCode(error, 'not_found');
      if (!purgedMeanwhile) throw error;
    }
  }

  async function fetchAll(signal: AbortSignal) {
    const conversations = await api.chat.listConversations(signal);
    await Promise.all(conversations.map((conversation) => fetchThread(conversation, signal)));
  }

  const refresh = catchUpOnConnect(
    connection,
    (signal) => [fetchAll(signal)],
    (status) => {
      if (status !== stores.chat.getState().status) stores.chat.setState({ status });
    },
  );

  connection.onSocket((socket) =>
    socket.on('message', (message) => {
      const isKnown = findThread(stores.chat.getState(), message.conversationId);
      if (isKnown) keepSent(core, message.conversationId, [message]);
      else void refresh();
    }),
  );

  /** The id of the thread with these people. One that the phone has opens without a link. */
  async function openWith(memberIds: string[]) {
    const known = stores.chat
      .getState()
      .threads.find(
        (thread) =>
          thread.memberIds.length === memberIds.length &&
          memberIds.every((id) => thread.memberIds.includes(id)),
      );
    if (known) return known.id;

    const conversation = await api.chat.openConversation(memberIds);
    stores.chat.getState().add(conversation);
    return conversation.id;
  }

  return { refresh, openWith };
}

export function purgeExpiredMessages({ stores: { chat, clock } }: Core) {
  const purge = () => chat.getState().purge(clock.getState().now());
  purge();
  return stopAll(every(PURGE_INTERVAL_MS, purge), clock.subscribe(purge));
}
