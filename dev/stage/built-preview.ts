import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { fastify } from 'fastify';
import sirv from 'sirv';

/** Bundles the dev entry for a browser and serves it on loopback. */
export async function serveBuiltPreview() {
  const folder = await mkdtemp(join(tmpdir(), 'domelight-preview-'));
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform=web',
      '--no-minify',
      `--output-dir=${folder}`,
    ],
    {
      cwd: join(__dirname, '../app'),
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1' },
    },
  );

  const app = fastify({ forceCloseConnections: true });
  const sendFile = sirv(folder, { single: true });
  app.get('/*', (request, reply) => sendFile(request.raw, reply.hijack().raw));

  const { port } = new URL(await app.listen({ host: '127.0.0.1', port: 0 }));

  return {
    url: `http://localhost:${port}`,
    async close() {
      await app.close();
      await rm(folder, { recursive: true });
    },
  };
}
