import type { Server as HttpServer } from 'node:http';
import type { Duplex } from 'node:stream';

import { Server } from 'socket.io';

import { SIZE_LIMITS } from '@contract/call-system';

import { createDelivery } from './delivery';
import { type Listening, startListener } from './listener';
import type { PhoneSocket, SocketServer } from './socket-types';
import { authenticate } from '../accounts/authenticate';
import { recordConnected, recordDisconnected } from '../accounts/reachability';
import { handleMessageSend } from '../chat/socket-events';
import type { Context } from '../context';
import { replyFor, unavailable } from '../errors';
import { MEGABYTE } from '../http/input';
import { pause } from '../pause';

/** A socket that closes in mid-handshake never gets a disconnect event, so its link is watched. */
const whenClosed = (socket: PhoneSocket) =>
  new Promise((resolve) => {
    if (socket.conn.readyState === 'closed') resolve(null);
    socket.conn.once('close', resolve);
    socket.once('disconnect', resolve);
  });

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

  /** When the listening ends, all its connections are forgotten together instead. */
  async function forgetWhenClosed(socket: PhoneSocket, { ended }: Listening) {
    await whenClosed(socket);
    while (!ended.aborted) {
      try {
        return await recordDisconnected(context, socket.data.userId, socket.id);
      } catch {
        await pause(1000, ended);
      }
    }
  }

  async function admit(socket: PhoneSocket) {
    const listening = listener.current();
    if (!listening) throw unavailable();
    const { token } = socket.handshake.auth;
    const caller = await authenticate(context, typeof token === 'string' ? token : '');
    socket.data = { token, userId: caller.id, signInId: caller.signInId };
    try {
      delivery.learn(await recordConnected(context, caller, socket.id, listening.listenerId));
    } finally {
      void forgetWhenClosed(socket, listening);
    }
    if (listening.ended.aborted) throw unavailable();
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
    socket.on('message:send', (...args) => handleMessageSend(context, socket.data.token, args));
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
