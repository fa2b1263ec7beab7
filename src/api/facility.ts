import type { Config } from '@contract/facility';

import type { Client } from './client';

export const facilityApi = (client: Client) => ({
  getConfig: (signal: AbortSignal) => client<Config>({ url: '/config', signal }),
});
