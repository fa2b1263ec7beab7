import { conversationRequestSchema, conversationSchema, messageSchema } from '@contract/chat';

import { listConversations, openConversation } from './conversations';
import { listMessages } from './messages';
import type { Context } from '../context';
import type { App } from '../http/app';
import { callerOf } from '../http/guards';
import { idParams } from '../http/input';

export function chatRoutes(app: App, context: Context) {
  app.get(
    '/conversations',
    {
      schema: {
        summary: "The caller's conversations, latest first",
        response: { 200: conversationSchema.array() },
      },
    },
    (request) => listConversations(context, callerOf(request)),
  );

  app.post(
    '/conversations',
    {
      schema: {
        summary: 'Open the conversation with these members',
        body: conversationRequestSchema,
        response: { 200: conversationSchema },
      },
    },
    (request) => openConversation(context, callerOf(request), request.body.memberIds),
  );

  app.get(
    '/conversations/:id/messages',
    {
      schema: {
        summary: "A conversation's messages, oldest first",
        params: idParams,
        response: { 200: messageSchema.array() },
      },
    },
    (request) => listMessages(context, callerOf(request), request.params.id),
  );
}
