import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import * as z from 'zod';

import { userSchema } from '@contract/accounts';
import { alarmNoteSchema, alarmSchema } from '@contract/alarms';
import { conversationSchema, messageSchema } from '@contract/chat';
import { errorReplySchema } from '@contract/errors';
import { instant } from '@contract/fields';

import { createApp } from './app';
import { addRoutes } from './routes';
import { version } from '../../package.json';
import type { Context } from '../context';

const NAMED_SCHEMAS = {
  Alarm: alarmSchema,
  AlarmNote: alarmNoteSchema,
  Conversation: conversationSchema,
  Error: errorReplySchema,
  Instant: instant,
  Message: messageSchema,
  User: userSchema,
};

/** The OpenAPI document, read off the server's own routes. */
export async function describeApi() {
  for (const [id, schema] of Object.entries(NAMED_SCHEMAS)) z.globalRegistry.add(schema, { id });

  const app = createApp({ corsOrigins: [], logLevel: 'silent' });
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Domelight', version },
      components: {
        securitySchemes: {
          signIn: { type: 'http', scheme: 'bearer', description: 'The token from /auth/login' },
          callSystem: { type: 'http', scheme: 'bearer', description: 'CALL_SYSTEM_KEY' },
        },
      },
    },
    transform(route) {
      const { schema, url } = jsonSchemaTransform(route);
      // A route that names its content types takes plain bytes, for which zod has no shape.
      const bytes = route.schema.consumes && { body: { type: 'string', format: 'binary' } };
      return { schema: { ...schema, ...bytes }, url };
    },
    transformObject: jsonSchemaTransformObject,
  });
  app.addHook('onRoute', (route) => {
    const response = { ...(route.schema?.response as object), default: errorReplySchema };
    route.schema = { ...route.schema, response };
  });
  // No request is served, so the routes never use their context.
  addRoutes(app, {} as Context, { callSystemKey: '', eventsFlow: () => false });
  await app.ready();
  return app.swagger();
}
