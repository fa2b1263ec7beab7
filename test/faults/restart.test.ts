import { eventually, useTestServer } from '@test/harness';
import { runSql } from '@test/harness/database';

const server = useTestServer();

let jo, id;
beforeEach(async () => {
  jo = await server.signIn('jo');
  ({ id } = await server.callSystem.raise({ typeId: 'callButton' }));
});

const story = async () => (await jo.alarm(id)).timeline.map((entry) => entry.kind);

async function restartAfter(downtime) {
  await server.stop();
  await server.advance(downtime);
  await server.start();
}

test('an escalation wait carries on across a restart', async () => {
  await restartAfter({ seconds: 60 });
  expect(await story()).toEqual(['raised']);

  await server.advance({ seconds: 60 });
  expect(await story()).toEqual(['raised', 'escalated']);
});

test('an escalation that fell due while the server was down fires once, at start-up', async () => {
  await restartAfter({ minutes: 10 });
  expect(await story()).toEqual(['raised', 'escalated']);

  await restartAfter({ minutes: 10 });
  expect(await story()).toEqual(['raised', 'escalated']);
});

test('a deferral that ended while the server was down reopens once, at start-up', async () => {
  await jo.defer(id, { minutes: 5, reasonId: 'busy' });
  await restartAfter({ minutes: 10 });
  await restartAfter({ seconds: 1 });

  expect(await story()).toEqual(['raised', 'deferred', 'reopened']);
});

test('a deferral ends by itself, with no phone connected and no request', async () => {
  await jo.defer(id, { minutes: 5, reasonId: 'busy' });
  jo.disconnect();
  // Moving the clock would prod the server, so the deadline is moved to the clock instead.
  const dueNow = 'update alarms set deferred_until = $1, due_at = $1';
  await runSql(server.databaseUrl, dueNow, [server.now()]);

  await eventually(async () =>
    expect(await runSql(server.databaseUrl, 'select status from alarms')).toEqual([
      { status: 'open' },
    ]),
  );
});

test('a phone is still signed in after ten minutes without a server', async () => {
  await restartAfter({ minutes: 10 });
  await eventually(() => expect(jo.socket.connected).toBe(false));
  await jo.connect();

  expect(await server.callSystem.raiseForReply()).toMatchObject({ alertedCount: 1 });
});
