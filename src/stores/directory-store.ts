import { createStore } from 'zustand/vanilla';

import type { Api } from '@/api';
import type { User } from '@contract/accounts';

type Users = ReadonlyMap<string, User>;

export interface DirectoryState {
  users: Users;
  hear(user: User): void;
  refetch(signal: AbortSignal): Promise<void>;
  setDuty(onDuty: boolean): Promise<void>;
}

export const createDirectoryStore = (api: Api) =>
  createStore<DirectoryState>()((set, get) => {
    /** An event that came while a request was out wins over that request's reply. */
    function newest(replied: User, whenAsked: Users) {
      const known = get().users.get(replied.id);
      return known && known !== whenAsked.get(replied.id) ? known : replied;
    }

    return {
      users: new Map(),

      hear: (user) => set({ users: new Map(get().users).set(user.id, user) }),

      async refetch(signal) {
        const whenAsked = get().users;
        const list = await api.users.list(signal);
        set({ users: new Map(list.map((user) => [user.id, newest(user, whenAsked)])) });
      },

      async setDuty(onDuty) {
        const whenAsked = get().users;
        get().hear(newest(await api.users.setDuty(onDuty), whenAsked));
      },
    };
  });
