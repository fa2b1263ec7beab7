import { postgresUrl } from '@dev/postgres';
import { signInAt, startRelay } from '@test/harness';
import { runSql } from '@test/harness/database';
import { spawnServer } from '@test/harness/server-process';
import { useServerProcesses } from '@test/harness/server-processes';

const processes = useServerProcesses();

async function failureWith(settings) {
  const server = spawnServer({ DATABASE_URL: processes.databaseUrl, ...settings });
  expect(await server.exitCode).toBe(1);
  return server.output();
}

describe('on an empty database the server', () => {
  test('creates no account', async () => {
    await processes.start();

    expect(await runSql(processes.databaseUrl, 'select * from users')).toEqual([]);
  });

  test('keeps an alarm that is raised before any facility is configured', async () => {
    const { url, callSystem } = await processes.start();
    const { id } = await callSystem.raise();
    await callSystem.loadTestFacility();

    expect(await (await signInAt(url, 'jo')).alarms()).toMatchObject([{ id }]);
  });

  test('counts a call system that it has never heard as not responding', async () => {
    const { url, callSystem } = await processes.start();
    await callSystem.putFacility();
    await callSystem.putUser('jo');

    expect(await (await signInAt(url, 'jo')).config()).toMatchObject({ callSystemOnline: false });
  });
});

describe('the server exits with one line', () => {
  test('when a setting is missing', async () => {
    expect(await failureWith({ CALL_SYSTEM_KEY: undefined })).toBe(
      'Domelight cannot start: CALL_SYSTEM_KEY is required\n',
    );
  });

  test('when the database does not exist', async () => {
    expect(await failureWith({ DATABASE_URL: postgresUrl('domelight_never_made') })).toMatch(
      /^Domelight cannot start: .*DATABASE_URL.*domelight_never_made.*\n$/,
    );
  });

  test('when the database does not answer', async () => {
    const relay = await startRelay(processes.databaseUrl);
    relay.freeze();
    const output = await failureWith({ DATABASE_URL: relay.url }).finally(relay.close);

    expect(output).toMatch(/^Domelight cannot start: .*DATABASE_URL.*timeout.*\n$/);
  });

  test('when its port is taken', async () => {
    const { url } = await processes.start();

    expect(await failureWith({ PORT: new URL(url).port })).toMatch(/^.*already in use.*\n$/);
  });
});
