import type { User } from './accounts';
import type { Alarm } from './alarms';
import type { Message, SendMessage, SendMessageAck } from './chat';

export interface Push {
  alarmId: string;
  reason: 'raised' | 'escalated' | 'reopened';
}

export interface ServerEvents {
  'alarm:new': (alarm: Alarm) => void;
  'alarm:update': (alarm: Alarm) => void;
  push: (push: Push) => void;
  presence: (user: User) => void;
  message: (message: Message) => void;
  /** Zones, lists, accounts or the call system's state changed: refetch. */
  config: () => void;
}

export interface ClientEvents {
  'message:send': (message: SendMessage, acknowledge: (ack: SendMessageAck) => void) => void;
}
