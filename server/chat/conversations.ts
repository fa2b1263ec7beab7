import { type Conversation, MESSAGE_LIFETIME_MS } from '@contract/chat';

import type { Caller } from '../accounts/authenticate';
import { activeUsers } from '../accounts/users';
import type { Context } from '../context';
import { anyOf, textArray } from '../db/sql';
import { Refusal } from '../errors';
import { fingerprint } from '../sha256';
import { type Instant, secondsAfter } from '../time';

export const expiryOf = (start: Instant) => secondsAfter(start, MESSAGE_LIFETIME_MS / 1000);

export const conversationNotFound = () => new Refusal('not_found', 'There is no such conversation');

const conversationsOf = ({ db, now }: Context, caller: Caller) =>
  db
    .selectFrom('conversations')
    .selectAll()
    .where('memberIds', '@>', textArray([caller.id]))
    .where('expiresAt', '>', now());

export const listConversations = (context: Context, caller: Caller): Promise<Conversation[]> =>
  conversationsOf(context, caller).orderBy('expiresAt', 'desc').orderBy('id').execute();

export const findConversation = (context: Context, caller: Caller, id: string) =>
  conversationsOf(context, caller)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(conversationNotFound);

async function refuseStrangers({ db }: Context, memberIds: string[]) {
  const users = await activeUsers(db).select('id').where('id', '=', anyOf(memberIds)).execute();
  const stranger = memberIds.find((id) => !users.some((user) => user.id === id));
  if (stranger) throw new Refusal('invalid', `memberIds has "${stranger}", who has no account`);
}

export async function openConversation(context: Context, caller: Caller, otherIds: string[]) {
  const memberIds = [...new Set([caller.id, ...otherIds])].sort();
  if (memberIds.length < 2) throw new Refusal('invalid', 'memberIds must name someone else');
  await refuseStrangers(context, memberIds);

  const id = fingerprint(JSON.stringify(memberIds));
  const now = context.now();
  const empty = { lastMessageAt: null, expiresAt: expiryOf(now) };
  await context.db
    .insertInto('conversations')
    .values({ id, memberIds, ...empty })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(empty).where('conversations.expiresAt', '<=', now),
    )
    .execute();
  return findConversation(context, caller, id);
}

export async function purgeExpiredChat({ db, now }: Context) {
  await db.deleteFrom('messages').where('expiresAt', '<=', now()).execute();
  await db.deleteFrom('conversations').where('expiresAt', '<=', now()).execute();
}
