import type { Generated, JSONColumnType, Kysely } from 'kysely';

import type { User } from '@contract/accounts';
import type { AlarmNote, TimelineEntry } from '@contract/alarms';
import type { FacilityConfiguration } from '@contract/call-system';
import type { Message } from '@contract/chat';

import type { StoredAlarm } from '../alarms/stored-alarm';
import type { Instant } from '../time';

type WithJsonLists<Row> = {
  [Column in keyof Row]: Row[Column] extends unknown[] ? JSONColumnType<Row[Column]> : Row[Column];
};

/** The tables as queries see them. The migrations say what each is for. */
export interface Tables {
  facility: WithJsonLists<FacilityConfiguration> & { revision: string };
  callSystemLink: { online: boolean; lastHeardAt: Instant | null };
  images: { id: string; version: string; picture: Buffer; thumbnail: Buffer };
  users: Omit<User, 'presence' | 'reachable'> & {
    presence: Generated<User['presence']>;
    reachable: Generated<boolean>;
    revision: Generated<number>;
    username: string;
    passwordHash: string | null;
    removedAt: Instant | null;
  };
  signIns: {
    id: Generated<string>;
    tokenHash: Buffer;
    userId: string;
    expiresAt: Instant;
    renewsId: string | null;
  };
  failedSignIns: { usernameHash: Buffer; failedAt: Instant };
  devices: { pushToken: string; signInId: string; platform: string; updatedAt: Instant };
  listeners: { id: Generated<number>; checkedAt: Instant };
  connections: { socketId: string; signInId: string; listenerId: number };
  alarms: StoredAlarm;
  alarmTimeline: Pick<TimelineEntry, 'at' | 'kind'> & {
    alarmId: string;
    revision: number;
    details: object;
  };
  alarmNotes: Omit<AlarmNote, 'presetNoteIds'> & { revision: number };
  conversations: {
    id: string;
    memberIds: string[];
    lastMessageAt: Instant | null;
    expiresAt: Instant;
  };
  messages: Omit<Message, 'state'> & { position: Generated<number> };
}

export type Database = Kysely<Tables>;
