import { type SendMessageAck, sendMessageSchema } from '@contract/chat';

import { sendMessage } from './messages';
import { authenticate } from '../accounts/authenticate';
import type { Context } from '../context';
import { replyFor } from '../errors';
import { parseInput } from '../parse-input';

async function answer(context: Context, token: string, input: unknown): Promise<SendMessageAck> {
  try {
    const sender = await authenticate(context, token);
    return { message: await sendMessage(context, sender, parseInput(sendMessageSchema, input)) };
  } catch (error) {
    return { error: replyFor(error, context.log) };
  }
}

/** Socket.IO puts the acknowledgement last, and only if the client asked for one. */
export async function handleMessageSend(context: Context, token: string, args: unknown[]) {
  const ack = await answer(context, token, args[0]);
  const acknowledge = args.at(-1);
  if (typeof acknowledge === 'function') acknowledge(ack);
}
