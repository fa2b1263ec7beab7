import { type SendMessageAck, sendMessageSchema } from '@contract/chat';

import { sendMessage } from './messages';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { replyFor } from '../errors';
import { parseInput } from '../parse-input';
import type { PhoneSocket } from '../realtime/socket-types';

export function takeMessages(
  context: Context,
  socket: PhoneSocket,
  identify: () => Promise<Caller>,
) {
  async function answer(input: unknown): Promise<SendMessageAck> {
    try {
      const sender = await identify();
      return { message: await sendMessage(context, sender, parseInput(sendMessageSchema, input)) };
    } catch (error) {
      return { error: replyFor(error, context.log) };
    }
  }

  // A phone back from a dead spot sends its queue all at once, and it must keep its order.
  let lastInLine = Promise.resolve();
  socket.on('message:send', (...args) => {
    lastInLine = lastInLine.then(async () => {
      const ack = await answer(args[0]);
      // Socket.IO puts the acknowledgement last, and only if the client asked for one.
      const acknowledge = args.at(-1);
      if (typeof acknowledge === 'function') acknowledge(ack);
    });
  });
}
