import { sql } from 'kysely';

import type { Message, SendMessage } from '@contract/chat';

import { conversationNotFound, expiryOf, findConversation } from './conversations';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { announcing } from '../realtime/announcements';

const unexpiredMessages = ({ db, now }: Context) =>
  db
    .selectFrom('messages')
    .select(['id', 'conversationId', 'senderId', 'senderName', 'body', 'sentAt', 'expiresAt'])
    .select(sql.lit('sent' as const).as('state'))
    .where('expiresAt', '>', now());

export async function listMessages(context: Context, caller: Caller, conversationId: string) {
  await findConversation(context, caller, conversationId);
  return unexpiredMessages(context)
    .where('conversationId', '=', conversationId)
    .orderBy('sentAt')
    .orderBy('position')
    .execute();
}

/** Stores and announces the message, unless its id is known or its conversation has just gone. */
async function insertMessage({ db }: Context, message: Message, memberIds: string[]) {
  const { id, conversationId, senderId, senderName, body, sentAt, expiresAt } = message;
  const { rows } = await sql`
    with inserted as (
      insert into messages (id, conversation_id, sender_id, sender_name, body, sent_at, expires_at)
      select ${id}, id, ${senderId}, ${senderName}, ${body}, ${sentAt}, ${expiresAt}
      from conversations where id = ${conversationId} for no key update
      on conflict (id) do nothing
      returning conversation_id
    )
    update conversations
    set last_message_at = greatest(last_message_at, ${sentAt}),
      expires_at = greatest(expires_at, ${expiresAt})
    where id = (select conversation_id from inserted)
    returning ${announcing([{ kind: 'message', message, memberIds }])}
  `.execute(db);
  return rows.length > 0;
}

export async function sendMessage(context: Context, sender: Caller, request: SendMessage) {
  const { memberIds } = await findConversation(context, sender, request.conversationId);
  const sentAt = context.now();
  const message: Message = {
    ...request,
    senderId: sender.id,
    senderName: sender.displayName,
    state: 'sent',
    sentAt,
    expiresAt: expiryOf(sentAt),
  };
  if (await insertMessage(context, message, memberIds)) return message;

  const first = await unexpiredMessages(context)
    .where('id', '=', request.id)
    .executeTakeFirstOrThrow(conversationNotFound);
  if (first.senderId !== sender.id) {
    throw new Refusal('invalid', 'id already belongs to a message from someone else');
  }
  return first;
}
