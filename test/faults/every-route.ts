import { randomUUID } from 'node:crypto';

import { FACILITY, PASSWORD, START_TIME, USERS } from '@test/harness';

import api from '../../docs/openapi.json';

/** Read from the API reference, so that a new route cannot be left out of these tests. */
export const ROUTES = Object.entries(api.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method: method.toUpperCase(),
    pathFor: (id: string) => path.replace(/\{\w+\}/, id),
    hasId: path.includes('{'),
    isForCallSystem: path.startsWith('/call-system/'),
    takesJson: 'application/json' in (operation.requestBody?.content ?? {}),
  })),
);

/** A right body, with every field, for each route that takes one. */
export const GOOD_BODIES = {
  'POST /auth/login': { username: 'priya', password: PASSWORD },
  'PUT /duty': { onDuty: true },
  'POST /devices': { pushToken: 'phone-1', platform: 'ios' },
  'POST /alarms/{id}/defer': { minutes: 5, reasonId: 'busy', text: 'Lifting' },
  'POST /alarms/{id}/notes': { id: randomUUID(), presetNoteIds: ['transfer'], customText: 'Fine' },
  'POST /alarms/{id}/complete': { presetNoteIds: ['transfer'], customText: 'Fine' },
  'POST /assist': { id: randomUUID(), location: 'Apt 104', message: 'Two to lift' },
  'POST /conversations': { memberIds: ['dana'] },
  'PUT /call-system/facility': {
    ...FACILITY,
    shiftMinutes: 480,
    zones: FACILITY.zones.slice(1, 2),
    alarmTypes: FACILITY.alarmTypes.slice(0, 1),
    presetNotes: FACILITY.presetNotes.slice(0, 1),
  },
  'PUT /call-system/users/{id}': { ...USERS.jo, username: 'sam', password: PASSWORD },
  'POST /call-system/alarms': {
    id: 'a1',
    sourceType: 'pendant',
    typeId: 'pendant',
    zoneId: 'east',
    location: 'Apt 104',
    residentName: 'Mei Tanaka',
    imageId: 'mei',
    priority: 3,
    raisedAt: START_TIME,
  },
  'POST /call-system/alarms/{id}/reset': { clearedAt: START_TIME },
};

/** Sends the body as it is given, and resolves to the reply's status and error code. */
export async function sendRaw(url: string, method: string, token?: string, body?: string) {
  const headers = {
    'content-type': 'application/json',
    ...(token && { authorization: `Bearer ${token}` }),
  };
  const response = await fetch(url, { method, headers, body });
  const text = await response.text();
  return response.ok ? 'ok' : `${response.status} ${JSON.parse(text).code}`;
}
