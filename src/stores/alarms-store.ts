import { createStore } from 'zustand/vanilla';

import type { Api } from '@/api';
import type { Alarm } from '@contract/alarms';

import { activeAlarms, emptyLedger, type Ledger, withAlarm, withList } from './alarm-ledger';

export interface AlarmsState {
  ledger: Ledger;
  /** The unfinished alarms, by priority and then age. */
  active: Alarm[];
  hear(alarm: Alarm): void;
  refetch(signal: AbortSignal): Promise<void>;
}

export const createAlarmsStore = (api: Api) =>
  createStore<AlarmsState>()((set, get) => {
    function keep(ledger: Ledger) {
      if (ledger !== get().ledger) set({ ledger, active: activeAlarms(ledger) });
    }

    return {
      ledger: emptyLedger,
      active: [],

      hear: (alarm) => keep(withAlarm(get().ledger, alarm)),

      async refetch(signal) {
        const whenAsked = get().ledger;
        const list = await api.alarms.list(signal);
        keep(withList(get().ledger, whenAsked, list));
      },
    };
  });
