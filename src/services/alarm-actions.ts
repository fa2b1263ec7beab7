import { randomUUID } from 'expo-crypto';

import { RequestError } from '@/api/request-error';
import type {
  AssistRequest,
  DeferRequest,
  NoteContent,
  NoteRequest,
} from '@contract/alarm-actions';
import { isFinished } from '@contract/alarm-rules';

import type { Core } from './core';

export function createAlarmActions({ api, stores, refresh }: Core) {
  const { hear } = stores.alarms.getState();

  /** A stale action is unsafe, so one is sent now or not at all. */
  async function sendNow<Reply>(send: () => Promise<Reply>) {
    if (stores.link.getState().status !== 'current') throw new RequestError('offline');
    try {
      return await send();
    } catch (error) {
      // It may have happened all the same, or the alarm may have moved on.
      void refresh();
      throw error;
    }
  }

  return {
    accept: (id: string) => sendNow(() => api.alarms.accept(id)).then(hear),
    handBack: (id: string) => sendNow(() => api.alarms.handBack(id)).then(hear),
    cancel: (id: string) => sendNow(() => api.alarms.cancel(id)).then(hear),
    defer: (id: string, request: DeferRequest) =>
      sendNow(() => api.alarms.defer(id, request)).then(hear),
    addNote: (id: string, note: NoteRequest) => sendNow(() => api.alarms.addNote(id, note)),
    complete: (id: string, note: NoteContent) =>
      sendNow(() => api.alarms.complete(id, note)).then(hear),

    /** Resolves to the number of coworkers that it rang. */
    async assist(request: AssistRequest) {
      const raise = (id: string) => sendNow(() => api.alarms.assist({ ...request, id }));
      let reply = await raise(request.id);
      // An earlier try got through and is already over, so this is a new call for help.
      if (isFinished(reply.alarm)) reply = await raise(randomUUID());
      hear(reply.alarm);
      return reply.alertedCount;
    },
  };
}
