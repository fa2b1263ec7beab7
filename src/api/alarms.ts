import type {
  AssistRequest,
  DeferRequest,
  NoteContent,
  NoteRequest,
} from '@contract/alarm-actions';
import type { Alarm, AlarmDetail, AlarmNote, AssistReply } from '@contract/alarms';

import type { Client } from './client';

const pathOf = (alarmId: string) => `/alarms/${encodeURIComponent(alarmId)}`;

export function alarmsApi(client: Client) {
  const act = <Reply = Alarm>(alarmId: string, action: string, data: object = {}) =>
    client<Reply>({ method: 'POST', url: `${pathOf(alarmId)}/${action}`, data });

  return {
    list: (signal: AbortSignal) => client<Alarm[]>({ url: '/alarms', signal }),
    get: (id: string, signal: AbortSignal) => client<AlarmDetail>({ url: pathOf(id), signal }),
    accept: (id: string) => act(id, 'accept'),
    defer: (id: string, request: DeferRequest) => act(id, 'defer', request),
    addNote: (id: string, note: NoteRequest) => act<AlarmNote>(id, 'notes', note),
    complete: (id: string, note: NoteContent) => act(id, 'complete', note),
    handBack: (id: string) => act(id, 'hand-back'),
    cancel: (id: string) => act(id, 'cancel'),
    assist: (data: AssistRequest) => client<AssistReply>({ method: 'POST', url: '/assist', data }),
  };
}
