import type { Server, Socket } from 'socket.io';

import type { ClientEvents, ServerEvents } from '@contract/events';

/** A client can send anything under an event's name. */
type UncheckedEvents = Record<keyof ClientEvents, (...args: unknown[]) => void>;

interface SocketData {
  token: string;
  userId: string;
  signInId: string;
}

export type SocketServer = Server<UncheckedEvents, ServerEvents, object, SocketData>;
export type PhoneSocket = Socket<UncheckedEvents, ServerEvents, object, SocketData>;
