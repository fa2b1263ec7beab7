import type { Alarm } from '@contract/alarms';
import { alarmFrom } from '@dev/call-system/alarm-from';
import { setOpeningScene } from '@dev/call-system/opening-scene';
import { signIn, type StaffClient } from '@dev/call-system/sign-in';
import { type CallSystem, startCallSystem } from '@dev/call-system/start';
import { SOURCES } from '@dev/sample/sources';
import { STAFF } from '@dev/sample/staff';
import { CALL_SYSTEM_KEY, useTestServer } from '@test/harness';

const server = useTestServer();
const start = () => startCallSystem({ serverUrl: server.url, key: CALL_SYSTEM_KEY });
const inBrief = (alarms: Alarm[]) => alarms.map(({ location, status }) => `${location}: ${status}`);

let callSystem: CallSystem;
let jo: StaffClient;

beforeEach(async () => {
  callSystem = await start();
  await setOpeningScene(callSystem);
  jo = await signIn(server.url, STAFF.jo);
});

afterEach(() => {
  jo.socket.close();
  callSystem.stop();
});

describe('the sample facility', () => {
  it('names no zone, type or picture that the server does not know', async () => {
    const everyAlarm = SOURCES.flatMap((source) =>
      source.typeIds.map((typeId) => alarmFrom(source, { typeId })),
    );

    const warnings = [];
    for (const alarm of everyAlarm) warnings.push(...(await callSystem.api.raise(alarm)).warnings);

    expect(warnings.filter(({ code }) => code !== 'nobody_alerted')).toEqual([]);
  });

  it('has a picture of its own for every resident and device', async () => {
    const replies = await Promise.all(
      SOURCES.map((source) => callSystem.api.raise(alarmFrom(source))),
    );

    const imageUrls = replies.flatMap(({ alarm }) => alarm.imageUrl ?? []);
    expect(new Set(imageUrls).size).toBe(SOURCES.length);
  });
});

describe('the opening scene', () => {
  it('shows Jo an alarm in each state within a minute', async () => {
    await server.advance({ minutes: 1 });

    expect(inBrief(await jo.alarms())).toEqual([
      'Garden patio: escalated',
      'Apt 104: open',
      'Apt 109: accepted',
      'Apt 121 bathroom: deferred',
    ]);
  });
});

describe('a second start', () => {
  async function startAgain() {
    callSystem.stop();
    await server.advance({ minutes: 30 });
    callSystem = await start();
    return setOpeningScene(callSystem);
  }

  it('shows a phone that is still signed in the same opening alarms', async () => {
    const atFirst = inBrief(await jo.alarms());

    await startAgain();

    expect(inBrief(await jo.alarms())).toEqual(atFirst);
  });

  it('does not repeat the opening messages', async () => {
    await startAgain();

    const conversations = await jo.conversations();
    const messages = await Promise.all(conversations.map(({ id }) => jo.messages(id)));
    expect(messages.flat()).toHaveLength(2);
  });
});
