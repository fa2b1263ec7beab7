import { randomUUID } from 'expo-crypto';

import { takeTurns } from '@/lib/take-turns';
import { findThread } from '@/stores/chat-store';
import type { UnsentMessage } from '@/stores/chat-threads';
import type { User } from '@contract/accounts';
import { MESSAGE_LIFETIME_MS, type SendMessageAck } from '@contract/chat';

import { keepSent } from './chat-sync';
import type { Core } from './core';

/** How long a message may go unacknowledged before it is red and waits for Retry. */
const SEND_TIMEOUT_MS = 10_000;

export function createOutbox(core: Core) {
  const { api, connection } = core;
  const { chat, clock } = core.stores;
  const timeouts = new Map<string, ReturnType<typeof setTimeout>>();
  /** Messages leave one at a time, so that the server stamps them in the order written. */
  const inTurn = takeTurns();

  const stillSending = () =>
    chat
      .getState()
      .threads.flatMap((thread) => thread.unsent)
      .filter((message) => message.state === 'sending');

  function update({ id, conversationId }: UnsentMessage, change: Partial<UnsentMessage>) {
    chat.getState().change(conversationId, (thread) => ({
      ...thread,
      unsent: thread.unsent.map((each) => (each.id === id ? { ...each, ...change } : each)),
    }));
  }

  function fail(message: UnsentMessage) {
    if (stillSending().some(({ id }) => id === message.id)) update(message, { state: 'failed' });
  }

  const emit = ({ id, conversationId, body }: UnsentMessage): Promise<SendMessageAck> | undefined =>
    connection
      .liveSocket()
      ?.timeout(SEND_TIMEOUT_MS)
      .emitWithAck('message:send', { id, conversationId, body });

  async function deliver(message: UnsentMessage) {
    const thread = findThread(chat.getState(), message.conversationId);
    if (!thread || !stillSending().some(({ id }) => id === message.id)) return;

    let ack = await emit(message);
    if (ack && 'error' in ack && ack.error.code === 'not_found') {
      // The conversation has been purged. The same members open it again, under the same id.
      await api.chat.openConversation(thread.memberIds);
      ack = await emit(message);
    }

    if (ack && 'message' in ack) keepSent(core, thread.id, [ack.message]);
    else if (ack) fail(message);
  }

  function enqueue(message: UnsentMessage) {
    // If the link breaks meanwhile, the next connect tries again or the timeout turns it red.
    inTurn(() => deliver(message)).catch(() => undefined);
  }

  function startSending(message: UnsentMessage) {
    const waited = Math.max(0, clock.getState().now() - Date.parse(message.sentAt));
    clearTimeout(timeouts.get(message.id));
    timeouts.set(
      message.id,
      setTimeout(() => fail(message), SEND_TIMEOUT_MS - waited),
    );
    enqueue(message);
  }

  function triedNow() {
    const now = clock.getState().now();
    return {
      state: 'sending' as const,
      sentAt: new Date(now).toISOString(),
      expiresAt: new Date(now + MESSAGE_LIFETIME_MS).toISOString(),
    };
  }

  connection.onSocket((socket) => socket.on('connect', () => stillSending().forEach(enqueue)));

  return {
    send(conversationId: string, sender: User, body: string) {
      const message: UnsentMessage = {
        id: randomUUID(),
        conversationId,
        senderId: sender.id,
        senderName: sender.displayName,
        body,
        ...triedNow(),
      };
      chat
        .getState()
        .change(conversationId, (thread) => ({ ...thread, unsent: [...thread.unsent, message] }));
      startSending(message);
    },

    retry(message: UnsentMessage) {
      const again = { ...message, ...triedNow() };
      update(message, again);
      startSending(again);
    },

    /** Takes up the messages that the last launch left on their way. */
    resume() {
      stillSending().forEach(startSending);
      return () => {
        timeouts.forEach((timeout) => clearTimeout(timeout));
        timeouts.clear();
      };
    },
  };
}
