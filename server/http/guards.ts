import { timingSafeEqual } from 'node:crypto';

import type { FastifyRequest } from 'fastify';

import type { App } from './app';
import { type Caller, createAuthenticator } from '../accounts/authenticate';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { sha256 } from '../sha256';

const bearerOf = (request: FastifyRequest) =>
  /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** Tells the OpenAPI document which token the scope's routes take. */
function documentToken(scope: App, scheme: 'signIn' | 'callSystem', tag: string) {
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ [scheme]: [] }], tags: [tag] };
  });
}

/** Guards every route in the scope. It runs before the body is read. */
export function requireSignIn(scope: App, context: Context) {
  documentToken(scope, 'signIn', 'Phones and the web client');
  const authenticate = createAuthenticator(context);
  scope.decorateRequest('caller', null);
  scope.addHook('onRequest', async (request) => {
    request.setDecorator('caller', await authenticate(bearerOf(request)));
  });
}

export const callerOf = (request: FastifyRequest) => request.getDecorator<Caller>('caller');

export function requireCaregiver(scope: App) {
  scope.addHook('onRequest', async (request) => {
    if (callerOf(request).role !== 'caregiver') {
      throw new Refusal('forbidden', 'Only a caregiver can act on alarms');
    }
  });
}

export function requireCallSystem(scope: App, callSystemKey: string) {
  documentToken(scope, 'callSystem', 'The call system');
  const expected = sha256(callSystemKey);
  scope.addHook('onRequest', async (request) => {
    if (!timingSafeEqual(sha256(bearerOf(request)), expected)) {
      throw new Refusal('unauthorized', 'The call system key is missing or wrong');
    }
  });
}
