import type { Credentials } from '@/api/client';
import { openSocket, type ServerSocket } from '@/api/socket';
import type { ErrorReply } from '@contract/errors';

import { retryDelay } from './retry-delay';

type HandshakeError = Error & { data?: Partial<ErrorReply> };

/** The one link to the server. Once opened, it reconnects until it is closed or turned away. */
export function createConnection(onUnauthorized: (token: string) => void) {
  const socketListeners: ((socket: ServerSocket) => void)[] = [];
  const lossListeners: (() => void)[] = [];
  let credentials: Credentials | null = null;
  let socket: ServerSocket | null = null;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function hangUp() {
    clearTimeout(retry);
    socket?.off().disconnect();
    socket = null;
  }

  function dial() {
    hangUp();
    if (!credentials) return;
    const { token } = credentials;

    socket = openSocket(credentials);
    socket.on('connect', () => (failures = 0));
    socket.on('disconnect', lose);
    socket.on('connect_error', (error: HandshakeError) =>
      error.data?.code === 'unauthorized' ? onUnauthorized(token) : lose(),
    );
    for (const listener of socketListeners) listener(socket);
  }

  function lose() {
    hangUp();
    retry = setTimeout(dial, retryDelay(failures++));
    for (const listener of lossListeners) listener();
  }

  return {
    open(signedIn: Credentials) {
      credentials = signedIn;
      dial();
    },

    close() {
      credentials = null;
      hangUp();
    },

    /** Gives the link up without waiting for its pings to lapse, and starts reconnecting. */
    lose,

    /** Skips the wait before the next attempt. */
    retryNow() {
      if (!socket) dial();
    },

    /** The socket, while it is connected. Emitting on any other would be buffered or lost. */
    liveSocket: () => (socket?.connected ? socket : null),

    /** Calls back with each new socket before it connects, to add handlers to it. */
    onSocket: (listener: (socket: ServerSocket) => void) => void socketListeners.push(listener),

    onLoss: (listener: () => void) => void lossListeners.push(listener),
  };
}

export type Connection = ReturnType<typeof createConnection>;
