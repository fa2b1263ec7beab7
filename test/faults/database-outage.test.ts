import { eventually, heardSoFar, PASSWORD, startRelay, useTestServer } from '@test/harness';
import { runSql } from '@test/harness/database';

const server = useTestServer({ logLevel: 'silent' });
const { callSystem } = server;

let database, jo, id;
beforeEach(async () => {
  database = await startRelay(server.databaseUrl);
  await server.stop();
  await server.start({ databaseUrl: database.url });
  jo = await server.signIn('jo', { onDuty: true });
  ({ id } = await callSystem.raise());
});
afterEach(() => database.close());

const socketCloses = () => eventually(() => expect(jo.socket.connected).toBe(false));

describe.each([
  ['cut off', 'cut'],
  ['frozen', 'freeze'],
])('when PostgreSQL is %s', (_name, fault) => {
  beforeEach(() => database[fault]());

  test('sockets are closed, and refused as unavailable', async () => {
    await socketCloses();

    await expect(jo.connect()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('every request gets 503, never 401', async () => {
    const results = await Promise.allSettled([
      server.request('GET', '/health'),
      server.request('POST', '/auth/login', { username: 'priya', password: PASSWORD }),
      jo.alarms(),
      jo.accept(id),
      callSystem.raise(),
      callSystem.reset(id),
    ]);

    expect(results).toMatchObject(Array(6).fill({ reason: { status: 503, code: 'unavailable' } }));
  });

  test('everything resumes by itself afterwards, with nobody signed out', async () => {
    await socketCloses();
    database.restore();
    await eventually(() => jo.connect());
    await eventually(() => callSystem.raise({ id: 'afterwards' }));

    expect((await heardSoFar(server, jo, 'push')).at(-1)).toMatchObject({ alarmId: 'afterwards' });
  });
});

test('a raise whose commit went unconfirmed is one alarm after its repeat', async () => {
  database.dropReplies();
  await expect(callSystem.raise({ id: 'unsure' })).rejects.toMatchObject({ status: 503 });
  database.restore();
  await eventually(() => callSystem.raise({ id: 'unsure' }));

  expect(await eventually(jo.alarms)).toMatchObject([{ id }, { id: 'unsure', revision: 1 }]);
});

test('sockets are closed when only the connection that listens for events is lost', async () => {
  await runSql(
    server.databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = 'domelight events'`,
  );

  await eventually(() => expect(jo.socket.connected).toBe(false));
});
