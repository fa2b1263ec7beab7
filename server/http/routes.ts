import helmet from '@fastify/helmet';
import { sql } from 'kysely';
import * as z from 'zod';

import { versionReplySchema } from '@contract/facility';

import type { App } from './app';
import { requireCallSystem, requireCaregiver, requireSignIn } from './guards';
import { version } from '../../package.json';
import { accountRoutes, callSystemAccountRoutes, loginRoute } from '../accounts/routes';
import { callSystemAlarmRoutes } from '../alarms/call-system-routes';
import { alarmActionRoutes, alarmReadingRoutes } from '../alarms/routes';
import { chatRoutes } from '../chat/routes';
import type { Context } from '../context';
import { unavailable } from '../errors';
import { callSystemFacilityRoutes, configRoute } from '../facility/routes';
import { callSystemImageRoutes, imageRoutes } from '../images/routes';

interface RouteOptions {
  callSystemKey: string;
  eventsFlow: () => boolean;
}

function statusRoutes(app: App, context: Context, eventsFlow: () => boolean) {
  app.get(
    '/version',
    { schema: { summary: "The server's version", response: { 200: versionReplySchema } } },
    async () => ({ version }),
  );

  app.get(
    '/health',
    {
      schema: {
        summary: 'Whether the database answers and events flow',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      if (!eventsFlow()) throw unavailable();
      await sql`select 1`.execute(context.db);
      return { status: 'ok' as const };
    },
  );
}

function signedInRoutes(signedIn: App, context: Context) {
  requireSignIn(signedIn, context);
  accountRoutes(signedIn, context);
  configRoute(signedIn, context);
  alarmReadingRoutes(signedIn, context);
  imageRoutes(signedIn, context);
  chatRoutes(signedIn, context);

  signedIn.register(async (caregivers: App) => {
    requireCaregiver(caregivers);
    alarmActionRoutes(caregivers, context);
  });
}

/** Every route, grouped by who may call it. */
export function addRoutes(app: App, context: Context, { callSystemKey, eventsFlow }: RouteOptions) {
  app.register(async (people: App) => {
    await people.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
    statusRoutes(people, context, eventsFlow);
    loginRoute(people, context);
    people.register(async (signedIn: App) => signedInRoutes(signedIn, context));
  });

  app.register(
    async (callSystem: App) => {
      requireCallSystem(callSystem, callSystemKey);
      callSystemFacilityRoutes(callSystem, context);
      callSystemAccountRoutes(callSystem, context);
      callSystemAlarmRoutes(callSystem, context);
      callSystem.register(async (uploads: App) => callSystemImageRoutes(uploads, context));
    },
    { prefix: '/call-system' },
  );
}
