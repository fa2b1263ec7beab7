import { encounterReportSchema } from '@contract/call-system';
import { useTestServer } from '@test/harness';

const server = useTestServer();
const { callSystem } = server;

let jo;
beforeEach(async () => {
  jo = await server.signIn('jo');
});

async function attend({ response = 10, encounter = 60, clearedAt, note }) {
  const { id } = await callSystem.raise();
  await jo.accept(id);
  await server.advance({ seconds: response });
  await callSystem.reset(id, { clearedAt });
  await server.advance({ seconds: encounter });
  return jo.complete(id, note);
}

const raiseAndCancel = async () => callSystem.cancel((await callSystem.raise()).id);
const summary = async (query) => (await callSystem.encounters(query)).summary;

test('an encounter has its time, its notes and their activity codes', async () => {
  await attend({ encounter: 270, note: { presetNoteIds: ['toileting', 'medication'] } });

  const report = await callSystem.encounters();
  expect(encounterReportSchema.parse(report)).toEqual(report);
  expect(report.items).toMatchObject([
    { encounterSeconds: 270, activityCodes: ['ADL-TOI', 'MED'], notes: [{ authorId: 'jo' }] },
  ]);
});

test('with nothing finished there are no items and no averages', async () => {
  await callSystem.reset((await callSystem.raise()).id);

  expect(await callSystem.encounters()).toEqual({
    items: [],
    nextCursor: null,
    summary: {
      completed: 0,
      cancelled: 0,
      undocumented: 0,
      averageEncounterSeconds: null,
      medianEncounterSeconds: null,
      averageResponseSeconds: null,
    },
  });
});

test('the summary averages the whole range, not the page', async () => {
  await attend({ response: 10, encounter: 60 });
  await attend({ response: 20, encounter: 90 });
  await attend({ response: 60, encounter: 450 });

  expect(await summary({ limit: 1 })).toMatchObject({
    completed: 3,
    averageEncounterSeconds: 200,
    medianEncounterSeconds: 90,
    averageResponseSeconds: 30,
  });
});

test('each finished alarm is counted once, as completed, cancelled or undocumented', async () => {
  await attend({});
  await raiseAndCancel();
  await callSystem.reset((await callSystem.raise()).id);
  await server.advance({ hours: 1 });

  expect(await summary()).toMatchObject({ completed: 1, cancelled: 1, undocumented: 1 });
});

test('response time counts every alarm that was reset, documented or not', async () => {
  await attend({ response: 10 });
  await raiseAndCancel();
  const { id } = await callSystem.raise();
  await server.advance({ seconds: 30 });
  await callSystem.reset(id);
  await server.advance({ hours: 1 });

  expect((await summary()).averageResponseSeconds).toBe(20);
});

test('a flagged encounter stays out of the encounter times', async () => {
  await attend({ encounter: 100 });
  await attend({ clearedAt: '2027-01-07T11:00:00Z' });

  expect(await summary()).toMatchObject({
    completed: 2,
    averageEncounterSeconds: 100,
    medianEncounterSeconds: 100,
  });
});

test('an assist stays out of all three times', async () => {
  await attend({ response: 10, encounter: 100 });
  const { alarm } = await (await server.signIn('priya')).assist();
  await jo.accept(alarm.id);
  await jo.complete(alarm.id);

  expect(await summary()).toMatchObject({
    completed: 2,
    averageEncounterSeconds: 100,
    medianEncounterSeconds: 100,
    averageResponseSeconds: 10,
  });
});

test('a range takes in what finished at its start, and not at its end', async () => {
  const [, second, third] = [await attend({}), await attend({}), await attend({})];

  const report = await callSystem.encounters({ from: second.completedAt, to: third.completedAt });
  expect(report).toMatchObject({ items: [{ id: second.id }], summary: { completed: 1 } });
});

test('pages give every alarm once, even those that finished at the same instant', async () => {
  const cancelled = await Promise.all([1, 2, 3, 4].map(raiseAndCancel));

  const first = await callSystem.encounters({ limit: 2, cursor: '' });
  const second = await callSystem.encounters({ limit: 2, cursor: first.nextCursor });
  expect([...first.items, ...second.items]).toMatchObject(cancelled);
  expect(second.nextCursor).toBeNull();
});

test.each([
  ['from', { from: '2027-01-07T00:00:00' }],
  ['to', { to: '2027-02-30T00:00:00Z' }],
  ['to', { from: '2027-01-08T00:00:00Z', to: '2027-01-07T00:00:00Z' }],
  ['cursor', { cursor: 'page-2' }],
  ['limit', { limit: 1001 }],
])('a report is refused, naming %s, for %j', async (field, query) => {
  await expect(callSystem.encounters(query)).rejects.toMatchObject({
    status: 400,
    message: expect.stringMatching(`^${field} must`),
  });
});
