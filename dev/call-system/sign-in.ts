import axios from 'axios';
import { io, type Socket } from 'socket.io-client';

import type { LoginReply, User } from '@contract/accounts';
import type { DeferRequest } from '@contract/alarm-actions';
import type { Alarm } from '@contract/alarms';
import type { Conversation, Message } from '@contract/chat';
import type { ClientEvents, ServerEvents } from '@contract/events';
import type { Config } from '@contract/facility';

import { type StaffMember, TEST_PASSWORD } from '../sample/staff';

const ACKNOWLEDGEMENT_MS = 10_000;

/** Signs a member of the sample staff in through the public API, and connects their socket. */
export async function signIn(serverUrl: string, { username }: StaffMember) {
  const http = axios.create({ baseURL: serverUrl });
  const get = async <Reply>(path: string) => (await http.get<Reply>(path)).data;

  const login = await http.post<LoginReply>('/auth/login', { username, password: TEST_PASSWORD });
  const { token } = login.data;
  http.defaults.headers.common.Authorization = `Bearer ${token}`;

  const socket: Socket<ServerEvents, ClientEvents> = io(serverUrl, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
  });
  try {
    await new Promise<void>((resolve, reject) => {
      socket.once('connect', resolve).once('connect_error', reject);
    });
  } catch (error) {
    socket.close();
    throw error;
  }

  return {
    socket,
    config: () => get<Config>('/config'),
    users: () => get<User[]>('/users'),
    alarms: () => get<Alarm[]>('/alarms'),
    conversations: () => get<Conversation[]>('/conversations'),
    messages: (conversationId: string) =>
      get<Message[]>(`/conversations/${conversationId}/messages`),
    picture: async (path: string) => (await http.get<Blob>(path, { responseType: 'blob' })).data,
    goOnDuty: () => http.put('/duty', { onDuty: true }),
    accept: (alarmId: string) => http.post(`/alarms/${alarmId}/accept`, {}),
    defer: (alarmId: string, deferral: DeferRequest) =>
      http.post(`/alarms/${alarmId}/defer`, deferral),

    async send(memberIds: string[], body: string, id: string = crypto.randomUUID()) {
      const conversation = await http.post<Conversation>('/conversations', { memberIds });
      const reply = await socket
        .timeout(ACKNOWLEDGEMENT_MS)
        .emitWithAck('message:send', { id, conversationId: conversation.data.id, body });
      if ('error' in reply) throw new Error(reply.error.message);
    },
  };
}
export type StaffClient = Awaited<ReturnType<typeof signIn>>;
