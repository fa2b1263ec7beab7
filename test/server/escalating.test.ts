import { heardSoFar, START_TIME, useTestServer } from '@test/harness';

const server = useTestServer();
const { callSystem } = server;

const step = (afterSeconds, ...zoneIds) => ({ afterSeconds, zoneIds });
const setRules = (...escalationRules) => callSystem.putFacility({ escalationRules });

let jo;
beforeEach(async () => {
  jo = await server.signIn('jo');
});

test("an alarm stays open until its step's time", async () => {
  const { id } = await callSystem.raise();
  await server.advance({ seconds: 119 });

  expect(await jo.alarm(id)).toMatchObject({ status: 'open', escalationLevel: 0 });
});

test("an unaccepted alarm escalates to the step's zones, with a push", async () => {
  const tomas = await server.signIn('tomas');
  const { id } = await callSystem.raise();
  await server.advance({ seconds: 120 });

  expect(await heardSoFar(server, tomas, 'alarm:update')).toMatchObject([
    { id, status: 'escalated', escalationLevel: 1, audienceZoneIds: ['east', 'west'] },
  ]);
  expect(tomas.received('push')).toEqual([{ alarmId: id, reason: 'escalated' }]);
});

test('the wait counts from when the server received the alarm', async () => {
  const { id } = await callSystem.raise({ raisedAt: '2027-01-07T09:00:00Z' });
  await server.advance({ seconds: 60 });

  expect(await jo.alarm(id)).toMatchObject({ status: 'open' });
});

test('accepting an escalated alarm does not hide it from the zones it reached', async () => {
  const tomas = await server.signIn('tomas');
  const { id } = await callSystem.raise();
  await server.advance({ seconds: 120 });
  await jo.accept(id);

  expect(await tomas.alarms()).toMatchObject([{ id, acceptedBy: 'jo' }]);
});

test('each step waits from when the one before was taken', async () => {
  await setRules({ steps: [step(60, 'west'), step(60, 'garden')] });
  const { id } = await callSystem.raise();
  await server.advance({ seconds: 100 });
  await server.advance({ seconds: 59 });
  expect(await jo.alarm(id)).toMatchObject({ escalationLevel: 1 });

  await server.advance({ seconds: 1 });
  expect(await jo.alarm(id)).toMatchObject({ escalationLevel: 2 });
});

test('a step to a zone with nobody signed in is still followed by the next', async () => {
  await setRules({ steps: [step(60, 'garden'), step(60, 'west')] });
  const tomas = await server.signIn('tomas');
  const { id } = await callSystem.raise();
  await server.advance({ seconds: 60 });
  await server.advance({ seconds: 60 });

  expect(await heardSoFar(server, tomas, 'push')).toEqual([{ alarmId: id, reason: 'escalated' }]);
});

test('nothing more happens past the last step', async () => {
  const { id } = await callSystem.raise();
  await server.advance({ seconds: 120 });
  await server.advance({ hours: 2 });

  expect(await jo.alarm(id)).toMatchObject({ escalationLevel: 1, revision: 2 });
});

describe('an alarm reopened after its last step', () => {
  let id;
  beforeEach(async () => {
    ({ id } = await callSystem.raise());
    await server.advance({ seconds: 120 });
    await jo.accept(id);
    await server.advance({ seconds: 100 });
    await jo.handBack(id);
  });

  test('keeps its level and age, and waits afresh', async () => {
    await server.advance({ seconds: 119 });

    expect(await jo.alarm(id)).toMatchObject({
      status: 'open',
      escalationLevel: 1,
      raisedAt: START_TIME,
    });
  });

  test('escalates again at the same level', async () => {
    await server.advance({ seconds: 120 });

    expect(await jo.alarm(id)).toMatchObject({ status: 'escalated', escalationLevel: 1 });
  });
});

test('an alarm that matches no rule goes to every zone after five minutes', async () => {
  const { id } = await callSystem.raise({ zoneId: 'garden' });
  await server.advance({ seconds: 299 });
  expect(await jo.alarms()).toEqual([]);

  await server.advance({ seconds: 1 });
  expect(await jo.alarms()).toMatchObject([{ id, audienceZoneIds: ['garden', 'east', 'west'] }]);
});

test('a rule with no steps never escalates', async () => {
  await setRules({ typeId: 'pendant', steps: [] });
  const { id } = await callSystem.raise();
  await server.advance({ hours: 5 });

  expect(await jo.alarm(id)).toMatchObject({ status: 'open' });
});

test('the first rule that matches both zone and type applies', async () => {
  await setRules(
    { zoneId: 'east', typeId: 'callButton', steps: [step(10, 'west')] },
    { zoneId: 'west', steps: [step(10, 'west')] },
    { typeId: 'pendant', steps: [step(10, 'garden')] },
    { steps: [step(10, 'west')] },
  );
  const { id } = await callSystem.raise();
  await server.advance({ seconds: 10 });

  expect((await jo.alarm(id)).audienceZoneIds).toEqual(['east', 'garden']);
});

test('a step to a zone that does not exist goes to every zone', async () => {
  await setRules({ steps: [step(10, 'annex')] });
  const { id } = await callSystem.raise();
  await server.advance({ seconds: 10 });

  expect((await jo.alarm(id)).audienceZoneIds).toEqual(['east', 'west', 'garden']);
});

test('a changed rule applies to the alarms already waiting', async () => {
  const { id } = await callSystem.raise();
  await setRules({ steps: [step(30, 'garden')] });
  await server.advance({ seconds: 30 });

  expect((await jo.alarm(id)).audienceZoneIds).toEqual(['east', 'garden']);
});

test('hundreds of alarms that fall due together all escalate', async () => {
  for (let batch = 0; batch < 10; batch++) {
    await Promise.all(Array.from({ length: 30 }, () => callSystem.raise()));
  }
  await server.advance({ seconds: 120 });

  expect(await heardSoFar(server, jo, 'alarm:update')).toHaveLength(300);
});
