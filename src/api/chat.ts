import type { Conversation, Message } from '@contract/chat';

import type { Client } from './client';

export const chatApi = (client: Client) => ({
  listConversations: (signal: AbortSignal) =>
    client<Conversation[]>({ url: '/conversations', signal }),
  openConversation: (memberIds: string[]) =>
    client<Conversation>({ method: 'POST', url: '/conversations', data: { memberIds } }),
  listMessages: (conversationId: string, signal: AbortSignal) =>
    client<Message[]>({ url: `/conversations/${conversationId}/messages`, signal }),
});
