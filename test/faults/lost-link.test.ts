import { randomUUID } from 'node:crypto';

import { eventually, heardSoFar, signInAt, startRelay, useTestServer } from '@test/harness';
import { recordingSocket } from '@test/harness/coworker';

const server = useTestServer();
const { callSystem } = server;

let wifi, jo;
beforeEach(async () => {
  wifi = await startRelay(server.url);
  jo = await signInAt(wifi.url, 'jo');
});
afterEach(() => wifi.close());

test('a phone is told to give a silent link up well within 10 s', async () => {
  const { socket, connect } = recordingSocket(wifi.url, { token: jo.token });
  const connected = connect();
  const terms = await new Promise((resolve) => socket.io.engine.once('handshake', resolve));
  await connected;

  expect(terms.pingInterval + terms.pingTimeout).toBeLessThanOrEqual(8000);
});

test('both ends notice a link whose packets just vanish', async () => {
  const dana = await server.signIn('dana');
  wifi.freeze();

  await eventually(() => {
    expect(jo.socket.connected).toBe(false);
    expect(dana.received('presence').at(-1)).toMatchObject({ id: 'jo', reachable: false });
  });
});

test('a message whose acknowledgement was lost is stored once after Retry', async () => {
  const dana = await server.signIn('dana');
  const chat = await jo.openConversation(['dana']);
  const id = randomUUID();
  wifi.dropReplies();
  const firstTry = jo.send(chat.id, 'Hello', id);
  await eventually(() => expect(dana.received('message')).toHaveLength(1));
  wifi.restore();
  await expect(firstTry).rejects.toThrow('disconnected');

  await jo.connect();
  const retried = await jo.send(chat.id, 'Hello', id);
  expect(await dana.messages(chat.id)).toEqual([retried]);
});

describe('sockets that are connecting at the instant of', () => {
  async function connectAround(change) {
    const links = Array.from({ length: 20 }, () => recordingSocket(wifi.url, { token: jo.token }));
    const connecting = links.map((link) => link.connect());
    await Promise.allSettled([...connecting, connecting[0].then(change)]);
    return links;
  }

  test('a sign-out all end up closed', async () => {
    const links = await connectAround(() => jo.signOut());

    await eventually(() => expect(links.some((link) => link.socket.connected)).toBe(false));
  });

  test('a zone change all end up in the new zone', async () => {
    const change = { zoneIds: ['west'], password: null };
    const links = await connectAround(() => callSystem.putUser('jo', change));
    await callSystem.raise({ zoneId: 'east' });
    await callSystem.raise({ zoneId: 'west' });

    for (const link of links) {
      expect(await heardSoFar(server, link, 'alarm:new')).toMatchObject([{ zoneId: 'west' }]);
    }
  });
});
