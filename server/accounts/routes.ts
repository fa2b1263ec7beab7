import type { FastifyReply } from 'fastify';

import {
  deviceRequestSchema,
  dutyRequestSchema,
  loginReplySchema,
  loginRequestSchema,
  userSchema,
} from '@contract/accounts';
import { userRequestSchema } from '@contract/call-system';

import { registerDevice, setDuty, signIn, signOut } from './sign-ins';
import { listUsers, putUser, removeUser } from './users';
import { batched } from '../batched';
import type { Context } from '../context';
import type { App } from '../http/app';
import { callerOf } from '../http/guards';
import { idParams, noContent } from '../http/input';

export function loginRoute(app: App, context: Context) {
  app.post(
    '/auth/login',
    {
      schema: {
        summary: 'Sign in for a shift',
        body: loginRequestSchema,
        response: { 200: loginReplySchema },
      },
    },
    (request) => signIn(context, request.body),
  );
}

export function accountRoutes(app: App, context: Context) {
  // After an outage every phone asks at once, so they share the query and its encoding.
  const readDirectory = batched(async () => Buffer.from(JSON.stringify(await listUsers(context))));

  app.delete(
    '/auth/session',
    { schema: { summary: 'Sign out everywhere', response: noContent } },
    async (request, reply) => {
      await signOut(context, callerOf(request));
      return reply.status(204).send();
    },
  );

  app.put(
    '/duty',
    {
      schema: {
        summary: 'Go on or off duty',
        body: dutyRequestSchema,
        response: { 200: userSchema },
      },
    },
    async (request) => (await setDuty(context, callerOf(request), request.body.onDuty)).user,
  );

  app.post(
    '/devices',
    {
      schema: {
        summary: 'Register this phone for pushes',
        body: deviceRequestSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      await registerDevice(context, callerOf(request), request.body);
      return reply.status(204).send();
    },
  );

  app.get(
    '/users',
    { schema: { summary: 'The directory', response: { 200: userSchema.array() } } },
    async (_request, reply: FastifyReply) =>
      reply.type('application/json').send(await readDirectory()),
  );
}

export function callSystemAccountRoutes(app: App, context: Context) {
  app.put(
    '/users/:id',
    {
      schema: {
        summary: 'Create or change an account',
        params: idParams,
        body: userRequestSchema,
        response: { 200: userSchema },
      },
    },
    (request) => putUser(context, request.params.id, request.body),
  );

  app.delete(
    '/users/:id',
    {
      schema: {
        summary: 'Remove an account, and keep its history',
        params: idParams,
        response: noContent,
      },
    },
    async (request, reply) => {
      await removeUser(context, request.params.id);
      return reply.status(204).send();
    },
  );
}
