import axios from 'axios';

import type {
  EncounterReport,
  FacilityRequest,
  RaiseReply,
  RaiseRequest,
  UserRequest,
} from '@contract/call-system';

import type { Picture } from '../sample/pictures';

export interface ServerAccess {
  serverUrl: string;
  key: string;
}

/** The server's /call-system API. The console's page gives no key: its proxy adds it. */
export function callSystemApi(serverUrl: string, key?: string) {
  const http = axios.create({
    baseURL: `${serverUrl}/call-system`,
    headers: { Authorization: key && `Bearer ${key}` },
  });

  return {
    putFacility: (facility: FacilityRequest) => http.put('/facility', facility),
    putUser: (id: string, user: UserRequest) => http.put(`/users/${id}`, user),
    putImage: (id: string, { contentType, bytes }: Picture) =>
      http.put(`/images/${id}`, bytes, { headers: { 'Content-Type': contentType } }),
    deleteImage: (id: string) => http.delete(`/images/${id}`),
    raise: async (alarm: RaiseRequest) => (await http.post<RaiseReply>('/alarms', alarm)).data,
    reset: (alarmId: string) => http.post(`/alarms/${encodeURIComponent(alarmId)}/reset`, {}),
    cancel: (alarmId: string) => http.post(`/alarms/${encodeURIComponent(alarmId)}/cancel`, {}),
    heartbeat: () => http.post('/heartbeat', {}),
    encounters: async (params: { from?: string; cursor?: string }) =>
      (await http.get<EncounterReport>('/encounters', { params })).data,
  };
}
export type CallSystemApi = ReturnType<typeof callSystemApi>;
