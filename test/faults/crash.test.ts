import { randomUUID } from 'node:crypto';

import { eventually, signInAt } from '@test/harness';
import { runSql } from '@test/harness/database';
import { useServerProcesses } from '@test/harness/server-processes';

const processes = useServerProcesses();

/** Sends from several callers at once until the server dies, noting what it acknowledged. */
function burst(send) {
  const acknowledgedIds = [];
  async function keepSending() {
    for (;;) acknowledgedIds.push((await send()).id);
  }
  return { acknowledgedIds, ended: Promise.allSettled([1, 2, 3].map(keepSending)) };
}

async function killInMidBurst(server, send) {
  const { acknowledgedIds, ended } = burst(send);
  await eventually(() => expect(acknowledgedIds.length).toBeGreaterThan(40));
  await server.kill();
  await ended;
  return acknowledgedIds;
}

let server, jo;
beforeEach(async () => {
  server = await processes.start();
  await server.callSystem.loadTestFacility();
  jo = await signInAt(server.url, 'jo');
});

const afterRestart = async () => signInAt((await processes.start()).url, 'priya');
const idsOf = (items) => items.map((item) => item.id);

describe('after the server is killed in mid-burst', () => {
  test('every acknowledged alarm is there', async () => {
    const ids = await killInMidBurst(server, () => server.callSystem.raise());

    const alarms = await (await afterRestart()).alarms();
    expect(idsOf(alarms)).toEqual(expect.arrayContaining(ids));
  });

  test('every acknowledged note is there', async () => {
    const { id } = await jo.accept((await server.callSystem.raise()).id);
    const ids = await killInMidBurst(server, () => jo.addNote(id, { customText: 'Still here' }));

    const { notes } = await (await afterRestart()).alarm(id);
    expect(idsOf(notes)).toEqual(expect.arrayContaining(ids));
  });

  test('every acknowledged message is there', async () => {
    const chat = await jo.openConversation(['priya']);
    const ids = await killInMidBurst(server, () => jo.send(chat.id, 'Hello', randomUUID()));

    const messages = await (await afterRestart()).messages(chat.id);
    expect(idsOf(messages)).toEqual(expect.arrayContaining(ids));
  });

  test('each alarm escalates once, whether it fell due before the kill or after', async () => {
    const steps = [1, 3600].map((afterSeconds) => ({ afterSeconds, zoneIds: ['west'] }));
    await server.callSystem.putFacility({ escalationRules: [{ steps }] });
    const { ended } = burst(() => server.callSystem.raise());
    await eventually(() => expect(jo.received('alarm:update')).not.toEqual([]));
    await server.kill();
    await ended;
    await processes.start();

    const escalationsPerAlarm = `
      select distinct count(kind)::int from alarms left join alarm_timeline on alarm_id = id
      group by id`;
    await eventually(async () =>
      expect(await runSql(processes.databaseUrl, escalationsPerAlarm)).toEqual([{ count: 1 }]),
    );
  });
});
