import { Client } from 'pg';

import { eventually, signInAt, startRelay } from '@test/harness';
import { runSql } from '@test/harness/database';
import { useServerProcesses } from '@test/harness/server-processes';

const processes = useServerProcesses();

async function startLoaded(settings) {
  const server = await processes.start(settings);
  await server.callSystem.loadTestFacility();
  return server;
}

test.each(['SIGTERM', 'SIGINT'])('%s ends the server cleanly and quietly', async (signal) => {
  const server = await startLoaded();
  await signInAt(server.url, 'jo');

  expect(await server.kill(signal)).toBe(0);
  expect(server.output()).toBe(`Domelight is listening on ${server.url}\n`);
});

test('a server that shuts down leaves nobody looking reachable', async () => {
  const server = await startLoaded();
  await signInAt(server.url, 'jo');
  await server.kill('SIGTERM');

  expect(await runSql(processes.databaseUrl, 'select id from users where reachable')).toEqual([]);
});

test('a request under way at shutdown is answered', async () => {
  const server = await startLoaded();
  const jo = await signInAt(server.url, 'jo');
  const { id } = await server.callSystem.raise();
  const obstacle = new Client(processes.databaseUrl);
  await obstacle.connect();
  await obstacle.query('begin; select from alarms for update');
  const resetting = server.callSystem.reset(id);
  const waiting = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await eventually(async () =>
    expect(await runSql(processes.databaseUrl, waiting)).toHaveLength(1),
  );

  void server.kill('SIGTERM');
  await eventually(() => expect(jo.socket.connected).toBe(false));
  await obstacle.end();

  expect(await resetting).toMatchObject({ id, revision: 2 });
});

test('a frozen database does not keep the server from shutting down', async () => {
  const database = await startRelay(processes.databaseUrl);
  const server = await startLoaded({ DATABASE_URL: database.url });
  database.freeze();

  expect(await server.kill('SIGTERM').finally(database.close)).toBe(0);
});
