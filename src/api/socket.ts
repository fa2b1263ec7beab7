import { io, type Socket } from 'socket.io-client';

import type { ClientEvents, ServerEvents } from '@contract/events';

import type { Credentials } from './client';

const HANDSHAKE_TIMEOUT_MS = 4000;

export type ServerSocket = Socket<ServerEvents, ClientEvents>;

/**
 * A socket for one attempt at a link. The library's own reconnection gives up after a refused
 * handshake and replays buffered emits, so every attempt starts from a new socket instead.
 */
export function openSocket({ address, token }: Credentials): ServerSocket {
  const { origin, pathname } = new URL(`${address}/socket.io`);
  return io(origin, {
    path: pathname,
    auth: { token },
    transports: ['websocket'],
    timeout: HANDSHAKE_TIMEOUT_MS,
    reconnection: false,
    forceNew: true,
  });
}
