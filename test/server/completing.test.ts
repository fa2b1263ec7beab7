import { randomUUID } from 'node:crypto';

import { START_TIME, useTestServer } from '@test/harness';

const server = useTestServer();
const { callSystem } = server;

let jo, id;
beforeEach(async () => {
  jo = await server.signIn('jo');
  ({ id } = await callSystem.raise());
  await jo.accept(id);
});

describe('Complete', () => {
  test('is refused until the device is reset, and stores no note', async () => {
    await expect(jo.complete(id, { customText: 'Done' })).rejects.toMatchObject({
      status: 422,
      code: 'not_reset',
      message: 'Device not yet reset at location',
    });
    expect(await jo.alarm(id)).toMatchObject({ status: 'accepted', notes: [] });
  });

  test('stores the chosen activities and the typed text', async () => {
    await callSystem.reset(id);
    await jo.complete(id, { presetNoteIds: ['toileting', 'transfer'], customText: 'Back in bed' });

    expect((await jo.alarm(id)).notes).toMatchObject([
      { authorId: 'jo', presetNoteIds: ['toileting', 'transfer'], customText: 'Back in bed' },
    ]);
  });

  test('with nothing chosen or typed stores no note', async () => {
    await callSystem.reset(id);
    await jo.complete(id, { presetNoteIds: null, customText: ' ' });

    expect(await jo.alarm(id)).toMatchObject({ status: 'completed', notes: [] });
  });

  test('repeated by the holder leaves one note and one completedAt', async () => {
    await callSystem.reset(id);
    const first = await jo.complete(id, { customText: 'Done' });
    await server.advance({ seconds: 9 });

    expect(await jo.complete(id, { customText: 'Done' })).toEqual(first);
    expect((await jo.alarm(id)).notes).toHaveLength(1);
  });

  test('is refused on an alarm that someone else completed', async () => {
    await callSystem.reset(id);
    await jo.complete(id);

    const priya = await server.signIn('priya');
    await expect(priya.complete(id)).rejects.toMatchObject({ code: 'wrong_state' });
  });

  test.each([
    ['customText must be at most 500 characters', { customText: 'x'.repeat(501) }],
    [`presetNoteIds has "tea", which is not on the facility's list`, { presetNoteIds: ['tea'] }],
  ])('is refused with "%s"', async (message, body) => {
    await callSystem.reset(id);

    await expect(jo.complete(id, body)).rejects.toMatchObject({ status: 400, message });
    expect(await jo.alarm(id)).toMatchObject({ status: 'accepted' });
  });
});

describe('the encounter time', () => {
  test('runs from the reset to Complete, rounded down', async () => {
    await server.advance({ seconds: 45 });
    await callSystem.reset(id);
    await server.advance({ minutes: 4, seconds: 30.9 });

    expect(await jo.complete(id)).toMatchObject({
      completedAt: '2027-01-07T10:05:15.900Z',
      encounterSeconds: 270,
      encounterFlagged: false,
    });
  });

  test("is 0 and flagged when the call system's clock is ahead", async () => {
    await callSystem.reset(id, { clearedAt: '2027-01-07T10:00:00.400Z' });

    expect(await jo.complete(id)).toMatchObject({ encounterSeconds: 0, encounterFlagged: true });
  });

  test('is true when the clocks go back in the middle of it', async () => {
    const lastMinutesOfSummerTime = '2027-11-07T01:58:00-05:00';
    await server.advance({ seconds: (Date.parse(lastMinutesOfSummerTime) - server.now()) / 1000 });
    const nightShift = await server.signIn('priya');
    const call = await callSystem.raise();
    await nightShift.accept(call.id);
    await callSystem.reset(call.id, { clearedAt: lastMinutesOfSummerTime });
    await server.advance({ minutes: 5 });

    expect(await nightShift.complete(call.id)).toMatchObject({
      completedAt: new Date('2027-11-07T01:03:00-06:00').toISOString(),
      encounterSeconds: 300,
    });
  });
});

describe('a note', () => {
  test('can be added before the reset', async () => {
    const note = await jo.addNote(id, { customText: '🙂'.repeat(500) });

    expect(note).toMatchObject({ alarmId: id, authorName: 'Jo Reyes', createdAt: START_TIME });
    expect((await jo.alarm(id)).notes).toEqual([note]);
  });

  test('has to say something', async () => {
    await expect(jo.addNote(id, {})).rejects.toMatchObject({ status: 400 });
  });

  test('keeps its labels and codes when the list changes later', async () => {
    await jo.addNote(id, { presetNoteIds: ['toileting'] });
    await callSystem.putFacility({
      presetNotes: [{ id: 'toileting', label: 'Bathroom', activityCode: 'B' }],
    });

    expect((await jo.alarm(id)).notes[0].presetNotes).toEqual([
      { id: 'toileting', label: 'Toileting', activityCode: 'ADL-TOI' },
    ]);
  });

  test('sent several times at once is stored once', async () => {
    const note = { id: randomUUID(), customText: 'On my way' };
    const replies = await Promise.all([1, 2, 3].map(() => jo.addNote(id, note)));

    expect(replies).toEqual([replies[0], replies[0], replies[0]]);
    expect((await jo.alarm(id)).notes).toEqual([replies[0]]);
  });

  test('repeated after the alarm has moved on returns the first', async () => {
    const first = await jo.addNote(id, { customText: 'On my way' });
    await callSystem.cancel(id);

    expect(await jo.addNote(id, { id: first.id, customText: 'Changed' })).toEqual(first);
  });

  test('is not given to someone else who sends its id', async () => {
    const first = await jo.addNote(id, { customText: 'On my way' });
    await jo.handBack(id);
    const priya = await server.signIn('priya');
    await priya.accept(id);

    await expect(priya.addNote(id, { id: first.id, customText: 'Mine' })).rejects.toMatchObject({
      status: 400,
    });
  });
});
