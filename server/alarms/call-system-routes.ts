import { alarmSchema } from '@contract/alarms';
import {
  encounterQuerySchema,
  encounterReportSchema,
  raiseReplySchema,
  raiseRequestSchema,
  resetReplySchema,
  resetRequestSchema,
} from '@contract/call-system';

import { changeAlarm } from './change-alarms';
import type { Move } from './life/move';
import { cancel, reset } from './life/system-moves';
import { mend } from './mend';
import { raiseCall } from './raise';
import { reportEncounters } from './report';
import { type Context, inTransaction } from '../context';
import { trackCallSystem } from '../facility/call-system-link';
import type { App } from '../http/app';
import { idParams, letBadFieldsThrough, noContent } from '../http/input';
import { parseInput } from '../parse-input';

export function callSystemAlarmRoutes(app: App, context: Context) {
  const heardFromCallSystem = trackCallSystem(context);

  async function change(id: string, move: Move) {
    const alarm = await inTransaction(context, (transaction) => changeAlarm(transaction, id, move));
    await heardFromCallSystem();
    return alarm;
  }

  app.register(async (mending: App) => {
    letBadFieldsThrough(mending);

    mending.post(
      '/alarms',
      {
        schema: {
          summary: 'Raise an alarm',
          description: 'Only a bad id is refused. Other bad fields are mended, with a warning.',
          body: raiseRequestSchema,
          response: { 200: raiseReplySchema },
        },
      },
      async (request) => {
        const { id } = parseInput(idParams, request.body);
        const { fields, warnings } = mend(raiseRequestSchema, request.body);
        const raised = await raiseCall(context, { ...fields, id });
        await heardFromCallSystem();
        return { ...raised, warnings: [...warnings, ...raised.warnings] };
      },
    );

    mending.post(
      '/alarms/:id/reset',
      {
        schema: {
          summary: "Report that an alarm's device was reset",
          description: 'A bad clearedAt gives way to the time of arrival, with a warning.',
          params: idParams,
          body: resetRequestSchema,
          response: { 200: resetReplySchema },
        },
      },
      async (request) => {
        const { fields, warnings } = mend(resetRequestSchema, request.body);
        const cleared = await change(request.params.id, (alarm, moment) =>
          reset(alarm, fields.clearedAt ?? null, moment),
        );
        return { ...cleared, warnings };
      },
    );
  });

  app.post(
    '/alarms/:id/cancel',
    { schema: { summary: 'Cancel an alarm', params: idParams, response: { 200: alarmSchema } } },
    (request) => change(request.params.id, (alarm, moment) => cancel(alarm, 'callSystem', moment)),
  );

  app.post(
    '/heartbeat',
    { schema: { summary: 'Say that the call system is running', response: noContent } },
    async (_request, reply) => {
      await heardFromCallSystem();
      return reply.status(204).send();
    },
  );

  app.get(
    '/encounters',
    {
      schema: {
        summary: 'Finished alarms, with their notes and averages',
        querystring: encounterQuerySchema,
        response: { 200: encounterReportSchema },
      },
    },
    (request) => reportEncounters(context.db, request.query),
  );
}
