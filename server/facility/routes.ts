import { facilityRequestSchema } from '@contract/call-system';
import { type Config, configSchema } from '@contract/facility';

import { replaceConfiguration } from './change-facility';
import type { Context } from '../context';
import type { App } from '../http/app';
import { noContent } from '../http/input';

async function readConfig({ db, now, facilityCache }: Context): Promise<Config> {
  const { revision, online } = await db
    .selectFrom(['facility', 'callSystemLink'])
    .select(['revision', 'online'])
    .executeTakeFirstOrThrow();
  const facility = await facilityCache.at(db, revision);
  return {
    facilityName: facility.name,
    serverTime: now(),
    callSystemOnline: online,
    zones: facility.zones,
    presetNotes: facility.presetNotes,
    deferReasons: facility.deferReasons,
    deferOptions: facility.deferOptions,
  };
}

export function configRoute(app: App, context: Context) {
  app.get(
    '/config',
    { schema: { summary: "The facility's lists and state", response: { 200: configSchema } } },
    () => readConfig(context),
  );
}

export function callSystemFacilityRoutes(app: App, context: Context) {
  app.put(
    '/facility',
    {
      schema: {
        summary: 'Replace the configuration',
        body: facilityRequestSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      await replaceConfiguration(context, request.body);
      return reply.status(204).send();
    },
  );
}
