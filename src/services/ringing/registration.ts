import { Platform } from 'react-native';

import { credentialsOf } from '@/stores/session-store';
import { isWaiting } from '@contract/alarm-rules';

import { catchUpOnConnect } from '../catch-up';
import type { Core } from '../core';
import { type Stop, stopAll } from '../while-signed-in';
import { attempt } from './attempt';

/** Gives the server this phone's push token, once for each sign-in and each renewal. */
export function createRegistration({ api, connection, stores, refresh, device: { push } }: Core) {
  const { session, readiness, alarms } = stores;
  let registeredToken: string | null = null;

  async function register(signal: AbortSignal) {
    const credentials = credentialsOf(session.getState());
    if (!credentials || credentials.token === registeredToken) return;
    const { token, userId } = credentials;
    try {
      const pushToken = await push.register(userId);
      await api.users.registerDevice({ pushToken, platform: Platform.OS }, signal);
      registeredToken = token;
    } finally {
      const registration = token === registeredToken ? 'ok' : 'failed';
      if (token === session.getState().token) readiness.setState({ registration });
    }
  }

  const registerNow = catchUpOnConnect(connection, (signal) => [register(signal)]);
  connection.onSocket((socket) => socket.on('push', push.deliver));

  const run = (): Stop =>
    stopAll(
      // A push rings nothing by itself. If it is news, the list is fetched, and that rings.
      push.onReceive(({ alarmId }) => {
        const known = alarms.getState().active.find((alarm) => alarm.id === alarmId);
        if (!known || !isWaiting(known)) void refresh();
      }),
      () => attempt(push.unregister()),
    );

  return { run, registerNow };
}
