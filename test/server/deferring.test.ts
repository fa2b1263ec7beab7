import { heardSoFar, useTestServer } from '@test/harness';

const server = useTestServer();
const { callSystem } = server;

const BUSY = { minutes: 5, reasonId: 'busy' };

let jo, id;
beforeEach(async () => {
  jo = await server.signIn('jo');
  ({ id } = await callSystem.raise({ typeId: 'callButton' }));
});

test('a deferral records who put the alarm off, why and until when', async () => {
  await jo.defer(id, { ...BUSY, text: ' In the bathroom ' });

  const alarm = await jo.alarm(id);
  expect(alarm).toMatchObject({
    status: 'deferred',
    deferredUntil: '2027-01-07T10:05:00.000Z',
    deferReasonId: 'busy',
    deferText: 'In the bathroom',
  });
  expect(alarm.timeline.at(-1)).toMatchObject({ userId: 'jo', reason: 'With another resident' });
});

test('a typed reason is enough', async () => {
  expect(await jo.defer(id, { minutes: 10, text: 'Lifting' })).toMatchObject({
    status: 'deferred',
    deferReasonId: null,
  });
});

test('an escalated alarm can be deferred', async () => {
  await server.advance({ minutes: 2 });

  expect(await jo.defer(id, BUSY)).toMatchObject({ status: 'deferred', escalationLevel: 1 });
});

test('a deferred alarm does not escalate', async () => {
  await jo.defer(id, BUSY);
  await server.advance({ minutes: 4, seconds: 59 });

  expect(await jo.alarm(id)).toMatchObject({ status: 'deferred', escalationLevel: 0 });
});

test('the alarm opens and rings again when the deferral ends', async () => {
  await jo.defer(id, BUSY);
  await server.advance({ minutes: 5 });

  expect(await jo.alarm(id)).toMatchObject({ status: 'open', deferredUntil: null });
  expect((await heardSoFar(server, jo, 'push')).at(-1)).toEqual({
    alarmId: id,
    reason: 'reopened',
  });
});

test('a reset ends a deferral', async () => {
  await jo.defer(id, BUSY);

  expect(await callSystem.reset(id)).toMatchObject({ status: 'open', deferredUntil: null });
});

test.each([
  ["minutes must be one of the facility's lengths (5, 10)", { ...BUSY, minutes: 7 }],
  ['text is required when no listed reason is chosen', { minutes: 5, text: '  ' }],
  [`reasonId has "lunch", which is not on the facility's list`, { minutes: 5, reasonId: 'lunch' }],
  ['text must be at most 200 characters', { minutes: 5, text: 'x'.repeat(201) }],
])('a deferral is refused with "%s"', async (message, body) => {
  await expect(jo.defer(id, body)).rejects.toMatchObject({ status: 400, message });
  expect(await jo.alarm(id)).toMatchObject({ status: 'open', revision: 1 });
});

test('a type that is not deferrable cannot be deferred', async () => {
  const pendant = await callSystem.raise({ typeId: 'pendant' });

  await expect(jo.defer(pendant.id, BUSY)).rejects.toMatchObject({ code: 'wrong_state' });
});

test('a reset alarm cannot be deferred', async () => {
  await callSystem.reset(id);

  await expect(jo.defer(id, BUSY)).rejects.toMatchObject({ code: 'wrong_state' });
});

test('a deferral cannot be stretched by deferring again', async () => {
  await jo.defer(id, BUSY);

  await expect(jo.defer(id, BUSY)).rejects.toMatchObject({ code: 'wrong_state' });
});

test('an alarm that someone else holds cannot be deferred', async () => {
  await (await server.signIn('priya')).accept(id);

  await expect(jo.defer(id, BUSY)).rejects.toMatchObject({ status: 403 });
});
