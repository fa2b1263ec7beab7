import { loginReplySchema } from '@contract/accounts';
import { eventually, heardSoFar, PASSWORD, useTestServer } from '@test/harness';
import { runSql } from '@test/harness/database';

const server = useTestServer();
const { callSystem } = server;

const logIn = (username, password = PASSWORD) =>
  server.request('POST', '/auth/login', { username, password });

const guess = (username, times) =>
  Promise.all(Array.from({ length: times }, () => logIn(username, 'no').catch((no) => no.status)));

describe('signing in', () => {
  test('gives a token for one shift, the user and their zones', async () => {
    const reply = await logIn('jo');

    expect(loginReplySchema.parse(reply)).toEqual(reply);
    expect(reply).toMatchObject({
      expiresAt: '2027-01-07T18:00:00.000Z',
      user: { id: 'jo', displayName: 'Jo Reyes', presence: 'loggedIn' },
      zones: [{ id: 'east', name: 'East Wing' }],
    });
  });

  test('ignores the case and outer spaces of a username', async () => {
    expect(await logIn('  JO ')).toMatchObject({ user: { id: 'jo' } });
  });

  test('takes an accented letter however the keyboard spells it', async () => {
    await callSystem.putUser('tomas', { username: 'Tomás', password: 'coração' });

    const reply = await logIn('tomás'.normalize('NFD'), 'coração'.normalize('NFD'));
    expect(reply).toMatchObject({ user: { id: 'tomas' } });
  });

  test.each([
    ['a wrong password', 'jo', 'no'],
    ['an unknown username', 'nobody', PASSWORD],
  ])('with %s is refused without saying which', async (_name, username, password) => {
    await expect(logIn(username, password)).rejects.toMatchObject({
      status: 401,
      message: 'Wrong username or password',
    });
  });

  test('stores neither the password nor the token', async () => {
    const { token } = await logIn('jo');

    const [row] = await runSql(
      server.databaseUrl,
      `select password_hash, token_hash = sha256($1) as is_hashed
       from users join sign_ins on user_id = users.id`,
      [token],
    );
    expect(row).toEqual({ password_hash: expect.stringMatching(/^\$argon2id\$/), is_hashed: true });
  });
});

describe('failed sign-ins', () => {
  test('get ten answers a minute, however many are sent at once', async () => {
    expect((await guess('jo', 14)).sort()).toEqual([...Array(10).fill(401), 429, 429, 429, 429]);
  });

  test('lock out even the right password, under any spelling of the name', async () => {
    await guess('JO', 10);

    await expect(logIn('jo')).rejects.toMatchObject({ status: 429, code: 'too_many_requests' });
  });

  test('are forgotten after a minute', async () => {
    await guess('jo', 10);
    await server.advance({ minutes: 1 });

    expect(await logIn('jo')).toHaveProperty('token');
  });

  test('do not lock out anyone else', async () => {
    await guess('jo', 10);

    expect(await logIn('priya')).toHaveProperty('token');
  });

  test('are the only ones that count', async () => {
    await Promise.all(Array.from({ length: 12 }, () => logIn('jo')));

    expect(await guess('jo', 1)).toEqual([401]);
  });
});

describe.each([
  ['signing out', (jo) => jo.signOut()],
  ['signing out on another phone', async () => (await server.signIn('jo')).signOut()],
  ['the end of the shift', () => server.advance({ hours: 8 })],
  ['removing the account', () => callSystem.deleteUser('jo')],
  ['the next caregiver taking the phone', () => server.signIn('priya', { pushToken: 'phone-1' })],
])('%s', (_name, end) => {
  let jo;
  beforeEach(async () => {
    jo = await server.signIn('jo', { pushToken: 'phone-1' });
    await end(jo);
  });

  test('ends the token', async () => {
    await expect(jo.alarms()).rejects.toMatchObject({ status: 401, code: 'unauthorized' });
  });

  test('closes the socket, and refuses it again', async () => {
    await eventually(() => expect(jo.socket.connected).toBe(false));

    await expect(jo.connect()).rejects.toMatchObject({ code: 'unauthorized' });
  });
});

test('signing out removes the device registration', async () => {
  await (await server.signIn('jo')).signOut();

  expect(await runSql(server.databaseUrl, 'select * from devices')).toEqual([]);
});

test('a sign-in with no registered device hears of alarms and gets no push', async () => {
  const jo = await server.signIn('jo', { pushToken: null });
  await server.signIn('jo');
  await callSystem.raise();

  expect(await heardSoFar(server, jo, 'push')).toEqual([]);
  expect(jo.received('alarm:new')).toHaveLength(1);
});

test('a device registered after the socket connects, even twice, gets each push once', async () => {
  const jo = await server.signIn('jo', { pushToken: null });
  await jo.request('POST', '/devices', { pushToken: 'phone-1', platform: 'ios' });
  await jo.request('POST', '/devices', { pushToken: 'phone-1', platform: 'ios' });
  await callSystem.raise();

  expect(await heardSoFar(server, jo, 'push')).toHaveLength(1);
});

test('a renewal whose reply never reached the phone ends with the old shift', async () => {
  const { token } = await server.signIn('jo', { onDuty: true });
  await server.advance({ hours: 7, minutes: 55 });
  await server.request('POST', '/auth/login', {
    username: 'jo',
    password: PASSWORD,
    renews: token,
  });

  await server.advance({ minutes: 5 });

  const dana = await server.signIn('dana');
  expect(await dana.users()).toContainEqual(
    expect.objectContaining({ id: 'jo', presence: 'offline' }),
  );
});

describe('renewing a shift', () => {
  let before, after;
  beforeEach(async () => {
    before = await server.signIn('jo', { onDuty: true, pushToken: 'phone-1' });
    await server.advance({ hours: 7, minutes: 55 });
    await before.accept((await callSystem.raise()).id);
    after = await server.signIn('jo', { pushToken: 'phone-1' });
  });

  test('ends the earlier token', async () => {
    await expect(before.alarms()).rejects.toMatchObject({ status: 401 });
  });

  test("keeps duty and held alarms past the old shift's end", async () => {
    await server.advance({ minutes: 6 });

    expect(await after.alarms()).toMatchObject([{ acceptedBy: 'jo' }]);
    expect(await after.users()).toContainEqual(
      expect.objectContaining({ id: 'jo', presence: 'onDuty' }),
    );
  });
});
