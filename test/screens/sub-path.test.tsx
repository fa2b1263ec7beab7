import { readFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';

import { screen, shows, useApp } from './support';

const { server, app } = useApp();

/** A reverse proxy that passes on only what is asked for below /calls. */
async function startProxy() {
  const proxy = createServer((phone) => {
    const upstream = connect(Number(new URL(server.url).port), '127.0.0.1');
    phone.on('data', (bytes) => {
      const request = bytes
        .toString('latin1')
        .replace(
          /^([A-Z]+) \/(calls\/)?/,
          (_line, method, isBelow) => `${method} /${isBelow ? '' : 'elsewhere/'}`,
        );
      upstream.write(request, 'latin1');
    });
    upstream.pipe(phone);
    for (const end of [phone, upstream]) end.unref().on('error', () => phone.destroy());
  });
  await new Promise((resolve) => proxy.listen(0, '127.0.0.1', resolve).unref());
  return proxy.address().port;
}

test('requests, the socket and photos all work under a sub-path', async () => {
  await server.callSystem.putImage('mei', readFileSync('assets/images/mark.png'), 'image/png');
  await app.launch();
  await app.submitSignIn({ address: ` HTTP://127.0.0.1:${await startProxy()}/calls/ ` });
  await shows('No active alarms in your zones');

  await server.callSystem.raise({ imageId: 'mei' });

  expect(await screen.findByTestId('badge')).toBeOnTheScreen();
});
