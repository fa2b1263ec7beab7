import { raiseReplySchema } from '@contract/call-system';
import { FACILITY, heardSoFar, START_TIME, useTestServer } from '@test/harness';

const server = useTestServer();
const { callSystem } = server;

const codesOf = (reply) => reply.warnings.map((warning) => warning.code);

describe('a raised alarm', () => {
  test("is open, with its type's look and the time it arrived", async () => {
    const reply = await callSystem.raiseForReply({ id: 'a1' });

    expect(raiseReplySchema.parse(reply)).toEqual(reply);
    expect(reply.alarm).toMatchObject({
      id: 'a1',
      status: 'open',
      typeName: 'Pendant',
      typeColorHex: '#EA580C',
      icon: 'pendant',
      priority: 2,
      audienceZoneIds: ['east'],
      raisedAt: START_TIME,
    });
  });

  test('is the same in the reply, the event and the list', async () => {
    const jo = await server.signIn('jo');
    const alarm = await callSystem.raise();

    expect(await heardSoFar(server, jo, 'alarm:new')).toEqual([alarm]);
    expect(await jo.alarms()).toEqual([alarm]);
  });

  test('does not reach another zone', async () => {
    const tomas = await server.signIn('tomas');
    await callSystem.raise({ zoneId: 'east' });

    expect(await heardSoFar(server, tomas, 'alarm:new')).toEqual([]);
    expect(tomas.received('push')).toEqual([]);
    expect(await tomas.alarms()).toEqual([]);
  });

  test('is listed by priority, then oldest first', async () => {
    const jo = await server.signIn('jo');
    await callSystem.raise({ id: 'routine', priority: 5, raisedAt: '2027-01-07T09:00:00Z' });
    await callSystem.raise({ id: 'newer', raisedAt: '2027-01-07T09:59:00Z' });
    await callSystem.raise({ id: 'older', raisedAt: '2027-01-07T03:58:00-06:00' });

    expect((await jo.alarms()).map(({ id }) => id)).toEqual(['older', 'newer', 'routine']);
  });

  test('counts the reachable caregivers that it calls for', async () => {
    await callSystem.putUser('dana', { zoneIds: ['east'] });
    await Promise.all(['jo', 'jo', 'tomas', 'dana'].map((name) => server.signIn(name)));

    expect(await callSystem.raiseForReply()).toMatchObject({ alertedCount: 1, warnings: [] });
  });

  test('warns when it rang nobody', async () => {
    expect(codesOf(await callSystem.raiseForReply())).toEqual(['nobody_alerted']);
  });

  test('keeps its look when its type is changed later', async () => {
    const jo = await server.signIn('jo');
    const alarm = await callSystem.raise();
    await callSystem.putFacility({
      alarmTypes: [{ id: 'pendant', name: 'Fob', colorHex: '000', icon: 'bed', priority: 9 }],
    });

    expect(await jo.alarms()).toEqual([alarm]);
  });

  test.each(['site/7?tag=#1 100%', ' padded ', '🔔'.repeat(100), '{"a",\\b}'])(
    'can be acted on under the id %s',
    async (id) => {
      const jo = await server.signIn('jo');
      await callSystem.raise({ id });
      await server.advance({ minutes: 2 });

      expect(await jo.accept(id)).toMatchObject({ id, status: 'accepted', escalationLevel: 1 });
    },
  );

  test('arrives whole and in order when it is too big for one notification', async () => {
    const wings = Array.from({ length: 90 }, (_, n) => ({ id: n + '🏠'.repeat(90), name: 'Wing' }));
    await callSystem.putFacility({ zones: [...FACILITY.zones, ...wings] });
    const jo = await server.signIn('jo');

    const alarms = [await callSystem.raise({ zoneId: 'nowhere' }), await callSystem.raise()];

    expect(await heardSoFar(server, jo, 'alarm:new')).toEqual(alarms);
  });
});

describe('a raise that does not match the configuration', () => {
  test('goes to every zone when its zone is unknown', async () => {
    const tomas = await server.signIn('tomas');
    const reply = await callSystem.raiseForReply({ zoneId: 'annex' });

    expect(codesOf(reply)).toEqual(['unknown_zone']);
    expect(await tomas.alarms()).toMatchObject([{ audienceZoneIds: ['east', 'west', 'garden'] }]);
  });

  test('shows an unknown type under its own id, at priority 2, in grey', async () => {
    const reply = await callSystem.raiseForReply({ typeId: 'bedSensor' });

    expect(codesOf(reply)).toContain('unknown_type');
    expect(reply.alarm).toMatchObject({
      typeName: 'bedSensor',
      priority: 2,
      typeColorHex: '#64748B',
    });
  });

  test('has no picture when its image is unknown', async () => {
    const reply = await callSystem.raiseForReply({ imageId: 'nobody' });

    expect(codesOf(reply)).toContain('unknown_image');
    expect(reply.alarm).toMatchObject({ imageUrl: null, thumbnailUrl: null });
  });

  test('goes to every zone when a new configuration drops its own', async () => {
    const tomas = await server.signIn('tomas');
    const { id } = await callSystem.raise({ zoneId: 'east' });
    await callSystem.putFacility({ zones: FACILITY.zones.slice(1) });

    expect(await heardSoFar(server, tomas, 'alarm:update')).toMatchObject([
      { id, audienceZoneIds: ['east', 'west', 'garden'] },
    ]);
  });

  test('is not left behind by a configuration that drops its zone at the same instant', async () => {
    const tomas = await server.signIn('tomas');
    const raises = () => Array.from({ length: 15 }, () => callSystem.raise({ zoneId: 'east' }));
    const zones = FACILITY.zones.slice(1);
    await Promise.all([...raises(), callSystem.putFacility({ zones }), ...raises()]);

    expect(await tomas.alarms()).toHaveLength(30);
  });
});

describe('a raise with a bad field', () => {
  test.each([
    ['location', 'too long', '🚪'.repeat(201), '🚪'.repeat(200)],
    ['location', 'a number', 104, '104'],
    ['residentName', 'unstorable', 'Mei\0 Tanaka\ud800', 'Mei Tanaka'],
    ['residentName', 'an object', { first: 'Mei' }, null],
    ['priority', 'out of range', 0, 2],
    ['priority', 'text', '1', 1],
    ['sourceType', "not the call system's", 'staffAssist', 'callStation'],
    ['raisedAt', 'without an offset', '2027-01-07T09:00:00', START_TIME],
    ['raisedAt', 'impossible', '2027-02-30T09:00:00Z', START_TIME],
    ['raisedAt', 'the year 1', '0001-01-01T00:00:00Z', START_TIME],
  ])('is mended, with a warning, when %s is %s', async (field, _fault, given, mended) => {
    const { alarm, warnings } = await callSystem.raiseForReply({ [field]: given });

    expect(alarm[field]).toBe(mended);
    expect(warnings[0]).toEqual({ code: 'invalid_field', message: expect.stringContaining(field) });
  });

  test('still rings when it has nothing but an id', async () => {
    await server.signIn('jo');
    const reply = await callSystem.request('POST', '/alarms', { id: 'bare' });

    expect(reply).toMatchObject({ alertedCount: 1, alarm: { typeName: 'Alarm', priority: 2 } });
  });

  test.each([undefined, '', 'x'.repeat(101), 7])('is refused when the id is %p', async (id) => {
    await expect(callSystem.raise({ id })).rejects.toMatchObject({
      status: 400,
      message: expect.stringMatching(/^id /),
    });
  });
});

describe('a raise with a known id', () => {
  test('returns the first alarm, and rings once', async () => {
    const jo = await server.signIn('jo');
    const first = await callSystem.raise({ id: 'a1' });

    expect(await callSystem.raise({ id: 'a1', location: 'Elsewhere' })).toEqual(first);
    expect(await heardSoFar(server, jo, 'alarm:new')).toEqual([first]);
  });

  test('rings once when the repeats arrive together', async () => {
    const jo = await server.signIn('jo');
    await Promise.all(Array.from({ length: 8 }, () => callSystem.raise({ id: 'a1' })));

    expect(await heardSoFar(server, jo, 'alarm:new')).toHaveLength(1);
  });

  test.each(['reset', 'cancel'])('is refused as a new press after a %s', async (end) => {
    await callSystem.raise({ id: 'a1' });
    await callSystem[end]('a1');

    await expect(callSystem.raise({ id: 'a1' })).rejects.toMatchObject({
      status: 409,
      code: 'wrong_state',
    });
  });

  test('is a repeat after a reset when it carries the same raisedAt', async () => {
    await callSystem.raise({ id: 'a1', raisedAt: '2027-01-07T09:59:00Z' });
    await callSystem.reset('a1');

    const repeat = await callSystem.raise({ id: 'a1', raisedAt: '2027-01-07T03:59:00-06:00' });
    expect(repeat).toMatchObject({ revision: 2, clearedAt: START_TIME });
  });

  test("is refused when the id is an assist's", async () => {
    const { alarm } = await (await server.signIn('jo')).assist();

    await expect(callSystem.raise({ id: alarm.id })).rejects.toMatchObject({ status: 400 });
  });
});
