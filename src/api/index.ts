import { alarmsApi } from './alarms';
import { chatApi } from './chat';
import type { Client } from './client';
import { facilityApi } from './facility';
import { usersApi } from './users';

export const createApi = (client: Client) => ({
  alarms: alarmsApi(client),
  chat: chatApi(client),
  facility: facilityApi(client),
  users: usersApi(client),
});

export type Api = ReturnType<typeof createApi>;
