import { callsFor } from '@contract/alarm-rules';
import type { Alarm } from '@contract/alarms';

import type { AlarmAnnouncement, Announcement } from './announcements';
import type { PhoneSocket, SocketServer } from './socket-types';
import type { Account } from '../accounts/account';

const zoneRoom = (zoneId: string) => `zone:${zoneId}`;
const userRoom = (userId: string) => `user:${userId}`;

/** Turns announcements into events on this process's own sockets. */
export function createDelivery(io: SocketServer) {
  /** Holds users with no socket too: a change may be announced while their handshake is in flight. */
  const accounts = new Map<string, Account>();

  const socketsIn = (room: string) =>
    [...(io.sockets.adapter.rooms.get(room) ?? [])].flatMap(
      (socketId) => io.sockets.sockets.get(socketId) ?? [],
    );

  /** Socket.IO would take an empty list of rooms to mean everyone. */
  const to = (rooms: string[]) => (rooms.length > 0 ? io.to(rooms) : null);

  function signInOf({ data }: PhoneSocket) {
    const account = accounts.get(data.userId);
    const signIn = account?.signIns.find(({ id }) => id === data.signInId);
    return account && signIn ? { user: account.user, hasDevice: signIn.hasDevice } : null;
  }

  /** Puts a socket in the rooms its account calls for, or closes it if its sign-in has ended. */
  function seat(socket: PhoneSocket) {
    const user = signInOf(socket)?.user;
    if (!user) {
      socket.disconnect(true);
      return;
    }
    const rooms = [socket.id, userRoom(user.id), ...user.zoneIds.map(zoneRoom)];
    for (const room of socket.rooms) if (!rooms.includes(room)) void socket.leave(room);
    void socket.join(rooms);
  }

  function learn(account: Account) {
    const userId = account.user.id;
    if (account.revision <= (accounts.get(userId)?.revision ?? 0)) return;
    accounts.set(userId, account);
    socketsIn(userRoom(userId)).forEach(seat);
  }

  function isPushedTo(socket: PhoneSocket, alarm: Alarm) {
    const signIn = signInOf(socket);
    return signIn?.hasDevice && callsFor(alarm, signIn.user);
  }

  function deliverAlarm({ alarm, push, formerHolderId }: AlarmAnnouncement) {
    const zoneRooms = alarm.audienceZoneIds.map(zoneRoom);
    const userRooms = [alarm.acceptedBy, alarm.raisedBy, formerHolderId].flatMap((userId) =>
      userId ? userRoom(userId) : [],
    );
    to([...zoneRooms, ...userRooms])?.emit(push === 'raised' ? 'alarm:new' : 'alarm:update', alarm);

    if (!push) return;
    const called = zoneRooms.flatMap(socketsIn).filter((socket) => isPushedTo(socket, alarm));
    to(called.map((socket) => socket.id))?.emit('push', { alarmId: alarm.id, reason: push });
  }

  function deliver(announcement: Announcement) {
    switch (announcement.kind) {
      case 'alarm':
        return deliverAlarm(announcement);
      case 'account':
        return learn(announcement.account);
      case 'presence':
        return io.emit('presence', announcement.user);
      case 'message':
        return to(announcement.memberIds.map(userRoom))?.emit('message', announcement.message);
      case 'config':
        return io.emit('config');
    }
  }

  /** For when announcements may have been missed, and nothing known here can be trusted. */
  function dropEveryone() {
    io.disconnectSockets(true);
    accounts.clear();
  }

  return { signInOf, seat, learn, deliver, dropEveryone };
}
