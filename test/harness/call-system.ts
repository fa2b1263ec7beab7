import type { User } from '@contract/accounts';
import type { Alarm } from '@contract/alarms';
import type {
  EncounterReport,
  FacilityRequest,
  RaiseReply,
  RaiseRequest,
  ResetReply,
  ResetRequest,
  UserRequest,
} from '@contract/call-system';

import { CALL_SYSTEM_KEY, FACILITY, PASSWORD, USERS } from './facility';
import { idPath, requester } from './http';

export type TestCallSystem = ReturnType<typeof callSystemAt>;

let callCount = 0;

export function callSystemAt(url: () => string) {
  const request = requester(() => `${url()}/call-system`, CALL_SYSTEM_KEY);

  const raiseForReply = (overrides: Partial<RaiseRequest> = {}) =>
    request<RaiseReply>('POST', '/alarms', {
      id: `call-${String(++callCount).padStart(4, '0')}`,
      sourceType: 'pendant',
      typeId: 'pendant',
      zoneId: 'east',
      location: 'Apt 104',
      residentName: 'Mei Tanaka',
      ...overrides,
    });

  const heartbeat = () => request('POST', '/heartbeat');

  const putFacility = (overrides: Partial<FacilityRequest> = {}) =>
    request('PUT', '/facility', { ...FACILITY, ...overrides });

  /** Starts from the test user of that id, or else from a new caregiver in the east wing. */
  const putUser = (id: string, overrides: Partial<UserRequest> = {}) =>
    request<User>('PUT', idPath('/users', id), {
      username: id,
      password: PASSWORD,
      ...(USERS[id] ?? { displayName: id, role: 'caregiver', zoneIds: ['east'] }),
      ...overrides,
    });

  return {
    request,
    raiseForReply,
    heartbeat,
    putFacility,
    putUser,
    raise: async (overrides?: Partial<RaiseRequest>) => (await raiseForReply(overrides)).alarm,
    reset: (id: string, body?: ResetRequest) =>
      request<ResetReply>('POST', idPath('/alarms', id, 'reset'), body),
    cancel: (id: string) => request<Alarm>('POST', idPath('/alarms', id, 'cancel')),
    encounters: (params?: { from?: string; to?: string; cursor?: string | null; limit?: number }) =>
      request<EncounterReport>('GET', '/encounters', undefined, { params }),
    deleteUser: (id: string) => request('DELETE', idPath('/users', id)),
    putImage: (id: string, bytes: Uint8Array, contentType: string) =>
      request('PUT', idPath('/images', id), Buffer.from(bytes), {
        headers: { 'content-type': contentType },
      }),
    deleteImage: (id: string) => request('DELETE', idPath('/images', id)),

    async loadTestFacility() {
      await putFacility();
      await Promise.all([heartbeat(), ...Object.keys(USERS).map((id) => putUser(id))]);
    },
  };
}
