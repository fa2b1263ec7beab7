import cors from '@fastify/cors';
import { fastify } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { SIZE_LIMITS } from '@contract/call-system';

import { sendError } from './error-handler';
import { checkAllInput, MEGABYTE } from './input';
import { DATABASE_PATIENCE_MS } from '../db/database';
import { loggableError, Refusal } from '../errors';

export type App = ReturnType<typeof createApp>;

export function createApp({ corsOrigins, logLevel }: { corsOrigins: string[]; logLevel: string }) {
  const app = fastify({
    logger: { level: logLevel, serializers: { err: loggableError } },
    bodyLimit: SIZE_LIMITS.jsonMegabytes * MEGABYTE,
    requestTimeout: 120_000,
    // Far past the longest id, so that the contract is what refuses a long one.
    routerOptions: { maxParamLength: 16_384 },
    frameworkErrors: sendError,
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.register(cors, {
    origin: corsOrigins,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    maxAge: 3600,
  });
  // Phones are shared, so nothing they fetch may stay behind in a cache.
  app.addHook('onSend', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  checkAllInput(app);
  // TypeScript holds each reply to its schema, so it is not checked again on the way out.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is nothing at this address');
  });
  return app;
}

/** Lets the requests under way finish. */
export async function closeApp(app: App) {
  // Node closes only the connections that are idle at this moment, and would wait out the
  // keep-alive of the rest.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 20);
  const limit = setTimeout(() => app.server.closeAllConnections(), DATABASE_PATIENCE_MS + 500);
  await app.close();
  clearInterval(sweep);
  clearTimeout(limit);
}
