import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Api } from '@/api';
import type { Config } from '@contract/facility';

import type { ClockState } from './clock-store';

export interface FacilityState extends Omit<Config, 'serverTime'> {
  refetch(signal: AbortSignal): Promise<void>;
}

export const createFacilityStore = (api: Api, clock: StoreApi<ClockState>) =>
  createStore<FacilityState>()((set) => ({
    facilityName: '',
    callSystemOnline: true,
    zones: [],
    presetNotes: [],
    deferReasons: [],
    deferOptions: [],

    async refetch(signal) {
      const askedAt = performance.now();
      const { serverTime, ...config } = await api.facility.getConfig(signal);
      clock.getState().align(serverTime, performance.now() - askedAt);
      set(config);
    },
  }));
