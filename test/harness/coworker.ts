import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

import type { LoginReply, User } from '@contract/accounts';
import type {
  AssistRequest,
  DeferRequest,
  NoteContent,
  NoteRequest,
} from '@contract/alarm-actions';
import type { Alarm, AlarmDetail, AlarmNote, AssistReply } from '@contract/alarms';
import type { Conversation, Message, SendMessageAck } from '@contract/chat';
import type { ErrorReply } from '@contract/errors';
import type { ServerEvents } from '@contract/events';
import type { Config } from '@contract/facility';

import { PASSWORD } from './facility';
import { idPath, RefusedError, requester } from './http';

export type Coworker = Awaited<ReturnType<typeof signInAt>>;

export interface SignInOptions {
  onDuty?: boolean;
  /** Null registers no device. */
  pushToken?: string | null;
}

type Payload<Name extends keyof ServerEvents> = Parameters<ServerEvents[Name]>[0];

/** A socket that keeps every event, and connects only when told to. */
export function recordingSocket(url: string, auth: object) {
  const socket = io(url, {
    auth,
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    reconnection: false,
  });
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));

  return {
    socket,
    events,
    /** The payloads of one kind of event, oldest first. */
    received: <Name extends keyof ServerEvents>(name: Name) =>
      events.filter((event) => event.name === name).map(({ payload }) => payload as Payload<Name>),
    connect: () =>
      new Promise<void>((resolve, reject) => {
        socket.once('connect', resolve);
        socket.once('connect_error', (error: Error & { data?: ErrorReply }) =>
          reject(error.data ? new RefusedError(error.data) : new Error(error.message)),
        );
        socket.connect();
      }),
    disconnect: () => void socket.disconnect(),
  };
}

/** Someone else's phone: a plain client of the API, signed in and connected. */
export async function signInAt(url: string, username: string, options: SignInOptions = {}) {
  const { onDuty = false, pushToken = randomUUID() } = options;
  const credentials = { username, password: PASSWORD };
  const login = await requester(() => url)<LoginReply>('POST', '/auth/login', credentials);
  const request = requester(() => url, login.token);
  const act = (id: string, action: string, body?: object) =>
    request<Alarm>('POST', idPath('/alarms', id, action), body);

  const link = recordingSocket(url, { token: login.token });
  const coworker = {
    ...login,
    ...link,
    request,
    accept: (id: string) => act(id, 'accept'),
    defer: (id: string, body: DeferRequest) => act(id, 'defer', body),
    complete: (id: string, body?: NoteContent) => act(id, 'complete', body),
    handBack: (id: string) => act(id, 'hand-back'),
    cancel: (id: string) => act(id, 'cancel'),
    addNote: (id: string, body: Partial<NoteRequest>) =>
      request<AlarmNote>('POST', idPath('/alarms', id, 'notes'), { id: randomUUID(), ...body }),
    assist: (body?: Partial<AssistRequest>) =>
      request<AssistReply>('POST', '/assist', { id: randomUUID(), ...body }),
    setDuty: (isOnDuty: boolean) => request<User>('PUT', '/duty', { onDuty: isOnDuty }),
    signOut: () => request('DELETE', '/auth/session'),
    alarms: () => request<Alarm[]>('GET', '/alarms'),
    alarm: (id: string) => request<AlarmDetail>('GET', idPath('/alarms', id)),
    config: () => request<Config>('GET', '/config'),
    users: () => request<User[]>('GET', '/users'),
    conversations: () => request<Conversation[]>('GET', '/conversations'),
    openConversation: (memberIds: string[]) =>
      request<Conversation>('POST', '/conversations', { memberIds }),
    messages: (conversationId: string) =>
      request<Message[]>('GET', idPath('/conversations', conversationId, 'messages')),

    async send(conversationId: string, body: string, id: string = randomUUID()) {
      const message = { id, conversationId, body };
      const ack: SendMessageAck = await link.socket.emitWithAck('message:send', message);
      if ('error' in ack) throw new RefusedError(ack.error);
      return ack.message;
    },
  };

  if (pushToken) await request('POST', '/devices', { pushToken, platform: 'android' });
  if (onDuty) await coworker.setDuty(true);
  await link.connect();
  return coworker;
}
