import { randomUUID } from 'node:crypto';

import { CALL_SYSTEM_KEY, eventually, useTestServer } from '@test/harness';

import { GOOD_BODIES, ROUTES, sendRaw } from './every-route';

const server = useTestServer();

const BAD_VALUES = [
  ...[null, true, -1, 1.5, 2 ** 31, 1e300, [], [[null]], {}, { toString: 1, length: 1 }],
  ...['', 'a\0b', 'a\ud800', 'x'.repeat(5000), '{"\\'],
  ...['2027-02-30T10:00:00Z', '0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59'],
];

/** Copies of a good value, each with one part of it replaced by one bad value. */
function spoiled(good) {
  if (typeof good !== 'object') return BAD_VALUES;
  const withPart = (key, part) => Object.assign(structuredClone(good), { [key]: part });
  const copies = Object.entries(good).flatMap(([key, part]) =>
    spoiled(part).map((bad) => withPart(key, bad)),
  );
  return [...BAD_VALUES, ...copies];
}

/** A known id is answered as a repeat, before the rest of the request is stored. */
const withNewId = (body, good) =>
  good.id && body?.id === good.id ? { ...body, id: randomUUID() } : body;

let jo;
beforeEach(async () => {
  jo = await server.signIn('jo');
});

const send = ({ method, pathFor, isForCallSystem }, id, body) =>
  sendRaw(server.url + pathFor(id), method, isForCallSystem ? CALL_SYSTEM_KEY : jo.token, body);

/** The id of something that the route would act on, were the body right. */
async function targetFor({ name }) {
  if (!name.includes('/alarms/{id}')) return 'sam';
  const { id } = await server.callSystem.raise({ typeId: 'callButton' });
  if (/notes|complete/.test(name)) await Promise.all([jo.accept(id), server.callSystem.reset(id)]);
  return id;
}

const jsonRoutes = ROUTES.filter((route) => route.takesJson);

test.each(jsonRoutes)('$name takes or refuses any bad field, and never fails', async (route) => {
  const good = GOOD_BODIES[route.name];
  expect(await send(route, await targetFor(route), JSON.stringify(good))).toBe('ok');

  let id = await targetFor(route);
  for (const body of spoiled(good)) {
    const answer = await send(route, id, JSON.stringify(withNewId(body, good)));
    expect({ body, answer }).toEqual({ body, answer: expect.stringMatching(/^(ok|400|401)/) });
    if (answer === 'ok') id = await targetFor(route);
  }
});

test.each([
  ['cut short', '{"id":', '400 invalid'],
  ['nested very deeply', '['.repeat(200_000) + ']'.repeat(200_000), '400 invalid'],
  ['over 1 MB', JSON.stringify({ id: 'a1', padding: 'x'.repeat(2 ** 20) }), '413 too_large'],
])('every route refuses a body that is %s', async (_name, body, expected) => {
  const answers = await Promise.all(jsonRoutes.map((route) => send(route, 'a1', body)));

  expect(new Set(answers)).toEqual(new Set([expected]));
});

test.each([
  ['a NUL', 'a%00b'],
  ['a lone surrogate', '%ED%A0%80'],
  ['5,000 characters', 'x'.repeat(5000)],
])('every route refuses an id with %s', async (_name, id) => {
  const routes = ROUTES.filter((route) => route.hasId);
  const answers = await Promise.all(
    routes.map((route) => send(route, id, JSON.stringify(GOOD_BODIES[route.name]))),
  );

  expect(new Set(answers)).toEqual(new Set(['400 invalid']));
});

test('the report refuses a cursor that was tampered with', async () => {
  const forged = BAD_VALUES.flatMap((bad) => [bad, [bad, 'a1']]).concat([[server.now(), 'a\0b']]);
  for (const content of forged) {
    const cursor = Buffer.from(JSON.stringify(content)).toString('base64url');
    await expect(server.callSystem.encounters({ cursor })).rejects.toMatchObject({ status: 400 });
  }
});

test('the longest durations that a facility may set still work', async () => {
  const longest = 2 ** 31 - 1;
  await server.callSystem.putFacility({
    shiftMinutes: longest,
    arrivalMinutes: longest,
    callSystemSilenceSeconds: longest,
    escalationRules: [{ steps: [{ afterSeconds: longest }] }],
  });
  const priya = await server.signIn('priya');
  await priya.accept((await server.callSystem.raise()).id);
  await server.advance({ hours: 100 });

  expect(await priya.alarms()).toMatchObject([{ status: 'accepted' }]);
});

describe('message:send', () => {
  let good;
  beforeEach(async () => {
    const chat = await jo.openConversation(['dana']);
    good = { id: randomUUID(), conversationId: chat.id, body: 'Hello' };
  });

  test('takes or refuses any bad field, and never fails', async () => {
    for (const message of [...spoiled(good), Buffer.from('bytes')]) {
      const { error } = await jo.socket.emitWithAck('message:send', withNewId(message, good));
      expect([undefined, 'invalid', 'not_found']).toContain(error?.code);
    }
  });

  test('with nothing but a callback is refused', async () => {
    expect(await jo.socket.emitWithAck('message:send')).toMatchObject({
      error: { code: 'invalid' },
    });
  });

  test('without a callback is still delivered, whatever nonsense came before', async () => {
    jo.socket.emit('message:send');
    jo.socket.emit('message:send', 7, 'not a callback');
    jo.socket.emit('error', 'not an error');
    jo.socket.emit('alarm:new', {});
    jo.socket.emit('message:send', good);

    await eventually(() => expect(jo.received('message')).toMatchObject([good]));
  });

  test('over 1 MB closes that socket and no other', async () => {
    const dana = await server.signIn('dana');
    jo.socket.emit('message:send', { ...good, body: 'x'.repeat(2 ** 20) });
    await eventually(() => expect(jo.socket.connected).toBe(false));

    expect(await dana.send(good.conversationId, 'Hello')).toMatchObject({ state: 'sent' });
  });
});
