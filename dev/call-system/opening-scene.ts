import { subSeconds } from 'date-fns';

import { alarmFrom } from './alarm-from';
import type { CallSystem } from './start';
import { DEVICES, RESIDENTS } from '../sample/sources';
import { STAFF } from '../sample/staff';

/**
 * Replaces whatever the last run left unfinished with the opening alarms and messages.
 * Returns the server's time between the two, where this run's encounters begin.
 */
export async function setOpeningScene(callSystem: CallSystem) {
  const { api, coworkers } = callSystem;
  const leftovers = await coworkers.dana.alarms();
  await Promise.all(leftovers.map((alarm) => api.cancel(alarm.id)));
  const { serverTime } = await coworkers.dana.config();

  await raiseOpeningAlarms(callSystem);
  await sendOpeningMessages(callSystem);
  return serverTime;
}

/** Four alarms in Jo's zones, each in another state. Returns the replies to their raises. */
export async function raiseOpeningAlarms({ api, coworkers: { tomas } }: CallSystem) {
  const { serverTime } = await tomas.config();
  const secondsAgo = (seconds: number) => subSeconds(serverTime, seconds).toISOString();
  const { edith, mei, walter } = RESIDENTS;

  const [soonEscalated, open, accepted, deferred] = await Promise.all([
    api.raise(alarmFrom(edith, { location: 'Garden patio', raisedAt: secondsAgo(40) })),
    api.raise(alarmFrom(mei, { typeId: 'bathroom', raisedAt: secondsAgo(10) })),
    api.raise(alarmFrom(walter, { typeId: 'bed', raisedAt: secondsAgo(100) })),
    api.raise(alarmFrom(DEVICES.pullCord, { typeId: 'battery', raisedAt: secondsAgo(25 * 60) })),
  ]);
  await tomas.accept(accepted.alarm.id);
  await tomas.defer(deferred.alarm.id, { minutes: 15, reasonId: 'busy' });
  return { soonEscalated, open, accepted, deferred };
}

/** The ids are fixed, so the server takes a later run's messages for repeats. */
async function sendOpeningMessages({ coworkers: { dana, tomas } }: CallSystem) {
  const { jo, priya } = STAFF;
  await dana.send(
    [jo.id, priya.id],
    'Family is visiting 104 at noon. Can someone help her get ready?',
    '6f1d0c52-8a34-4be1-9d07-3c5a1e7b2f90',
  );
  await tomas.send(
    [jo.id],
    'Can you cover my break at 11?',
    'b8e47a19-2c6d-4f53-a1b8-70d9e4c3565e',
  );
}
