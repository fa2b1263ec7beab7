import { randomBytes } from 'node:crypto';
import { parseArgs } from 'node:util';

import { lanNetwork } from 'lan-network';

import { setOpeningScene } from './call-system/opening-scene';
import { startCallSystem } from './call-system/start';
import { startConsole } from './console/start';
import { errorMessage } from './error-message';
import { ensureDatabase } from './launcher/database';
import { startPart, stopEverything } from './launcher/parts';
import { requireFreePorts, untilListening } from './launcher/ports';
import { welcome } from './launcher/welcome';

/** Never the database that DATABASE_URL names, which may be a real one: test logins go in here. */
const DATABASE = 'domelight_dev';
const PORTS = { server: 4000, console: 4100, preview: 8081 };

const url = (port: number, host = 'localhost') => `http://${host}:${port}`;

async function run() {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const hostForPhones = lan ? (await lanNetwork({ noDhcp: true })).address : 'localhost';
  const previewUrl = url(PORTS.preview);
  const access = { serverUrl: url(PORTS.server), key: randomBytes(32).toString('hex') };

  await requireFreePorts(PORTS);
  const databaseUrl = await ensureDatabase(DATABASE);

  startPart('The server', ['--import', 'tsx', 'server/main.ts'], {
    DATABASE_URL: databaseUrl,
    CALL_SYSTEM_KEY: access.key,
    HOST: lan ? '0.0.0.0' : '127.0.0.1',
    PORT: String(PORTS.server),
    CORS_ORIGINS: ['localhost', '127.0.0.1', hostForPhones]
      .map((host) => url(PORTS.preview, host))
      .join(),
  });
  startPart(
    'Expo',
    [
      require.resolve('expo/bin/cli'),
      'start',
      `--port=${PORTS.preview}`,
      lan ? '--lan' : '--localhost',
    ],
    {
      EXPO_PUBLIC_DEV_SERVER_URL: url(PORTS.server, hostForPhones),
      // The --offline flag would open Metro to the network; the variable does not.
      EXPO_OFFLINE: '1',
      // Without this, Expo announces itself over Bonjour even when it listens on loopback.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    // NativeWind gives a phone no styles unless Expo runs in the entry's own folder.
    'dev/app',
  );

  await untilListening(PORTS.server);
  const encountersFrom = await setOpeningScene(await startCallSystem(access));

  // A frame whose first request is refused never tries again, so the console waits for Metro.
  await untilListening(PORTS.preview);
  await startConsole({ ...access, port: PORTS.console, previewUrl, encountersFrom });

  console.log(
    welcome({
      Console: url(PORTS.console),
      'The app alone': previewUrl,
      Server: url(PORTS.server, hostForPhones),
      'Development build': lan ? url(PORTS.preview, hostForPhones) : 'needs "npm run dev -- --lan"',
    }),
  );
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopEverything());
run().catch((error) => stopEverything(errorMessage(error)));
