import * as z from 'zod';

import type { ErrorReply } from './errors';
import { clientId, externalId, instant, LIMITS, requiredText } from './fields';

export const MESSAGE_LIFETIME_MS = 24 * 60 * 60 * 1000;

export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  senderId: z.string(),
  senderName: z.string(),
  body: z.string(),
  state: z.literal('sent'),
  sentAt: instant,
  expiresAt: instant,
});
export type Message = z.infer<typeof messageSchema>;

export const conversationSchema = z.object({
  id: z.string().describe('The same for the same set of members, even after a purge'),
  memberIds: z.array(z.string()),
  lastMessageAt: instant.nullable(),
  expiresAt: instant,
});
export type Conversation = z.infer<typeof conversationSchema>;

export const conversationRequestSchema = z.object({
  memberIds: z.array(externalId).min(1).max(200).describe('The caller is added'),
});

export const sendMessageSchema = z.object({
  id: clientId,
  conversationId: externalId,
  body: requiredText(LIMITS.messageBody),
});
export type SendMessage = z.input<typeof sendMessageSchema>;

export type SendMessageAck = { message: Message } | { error: ErrorReply };
