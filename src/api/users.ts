import type { DeviceRequest, User } from '@contract/accounts';

import type { Client } from './client';

export const usersApi = (client: Client) => ({
  list: (signal: AbortSignal) => client<User[]>({ url: '/users', signal }),
  setDuty: (onDuty: boolean) => client<User>({ method: 'PUT', url: '/duty', data: { onDuty } }),
  registerDevice: (data: DeviceRequest, signal: AbortSignal) =>
    client({ method: 'POST', url: '/devices', data, signal }),
});
