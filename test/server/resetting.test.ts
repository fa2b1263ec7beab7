import { heardSoFar, START_TIME, useTestServer } from '@test/harness';

const server = useTestServer();
const { callSystem } = server;

let jo, id;
beforeEach(async () => {
  jo = await server.signIn('jo');
  ({ id } = await callSystem.raise());
});

describe('the time of a reset', () => {
  test("is the call system's, kept beside the time it arrived", async () => {
    expect(await callSystem.reset(id, { clearedAt: '2027-01-07T03:59:30-06:00' })).toMatchObject({
      clearedAt: '2027-01-07T09:59:30.000Z',
      resetReceivedAt: START_TIME,
      warnings: [],
    });
  });

  test('is the time of arrival when none is sent', async () => {
    expect(await callSystem.reset(id)).toMatchObject({ clearedAt: START_TIME, warnings: [] });
  });

  test('is the time of arrival, with a warning, when the one sent has no offset', async () => {
    expect(await callSystem.reset(id, { clearedAt: '2027-01-07T04:00:00' })).toMatchObject({
      clearedAt: START_TIME,
      warnings: [{ code: 'invalid_field', message: expect.stringMatching(/^clearedAt .*offset/) }],
    });
  });

  test('is that of the first reset', async () => {
    const first = await callSystem.reset(id);
    await server.advance({ seconds: 30 });

    expect(await callSystem.reset(id)).toEqual(first);
  });
});

describe('a reset alarm that nobody holds', () => {
  test('stops escalating', async () => {
    await callSystem.reset(id);
    await server.advance({ minutes: 30 });

    expect(await jo.alarms()).toMatchObject([{ status: 'open', escalationLevel: 0 }]);
  });

  test('is open, even if it had escalated', async () => {
    await server.advance({ minutes: 2 });

    expect(await callSystem.reset(id)).toMatchObject({ status: 'open', escalationLevel: 1 });
  });

  test('can still be accepted and completed', async () => {
    await callSystem.reset(id);
    await server.advance({ seconds: 40 });
    await jo.accept(id);

    expect(await jo.complete(id)).toMatchObject({ encounterSeconds: 40, encounterFlagged: false });
  });

  test("is cancelled as undocumented an hour after the reset's arrival", async () => {
    await server.advance({ minutes: 1 });
    await callSystem.reset(id, { clearedAt: '2027-01-07T08:00:00Z' });
    await server.advance({ minutes: 59, seconds: 59 });
    expect(await jo.alarm(id)).toMatchObject({ status: 'open' });

    await server.advance({ seconds: 1 });
    expect(await jo.alarm(id)).toMatchObject({ status: 'cancelled', cancelReason: 'undocumented' });
  });
});

describe('an alarm handed back after its reset', () => {
  beforeEach(async () => {
    await jo.accept(id);
    await callSystem.reset(id);
    await server.advance({ minutes: 30 });
    await jo.handBack(id);
  });

  test('does not ring again', async () => {
    expect(await heardSoFar(server, jo, 'push')).toEqual([{ alarmId: id, reason: 'raised' }]);
  });

  test('waits a full hour from the hand-back to be documented', async () => {
    await server.advance({ minutes: 59 });
    expect(await jo.alarm(id)).toMatchObject({ status: 'open' });

    await server.advance({ minutes: 1 });
    expect(await jo.alarm(id)).toMatchObject({ cancelReason: 'undocumented' });
  });

  test('keeps its encounter time, flagged', async () => {
    await jo.accept(id);

    expect(await jo.complete(id)).toMatchObject({ encounterSeconds: 1800, encounterFlagged: true });
  });
});

describe.each(['reset', 'cancel'])('a %s', (request) => {
  test('leaves a completed encounter as it is', async () => {
    await jo.accept(id);
    await callSystem.reset(id);
    const completed = await jo.complete(id);
    await server.advance({ seconds: 5 });

    expect(await callSystem[request](id)).toMatchObject(completed);
  });

  test('leaves a cancelled alarm as it is', async () => {
    const cancelled = await callSystem.cancel(id);
    await server.advance({ seconds: 5 });

    expect(await callSystem[request](id)).toMatchObject(cancelled);
  });

  test('of an unknown id is not found', async () => {
    await expect(callSystem[request]('unheard-of')).rejects.toMatchObject({ status: 404 });
  });
});
