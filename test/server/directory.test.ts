import { userSchema } from '@contract/accounts';
import { eventually, heardSoFar, useTestServer } from '@test/harness';

const server = useTestServer();
const { callSystem } = server;

let dana;
beforeEach(async () => {
  dana = await server.signIn('dana');
});

const listed = async (id) => (await dana.users()).find((user) => user.id === id);

describe('presence', () => {
  test('is listed for everyone, with nothing private beside it', async () => {
    const users = await dana.users();

    expect(userSchema.array().parse(users)).toEqual(users);
    expect(users.map((user) => `${user.id} ${user.presence}`)).toEqual([
      'dana loggedIn',
      'jo offline',
      'priya offline',
      'tomas offline',
    ]);
  });

  test('is announced at sign-in, connection, each duty change and sign-out', async () => {
    const jo = await server.signIn('jo');
    await jo.setDuty(true);
    await jo.setDuty(false);
    await jo.signOut();

    const heard = (await heardSoFar(server, dana, 'presence')).filter((user) => user.id === 'jo');
    expect(heard).toMatchObject([
      { presence: 'loggedIn', reachable: false },
      { presence: 'loggedIn', reachable: true },
      { presence: 'onDuty', reachable: true },
      { presence: 'loggedIn', reachable: true },
      { presence: 'offline', reachable: false },
    ]);
  });

  test('stays on duty in a dead spot, unreachable and last seen just now', async () => {
    const jo = await server.signIn('jo', { onDuty: true });
    await server.advance({ minutes: 3 });
    jo.disconnect();

    await eventually(async () => expect((await listed('jo')).reachable).toBe(false));
    expect(await listed('jo')).toMatchObject({
      presence: 'onDuty',
      lastSeenAt: '2027-01-07T10:03:00.000Z',
    });
  });

  test('stays reachable while another of their phones is connected', async () => {
    await server.signIn('jo', { pushToken: 'phone-1' });
    await server.signIn('jo', { pushToken: 'phone-2' });
    await server.signIn('priya', { pushToken: 'phone-1' });

    expect(await listed('jo')).toMatchObject({ presence: 'loggedIn', reachable: true });
  });

  test('is offline once the shift ends', async () => {
    await callSystem.putFacility({ shiftMinutes: 60 });
    await server.signIn('jo', { onDuty: true });
    await server.advance({ hours: 1 });

    expect(await listed('jo')).toMatchObject({ presence: 'offline', reachable: false });
  });

  test('starts off duty on the next shift', async () => {
    await (await server.signIn('jo', { onDuty: true })).signOut();

    expect((await server.signIn('jo')).user.presence).toBe('loggedIn');
  });
});

describe('an account', () => {
  test("moved to another zone hears that zone's alarms on the same socket", async () => {
    const jo = await server.signIn('jo');
    await callSystem.putUser('jo', { zoneIds: ['west'] });
    await callSystem.raise({ zoneId: 'east' });
    await callSystem.raise({ zoneId: 'west' });

    expect(await heardSoFar(server, jo, 'alarm:new')).toMatchObject([{ zoneId: 'west' }]);
  });

  test.each([{ zoneIds: ['west'] }, { displayName: 'Jo Park' }, { role: 'webUser' }])(
    'changed by %j tells every phone to refetch',
    async (change) => {
      await callSystem.putUser('jo', change);

      expect(await heardSoFar(server, dana, 'config')).toHaveLength(1);
      expect(await listed('jo')).toMatchObject(change);
    },
  );

  test('sent again unchanged disturbs nobody', async () => {
    await callSystem.putUser('dana');

    expect(await heardSoFar(server, dana, 'config')).toEqual([]);
  });

  test('keeps its password and colour when a change leaves them out', async () => {
    await callSystem.putUser('priya', { password: null, colorHex: undefined });

    expect((await server.signIn('priya')).user.colorHex).toBe('#0D9488');
  });

  test('created without a colour gets the least used one', async () => {
    await Promise.all(['a', 'b', 'c', 'd'].map((id) => callSystem.putUser(id)));

    expect(new Set((await dana.users()).map((user) => user.colorHex)).size).toBe(8);
  });

  test.each([
    ['password is required for a new user', { password: undefined }],
    ['username already belongs to the user "jo"', { username: ' JO ' }],
    ['zoneIds has "East", which is not a zone of the facility', { zoneIds: ['East'] }],
    ['role must be one of caregiver, webUser', { role: 'nurse' }],
  ])('is refused with "%s"', async (message, fields) => {
    await expect(callSystem.putUser('sam', fields)).rejects.toMatchObject({ status: 400, message });
    expect(await listed('sam')).toBeUndefined();
  });
});

describe('a removed account', () => {
  test('leaves the directory', async () => {
    await callSystem.deleteUser('jo');

    expect(await heardSoFar(server, dana, 'config')).toHaveLength(1);
    expect(await listed('jo')).toBeUndefined();
  });

  test('cannot sign in', async () => {
    await callSystem.deleteUser('jo');

    await expect(server.signIn('jo')).rejects.toMatchObject({ status: 401 });
  });

  test('keeps its history', async () => {
    const jo = await server.signIn('jo');
    const { id } = await callSystem.raise();
    await jo.accept(id);
    await callSystem.reset(id);
    await jo.complete(id, { customText: 'Done' });
    await callSystem.deleteUser('jo');

    expect((await callSystem.encounters()).items).toMatchObject([
      { acceptedByName: 'Jo Reyes', notes: [{ authorName: 'Jo Reyes' }] },
    ]);
  });

  test('frees its username', async () => {
    await callSystem.deleteUser('jo');
    await callSystem.putUser('jo-2', { username: 'jo' });

    expect((await server.signIn('jo')).user.id).toBe('jo-2');
  });

  test('can be brought back', async () => {
    await callSystem.deleteUser('jo');
    await callSystem.putUser('jo');

    expect((await server.signIn('jo')).user.id).toBe('jo');
  });
});
