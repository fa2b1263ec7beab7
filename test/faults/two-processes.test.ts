import { eventually, FACILITY, heardSoFar, signInAt, startRelay } from '@test/harness';
import { requester } from '@test/harness/http';
import { useServerProcesses } from '@test/harness/server-processes';

const processes = useServerProcesses();

let first, second, jo, priya;
beforeEach(async () => {
  [first, second] = await Promise.all([processes.start(), processes.start()]);
  await first.callSystem.loadTestFacility();
  [jo, priya] = await Promise.all([signInAt(first.url, 'jo'), signInAt(second.url, 'priya')]);
});

const priyaHears = (user) =>
  eventually(() => expect(priya.received('presence').at(-1)).toMatchObject(user));

describe('two processes started together on one empty database', () => {
  test("deliver each other's alarms", async () => {
    const alarms = [await first.callSystem.raise(), await second.callSystem.raise()];

    expect(await heardSoFar(first, jo, 'alarm:new')).toEqual(alarms);
    expect(await heardSoFar(first, priya, 'alarm:new')).toEqual(alarms);
  });

  test("deliver each other's messages whole, when long ones cross", async () => {
    const chat = await jo.openConversation(['priya']);
    const senders = [jo, priya, jo, priya, jo, priya];
    const body = '\u0001'.repeat(1000);
    await Promise.all(senders.map((phone) => phone.send(chat.id, body)));

    expect(await heardSoFar(first, priya, 'message')).toMatchObject(Array(6).fill({ body }));
  });

  test('share a sign-out', async () => {
    await (await signInAt(first.url, 'priya')).signOut();

    await eventually(() => expect(priya.socket.connected).toBe(false));
  });

  test('share a zone change', async () => {
    await first.callSystem.putUser('priya', { zoneIds: ['west'] });
    await first.callSystem.raise({ zoneId: 'east' });
    await first.callSystem.raise({ zoneId: 'west' });

    expect(await heardSoFar(first, priya, 'alarm:new')).toMatchObject([{ zoneId: 'west' }]);
  });

  test('share a new configuration from the very next alarm', async () => {
    await second.callSystem.raise();
    await first.callSystem.putFacility({
      alarmTypes: [{ ...FACILITY.alarmTypes[0], name: 'Fob' }],
    });

    expect(await second.callSystem.raise()).toMatchObject({ typeName: 'Fob' });
  });

  test('share the count of failed sign-ins', async () => {
    const guess = { username: 'tomas', password: 'no' };
    const guessAt = ({ url }) => requester(() => url)('POST', '/auth/login', guess);
    await Promise.allSettled([...Array(5).fill(first), ...Array(5).fill(second)].map(guessAt));

    await expect(guessAt(first)).rejects.toMatchObject({ status: 429 });
  });

  test('let one of two simultaneous Accepts win', async () => {
    const { id } = await first.callSystem.raise();
    const results = await Promise.allSettled([jo.accept(id), priya.accept(id)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('escalate each alarm once', async () => {
    const steps = [1, 3600].map((afterSeconds) => ({ afterSeconds, zoneIds: ['west'] }));
    await first.callSystem.putFacility({ escalationRules: [{ steps }] });
    await Promise.all(Array.from({ length: 20 }, () => first.callSystem.raise()));
    const escalatedOnce = Array(20).fill({ escalationLevel: 1, revision: 2 });
    await eventually(async () => expect(await jo.alarms()).toMatchObject(escalatedOnce));

    expect(await heardSoFar(first, priya, 'alarm:update')).toMatchObject(escalatedOnce);
  });

  test('mark as unreachable the phones of one that crashes', async () => {
    await first.kill();

    await priyaHears({ id: 'jo', presence: 'loggedIn', reachable: false });
  });

  test('mark as unreachable the phones of one that vanishes without closing anything', async () => {
    const cable = await startRelay(processes.databaseUrl);
    const third = await processes.start({ DATABASE_URL: cable.url });
    await signInAt(third.url, 'tomas');
    await priyaHears({ id: 'tomas', reachable: true });
    cable.freeze();
    await third.kill();

    await priyaHears({ id: 'tomas', reachable: false }).finally(cable.close);
  });
});
