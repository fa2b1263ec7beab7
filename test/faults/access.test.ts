import { CALL_SYSTEM_KEY, heardSoFar, useTestServer } from '@test/harness';
import { recordingSocket } from '@test/harness/coworker';

import { GOOD_BODIES, ROUTES, sendRaw } from './every-route';

const server = useTestServer();

const OPEN_TO_ALL = ['GET /version', 'GET /health', 'POST /auth/login'];
const guarded = ROUTES.filter((route) => !OPEN_TO_ALL.includes(route.name));
const named = (pattern) => ROUTES.filter((route) => pattern.test(route.name));

async function expectEach(routes, { token, id = 'a1' }, expected) {
  const answers = [];
  for (const { name, method, pathFor } of routes) {
    const body = JSON.stringify(GOOD_BODIES[name]);
    answers.push(`${name}: ${await sendRaw(server.url + pathFor(id), method, token, body)}`);
  }
  expect(answers).not.toEqual([]);
  expect(answers).toEqual(routes.map(({ name }) => `${name}: ${expected}`));
}

test.each([
  ['no token', undefined],
  ['a made-up token', 'x'.repeat(43)],
])('every guarded route refuses %s', (_name, token) =>
  expectEach(guarded, { token }, '401 unauthorized'),
);

test("a phone's token opens none of the call system's routes", async () => {
  const routes = guarded.filter((route) => route.isForCallSystem);

  await expectEach(routes, await server.signIn('jo'), '401 unauthorized');
});

test("the call system's key opens none of a phone's routes", async () => {
  const routes = guarded.filter((route) => !route.isForCallSystem);

  await expectEach(routes, { token: CALL_SYSTEM_KEY }, '401 unauthorized');
});

test('requests that arrive together are each answered for their own token', async () => {
  const phones = await Promise.all(['jo', 'priya', 'tomas', 'dana'].map((id) => server.signIn(id)));
  await phones[3].signOut();

  const whoAmI = (phone) =>
    phone.setDuty(true).then(
      ({ id }) => id,
      ({ code }) => code,
    );
  const once = ['jo', 'priya', 'tomas', 'unauthorized'];
  expect(await Promise.all([...phones, ...phones].map(whoAmI))).toEqual([...once, ...once]);
});

describe('a web user in the zone of an alarm', () => {
  let dana;
  beforeEach(async () => {
    await server.callSystem.putUser('dana', { zoneIds: ['east'] });
    dana = await server.signIn('dana');
    await server.callSystem.raise({ id: 'a1', typeId: 'callButton' });
  });

  test('can read it, and is not pushed', async () => {
    expect(await dana.alarms()).toMatchObject([{ id: 'a1' }]);
    expect(await heardSoFar(server, dana, 'push')).toEqual([]);
  });

  test('is forbidden every alarm action', () =>
    expectEach(named(/^POST \/(alarms|assist)/), dana, '403 forbidden'));
});

test("another zone's alarm is not found by any route, held or not", async () => {
  const [jo, tomas] = await Promise.all([server.signIn('jo'), server.signIn('tomas')]);
  await server.callSystem.raise({ id: 'a1', typeId: 'callButton' });
  await expectEach(named(/ \/alarms\/\{id\}/), tomas, '404 not_found');

  await jo.accept('a1');
  await expectEach(named(/ \/alarms\/\{id\}/), tomas, '404 not_found');
});

describe("other people's conversation", () => {
  let tomas, chat;
  beforeEach(async () => {
    const jo = await server.signIn('jo');
    tomas = await server.signIn('tomas');
    chat = await jo.openConversation(['dana']);
    await jo.send(chat.id, 'Between us');
  });

  test('is not listed', async () => {
    expect(await tomas.conversations()).toEqual([]);
  });

  test('is not overheard', async () => {
    expect(await heardSoFar(server, tomas, 'message')).toEqual([]);
  });

  test('cannot be read', async () => {
    await expect(tomas.messages(chat.id)).rejects.toMatchObject({ status: 404 });
  });

  test('cannot be written to', async () => {
    await expect(tomas.send(chat.id, 'Hello')).rejects.toMatchObject({ code: 'not_found' });
  });
});

test.each([
  ['no token', {}],
  ['a made-up token', { token: 'x\0\ud800' }],
  ['a token that is not text', { token: { length: 43 } }],
  ["the call system's key", { token: CALL_SYSTEM_KEY }],
])('a socket with %s is refused', async (_name, auth) => {
  await expect(recordingSocket(server.url, auth).connect()).rejects.toMatchObject({
    code: 'unauthorized',
  });
});
