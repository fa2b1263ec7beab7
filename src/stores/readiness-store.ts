import { createStore } from 'zustand/vanilla';

import type { Permission } from '@/device/push-service';

export type Health = 'pending' | 'ok' | 'failed';

/** Everything on this phone that could keep an alarm from being noticed. */
export interface ReadinessState {
  /** Null until the phone has answered. */
  permission: Permission | null;
  isAlarmChannelOff: boolean;
  isBatteryLimited: boolean;
  standby: Health;
  /** Whether the server has this phone's push token. */
  registration: Health;
  hasToneFailed: boolean;
}

export const createReadinessStore = () =>
  createStore<ReadinessState>()(() => ({
    permission: null,
    isAlarmChannelOff: false,
    isBatteryLimited: false,
    standby: 'pending',
    registration: 'pending',
    hasToneFailed: false,
  }));

export const areNoticesBlocked = ({ permission, isAlarmChannelOff }: ReadinessState) =>
  permission === 'denied' || permission === 'notAsked' || isAlarmChannelOff;
