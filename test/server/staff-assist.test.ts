import { heardSoFar, useTestServer } from '@test/harness';

const server = useTestServer();
const { callSystem } = server;

const onDuty = (username) => server.signIn(username, { onDuty: true });

let jo, priya;
beforeEach(async () => {
  [jo, priya] = await Promise.all([onDuty('jo'), onDuty('priya')]);
});

test('an assist reaches a coworker at priority 1, naming its sender', async () => {
  const { alertedCount } = await jo.assist({ location: 'Apt 104', message: 'Two to lift' });

  expect(alertedCount).toBe(1);
  expect(await heardSoFar(server, priya, 'alarm:new')).toMatchObject([
    {
      sourceType: 'staffAssist',
      typeId: 'staffAssist',
      typeName: 'Staff assist',
      typeColorHex: '#DC2626',
      icon: 'staffAssist',
      priority: 1,
      location: 'Apt 104',
      message: 'Two to lift',
      raisedBy: 'jo',
      raisedByName: 'Jo Reyes',
    },
  ]);
});

test('an assist is pushed to coworkers and not to its sender', async () => {
  const { alarm } = await jo.assist();

  expect(await heardSoFar(server, priya, 'push')).toEqual([
    { alarmId: alarm.id, reason: 'raised' },
  ]);
  expect(await heardSoFar(server, jo, 'push')).toEqual([]);
});

test('an assist rings nobody who is off duty, and says so', async () => {
  await priya.setDuty(false);

  expect(await jo.assist()).toMatchObject({ alertedCount: 0 });
  expect(await heardSoFar(server, priya, 'push')).toEqual([]);
});

test.each([
  ["all the sender's zones", ['garden', 'west'], ['garden', 'west']],
  ['every zone when the sender has none', [], ['east', 'west', 'garden']],
])('an assist goes to %s', async (_name, zoneIds, audience) => {
  await callSystem.putUser('jo', { zoneIds });

  expect((await jo.assist()).alarm.audienceZoneIds).toEqual(audience);
});

test('a configured type restyles an assist, which stays urgent and cannot be deferred', async () => {
  await callSystem.putFacility({
    alarmTypes: [
      { id: 'staffAssist', name: 'Help', colorHex: '90f', priority: 7, deferrable: true },
    ],
  });

  expect((await jo.assist()).alarm).toMatchObject({
    typeName: 'Help',
    typeColorHex: '#9900FF',
    icon: 'staffAssist',
    priority: 1,
    deferrable: false,
  });
});

test("an unanswered assist escalates by its zone's rule", async () => {
  const { alarm } = await jo.assist();
  await server.advance({ minutes: 2 });

  expect((await jo.alarm(alarm.id)).audienceZoneIds).toEqual(['east', 'west']);
});

test('the sender sees who is coming, even from another zone', async () => {
  const { alarm } = await jo.assist();
  await callSystem.putUser('jo', { zoneIds: [] });
  await priya.accept(alarm.id);

  expect(await heardSoFar(server, jo, 'alarm:update')).toMatchObject([{ acceptedBy: 'priya' }]);
  expect(await jo.alarms()).toMatchObject([{ acceptedByName: 'Priya Nair' }]);
});

test('the sender cannot accept it', async () => {
  const { alarm } = await jo.assist();

  await expect(jo.accept(alarm.id)).rejects.toMatchObject({ status: 403 });
});

test('its encounter runs from Accept, with no reset', async () => {
  const { alarm } = await jo.assist();
  await server.advance({ seconds: 20 });
  await priya.accept(alarm.id);
  await server.advance({ minutes: 15 });

  expect(await priya.complete(alarm.id)).toMatchObject({ encounterSeconds: 900 });
});

test('handing it back makes it a live call again', async () => {
  const { alarm } = await jo.assist();
  await priya.accept(alarm.id);

  expect(await priya.handBack(alarm.id)).toMatchObject({
    status: 'open',
    clearedAt: null,
    encounterFlagged: false,
  });
});

test('the call system cannot silence it with a reset', async () => {
  const { alarm } = await jo.assist();

  await expect(callSystem.reset(alarm.id)).rejects.toMatchObject({ code: 'wrong_state' });
});

test('the sender can cancel it', async () => {
  const { alarm } = await jo.assist();

  expect(await jo.cancel(alarm.id)).toMatchObject({ status: 'cancelled', cancelReason: 'sender' });
});

test('a coworker cannot cancel it', async () => {
  const { alarm } = await jo.assist();

  await expect(priya.cancel(alarm.id)).rejects.toMatchObject({ status: 403 });
});

test("no caregiver can cancel a resident's call", async () => {
  const { id } = await callSystem.raise();

  await expect(jo.cancel(id)).rejects.toMatchObject({ status: 403 });
});

test('a repeated assist returns the first', async () => {
  const first = await jo.assist({ message: 'Help' });

  expect(await jo.assist({ id: first.alarm.id.toUpperCase() })).toEqual(first);
});

test("someone else who sends an assist's id is refused", async () => {
  const { alarm } = await jo.assist();

  await expect(priya.assist({ id: alarm.id })).rejects.toMatchObject({ status: 400 });
});
