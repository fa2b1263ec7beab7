import { sql, type Transaction } from 'kysely';

import type { User } from '@contract/accounts';
import type { Alarm } from '@contract/alarms';
import type { Message } from '@contract/chat';
import type { Push } from '@contract/events';

import type { Account } from '../accounts/account';
import type { Tables } from '../db/tables';

/** Where the database's announce() function sends its payloads. */
export const CHANNEL = 'domelight';

export interface AlarmAnnouncement {
  kind: 'alarm';
  alarm: Alarm;
  push?: Push['reason'];
  /** Hears of the change even if it takes the alarm out of their sight. */
  formerHolderId?: string | null;
}

/** What a transaction tells every server process, the one that ran it included. */
export type Announcement =
  | AlarmAnnouncement
  | { kind: 'account'; account: Account }
  | { kind: 'presence'; user: User }
  | { kind: 'message'; message: Message; memberIds: string[] }
  | { kind: 'config' };

/** A notification holds under 8,000 bytes, and a character takes at most four. */
const PART = /.{1,1950}/gsu;

let serial = 0;

/**
 * Nearly everything fits in one notification. What does not goes in parts, which PostgreSQL
 * delivers together and in order. It drops a payload that repeats within a transaction, so each
 * carries a serial number.
 */
export function toPayloads(announcements: Announcement[]) {
  const parts = JSON.stringify(announcements).match(PART) ?? [];
  return parts.map((part, index) => `${index < parts.length - 1 ? '+' : '='}${serial++} ${part}`);
}

/** Returns a function that takes each payload in turn, and gives back what it completes. */
export function createPayloadReader() {
  let received = '';
  return (payload: string): Announcement[] => {
    const text = received + payload.slice(payload.indexOf(' ') + 1);
    const hasMore = payload.startsWith('+');
    received = hasMore ? text : '';
    return hasMore ? [] : JSON.parse(text);
  };
}

/** An SQL expression that announces if, and when, its statement's transaction commits. */
export const announcing = (announcements: Announcement[]) =>
  sql`announce(${toPayloads(announcements)})`;

export async function announce(db: Transaction<Tables>, announcements: Announcement[]) {
  await sql`select ${announcing(announcements)}`.execute(db);
}
