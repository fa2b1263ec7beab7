import { alarmDetailSchema } from '@contract/alarms';
import { heardSoFar, START_TIME, useTestServer } from '@test/harness';

const server = useTestServer();
const { callSystem } = server;

let jo, priya, id;
beforeEach(async () => {
  [jo, priya] = await Promise.all([server.signIn('jo'), server.signIn('priya')]);
  ({ id } = await callSystem.raise({ typeId: 'callButton' }));
});

const holderActions = {
  'add a note to': (phone) => phone.addNote(id, { customText: 'On my way' }),
  complete: (phone) => phone.complete(id),
  'hand back': (phone) => phone.handBack(id),
};

describe('Accept', () => {
  test('tells coworkers who is responding', async () => {
    await jo.accept(id);

    expect(await heardSoFar(server, priya, 'alarm:update')).toMatchObject([
      { status: 'accepted', acceptedBy: 'jo', acceptedByName: 'Jo Reyes', acceptedAt: START_TIME },
    ]);
  });

  test('works on an escalated alarm', async () => {
    await server.advance({ minutes: 2 });

    expect(await jo.accept(id)).toMatchObject({ status: 'accepted', escalationLevel: 1 });
  });

  test('names the holder to whoever comes second', async () => {
    await jo.accept(id);

    await expect(priya.accept(id)).rejects.toMatchObject({
      status: 409,
      code: 'already_accepted',
      message: 'Already accepted by Jo Reyes',
      holderName: 'Jo Reyes',
    });
  });

  test('has one winner when two tap together', async () => {
    const results = await Promise.allSettled([jo.accept(id), priya.accept(id)]);

    const outcomes = results.map(({ value, reason }) => value?.status ?? reason.code);
    expect(outcomes.sort()).toEqual(['accepted', 'already_accepted']);
  });

  test('changes nothing when the holder repeats it', async () => {
    const first = await jo.accept(id);
    await server.advance({ seconds: 5 });

    expect(await jo.accept(id)).toEqual(first);
  });

  test.each([
    ['deferred', () => priya.defer(id, { minutes: 5, reasonId: 'busy' })],
    ['cancelled', () => callSystem.cancel(id)],
  ])('is refused on a %s alarm', async (status, arrange) => {
    await arrange();

    await expect(jo.accept(id)).rejects.toMatchObject({
      status: 409,
      code: 'wrong_state',
      message: expect.stringContaining(status),
    });
  });

  test('never leaves an alarm with someone who signed out at that instant', async () => {
    const alarms = await Promise.all(Array.from({ length: 12 }, () => callSystem.raise()));
    const accept = (some) => some.map((alarm) => jo.accept(alarm.id));
    await Promise.allSettled([
      ...accept(alarms.slice(0, 6)),
      jo.signOut(),
      ...accept(alarms.slice(6)),
    ]);

    expect((await priya.alarms()).filter((alarm) => alarm.status !== 'open')).toEqual([]);
  });
});

describe.each(Object.entries(holderActions))('trying to %s an alarm', (_name, act) => {
  test('is forbidden while someone else holds it', async () => {
    await jo.accept(id);

    await expect(act(priya)).rejects.toMatchObject({ status: 403, code: 'forbidden' });
  });

  test('is refused while nobody holds it', async () => {
    await expect(act(jo)).rejects.toMatchObject({ status: 409, code: 'wrong_state' });
  });
});

describe('a held alarm', () => {
  beforeEach(() => jo.accept(id));

  test.each([
    ['its holder hands it back', 'byHolder', () => jo.handBack(id)],
    ['its holder signs out', 'signedOut', () => jo.signOut()],
    ["its holder's account is removed", 'accountRemoved', () => callSystem.deleteUser('jo')],
    [
      'its holder stops being a caregiver',
      'accountRemoved',
      () => callSystem.putUser('jo', { role: 'webUser' }),
    ],
    ['it is not reset in time', 'notReset', () => server.advance({ minutes: 10 })],
  ])('opens and rings again when %s, and the timeline says why', async (_when, reason, act) => {
    await act();

    const alarm = await priya.alarm(id);
    expect(alarm).toMatchObject({ status: 'open', acceptedBy: null, acceptedAt: null });
    expect(alarm.timeline.at(-1)).toMatchObject({ kind: 'handedBack', userId: 'jo', reason });
    expect((await heardSoFar(server, priya, 'push')).at(-1)).toEqual({
      alarmId: id,
      reason: 'reopened',
    });
  });

  test("opens again when its holder's shift ends", async () => {
    await callSystem.reset(id);
    await server.advance({ hours: 8 });

    const alarm = await (await server.signIn('priya')).alarm(id);
    expect(alarm.status).toBe('open');
    expect(alarm.timeline.at(-1)).toMatchObject({ kind: 'handedBack', reason: 'shiftEnded' });
  });

  test('stays held until the time to arrive is up', async () => {
    await server.advance({ minutes: 9, seconds: 59 });

    expect(await jo.alarm(id)).toMatchObject({ status: 'accepted', escalationLevel: 0 });
  });

  test('stays held for as long as the care takes once it is reset', async () => {
    await callSystem.reset(id);
    await server.advance({ hours: 3 });

    expect(await jo.alarm(id)).toMatchObject({ status: 'accepted' });
  });

  test('stays in sight of a holder who is moved to another zone', async () => {
    await callSystem.putUser('jo', { zoneIds: ['garden'] });
    await callSystem.reset(id);

    expect(await jo.alarms()).toMatchObject([{ id }]);
    expect((await heardSoFar(server, jo, 'alarm:update')).at(-1).clearedAt).toBe(START_TIME);
  });

  test('tells a holder in another zone that it was taken back', async () => {
    await callSystem.putUser('jo', { zoneIds: ['garden'] });
    await server.advance({ minutes: 10 });

    expect((await heardSoFar(server, jo, 'alarm:update')).at(-1).status).toBe('open');
  });

  test('leaves the list when the call system cancels it', async () => {
    expect(await callSystem.cancel(id)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'callSystem',
    });
    expect(await jo.alarms()).toEqual([]);
  });
});

describe('over a whole life', () => {
  beforeEach(async () => {
    await jo.defer(id, { minutes: 5, reasonId: 'busy' });
    await server.advance({ minutes: 5 });
    await server.advance({ minutes: 2 });
    await priya.accept(id);
    await priya.handBack(id);
    await jo.accept(id);
    await jo.addNote(id, { customText: 'On my way' });
    await callSystem.reset(id);
    await jo.complete(id);
  });

  test('every change raises the revision', async () => {
    const updates = await heardSoFar(server, priya, 'alarm:update');

    expect(updates.map((alarm) => alarm.revision)).toEqual([2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  test('the timeline tells each step in order', async () => {
    const detail = await priya.alarm(id);

    expect(alarmDetailSchema.parse(detail)).toEqual(detail);
    expect(detail.timeline.map((entry) => entry.kind).join(' ')).toBe(
      'raised deferred reopened escalated accepted handedBack accepted reset completed',
    );
  });
});
