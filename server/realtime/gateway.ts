import type { Server as HttpServer } from 'node:http';
import type { Duplex } from 'node:stream';
import { setTimeout } from 'node:timers/promises';

import { Server } from 'socket.io';

import { SIZE_LIMITS } from '@contract/call-system';

import { createDelivery } from './delivery';
import { startListener } from './listener';
import type { PhoneSocket, SocketServer } from './socket-types';
import { createAuthenticator, notSignedIn } from '../accounts/authenticate';
import { type Connection, recordConnected, recordDisconnected } from '../accounts/reachability';
import { batched } from '../batched';
import { takeMessages } from '../chat/socket-events';
import type { Context } from '../context';
import { replyFor, unavailable } from '../errors';
import { MEGABYTE } from '../http/input';

/** A socket that closes in mid-handshake never gets a disconnect event, so its link is watched. */
const whenClosed = (socket: PhoneSocket) =>
  new Promise((resolve) => {
    if (socket.conn.readyState === 'closed') resolve(null);
    socket.conn.once('close', resolve);
    socket.once('disconnect', resolve);
  });

/** When a building's phones return together, each is owed hundreds of presence events. */
function sendQueuedPacketsInOneWrite({ conn, request }: PhoneSocket) {
  conn.on('flush', () => request.socket.cork());
  conn.on('drain', () => request.socket.uncork());
}

/** The Socket.IO side of the server. A socket that it keeps connected has missed nothing. */
export async function openGateway(context: Context, httpServer: HttpServer, databaseUrl: string) {
  const io: SocketServer = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    // Either end notices a silent link within the sum of these two.
    pingInterval: 3000,
    pingTimeout: 4000,
    connectTimeout: 10_000,
    maxHttpBufferSize: SIZE_LIMITS.jsonMegabytes * MEGABYTE,
  });
  const delivery = createDelivery(io);
  const listener = await startListener(context, databaseUrl, {
    onAnnouncements: (announcements) => announcements.forEach(delivery.deliver),
    onLost: delivery.dropEveryone,
  });

  const authenticate = createAuthenticator(context);
  const connect = batched(async (connections: Connection[]) => {
    (await recordConnected(context, connections)).forEach(delivery.learn);
  });
  const forget = batched((connections: Connection[]) => recordDisconnected(context, connections));

  /** Keeps trying until the listening ends, when all its connections are forgotten together. */
  async function forgetWhenClosed(socket: PhoneSocket, connection: Connection, ended: AbortSignal) {
    await whenClosed(socket);
    while (!ended.aborted) {
      if (await forget(connection).catch(() => null)) return;
      await setTimeout(1000);
    }
  }

  async function admit(socket: PhoneSocket) {
    const listening = listener.current();
    if (!listening) throw unavailable();
    const { token } = socket.handshake.auth;
    const caller = await authenticate(typeof token === 'string' ? token : '');
    const signIn = { userId: caller.id, signInId: caller.signInId };
    socket.data = { ...signIn, token };

    const connection = { ...signIn, socketId: socket.id, listenerId: listening.listenerId };
    try {
      await connect(connection);
    } finally {
      void forgetWhenClosed(socket, connection, listening.ended);
    }
    // Nothing can be announced between these checks and the socket's joining its rooms.
    if (listening.ended.aborted) throw unavailable();
    if (!delivery.signInOf(socket)) throw notSignedIn();
  }

  io.use((socket, next) => {
    admit(socket).then(
      () => next(),
      (error) => {
        const data = replyFor(error, context.log);
        next(Object.assign(new Error(data.message), { data }));
      },
    );
  });

  io.on('connection', (socket) => {
    takeMessages(context, socket, () => authenticate(socket.data.token));
    sendQueuedPacketsInOneWrite(socket);
    delivery.seat(socket);
  });

  // A polite close waits half a minute for a phone in a dead spot, so shutdown cuts the streams.
  const streams = new Set<Duplex>();
  httpServer.on('upgrade', (_request, stream) => {
    streams.add(stream.once('close', () => streams.delete(stream)));
  });

  return {
    isListening: () => listener.current() !== null,
    async close() {
      const stopped = listener.stop();
      httpServer.removeAllListeners('upgrade');
      for (const stream of streams) stream.destroy();
      await stopped;
    },
  };
}
