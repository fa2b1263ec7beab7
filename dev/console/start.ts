import type { AddressInfo } from 'node:net';

import proxy from '@fastify/http-proxy';
import Fastify from 'fastify';

import { pageRoutes } from './page-routes';
import { type PageSettings, setupRoutes } from './setup-routes';
import { callSystemApi, type ServerAccess } from '../call-system/api';

interface ConsoleOptions extends ServerAccess, PageSettings {
  /** 0 takes any free port. */
  port: number;
}

/** Serves the stand-in's console, on loopback only: whoever reaches it acts as the call system. */
export async function startConsole({
  port,
  serverUrl,
  key,
  previewUrl,
  encountersFrom,
}: ConsoleOptions) {
  const app = Fastify({ forceCloseConnections: true });
  await app.register(pageRoutes);
  await app.register(setupRoutes, {
    api: callSystemApi(serverUrl, key),
    settings: { previewUrl, encountersFrom },
  });

  // The page reaches the server through here, so it needs neither the key nor CORS.
  await app.register(proxy, { upstream: serverUrl, websocket: true, routes: ['/*'] });
  await app.register(proxy, {
    upstream: serverUrl,
    prefix: '/call-system',
    rewritePrefix: '/call-system',
    replyOptions: {
      rewriteRequestHeaders: (_request, headers) => ({
        ...headers,
        authorization: `Bearer ${key}`,
      }),
    },
  });

  await app.listen({ host: '127.0.0.1', port });
  return {
    url: `http://localhost:${(app.server.address() as AddressInfo).port}`,
    stop: () => app.close(),
  };
}
