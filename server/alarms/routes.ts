import { randomUUID } from 'node:crypto';

import {
  assistRequestSchema,
  completeRequestSchema,
  deferRequestSchema,
  noteRequestSchema,
} from '@contract/alarm-actions';
import {
  alarmDetailSchema,
  alarmNoteSchema,
  alarmSchema,
  assistReplySchema,
} from '@contract/alarms';

import { acceptAlarm, actOnAlarm, writeNote } from './actions';
import { cancelAssist, complete, defer, handBack } from './life/caregiver-moves';
import { raiseAssist } from './raise';
import { listAlarms, readDetail } from './reading';
import type { Context } from '../context';
import type { App } from '../http/app';
import { callerOf } from '../http/guards';
import { idParams } from '../http/input';

const onOneAlarm = { params: idParams, response: { 200: alarmSchema } };

export function alarmReadingRoutes(app: App, context: Context) {
  app.get(
    '/alarms',
    {
      schema: {
        summary: "The caller's unfinished alarms, by priority and then age",
        response: { 200: alarmSchema.array() },
      },
    },
    (request) => listAlarms(context.db, callerOf(request)),
  );

  app.get(
    '/alarms/:id',
    {
      schema: {
        summary: 'An alarm with its timeline and notes',
        params: idParams,
        response: { 200: alarmDetailSchema },
      },
    },
    (request) => readDetail(context.db, callerOf(request), request.params.id),
  );
}

export function alarmActionRoutes(app: App, context: Context) {
  app.post(
    '/alarms/:id/accept',
    { schema: { summary: 'Accept an alarm', ...onOneAlarm } },
    (request) => acceptAlarm(context, callerOf(request), request.params.id),
  );

  app.post(
    '/alarms/:id/defer',
    { schema: { summary: 'Defer an alarm', body: deferRequestSchema, ...onOneAlarm } },
    (request) =>
      actOnAlarm(context, request.params.id, defer, { ...request.body, by: callerOf(request) }),
  );

  app.post(
    '/alarms/:id/notes',
    {
      schema: {
        summary: 'Add a note to an alarm that you hold',
        params: idParams,
        body: noteRequestSchema,
        response: { 200: alarmNoteSchema },
      },
    },
    (request) => writeNote(context, callerOf(request), request.params.id, request.body),
  );

  app.post(
    '/alarms/:id/complete',
    { schema: { summary: 'End the encounter', body: completeRequestSchema, ...onOneAlarm } },
    (request) =>
      actOnAlarm(context, request.params.id, complete, {
        ...request.body,
        id: randomUUID(),
        by: callerOf(request),
      }),
  );

  app.post(
    '/alarms/:id/hand-back',
    { schema: { summary: 'Undo an Accept', ...onOneAlarm } },
    (request) => actOnAlarm(context, request.params.id, handBack, { by: callerOf(request) }),
  );

  app.post(
    '/alarms/:id/cancel',
    { schema: { summary: 'Cancel your own staff assist', ...onOneAlarm } },
    (request) => actOnAlarm(context, request.params.id, cancelAssist, { by: callerOf(request) }),
  );

  app.post(
    '/assist',
    {
      schema: {
        summary: 'Call coworkers for help',
        body: assistRequestSchema,
        response: { 200: assistReplySchema },
      },
    },
    (request) => raiseAssist(context, { ...request.body, by: callerOf(request) }),
  );
}
