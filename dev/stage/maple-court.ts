import { randomBytes } from 'node:crypto';

import { startServer } from '@server/start';
import { createScratchDatabase } from '@test/harness/database';

import { startCallSystem } from '../call-system/start';

/** The sample facility on a real server and a scratch database, with a clock that waits to be moved. */
export async function startMapleCourt(previewUrl: string) {
  const database = await createScratchDatabase();
  const key = randomBytes(32).toString('hex');
  let time = new Date().setHours(10, 6, 0, 0);

  const server = await startServer({
    databaseUrl: database.url,
    callSystemKey: key,
    host: '127.0.0.1',
    port: 0,
    corsOrigins: [previewUrl],
    clock: () => new Date(time),
  });
  const access = { serverUrl: server.url, key };
  const callSystem = await startCallSystem(access);

  return {
    ...access,
    callSystem,
    async advance(seconds: number) {
      time += seconds * 1000;
      await callSystem.api.heartbeat();
      await server.fireDue();
    },
    async close() {
      callSystem.stop();
      await server.close();
      await database.drop();
    },
  };
}

export type MapleCourt = Awaited<ReturnType<typeof startMapleCourt>>;
