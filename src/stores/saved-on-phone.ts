import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StateCreator } from 'zustand/vanilla';

import type { KeyValueStore } from '@/device/key-value-store';

interface Saving<State> {
  storage: KeyValueStore;
  name: string;
  /** These are a released format: a change to their shape needs a version and a migration. */
  fields: (keyof State)[];
}

/** A store with some fields that outlive a launch. They are read back before it is returned. */
export const createSavedStore = <State>(
  { storage, name, fields }: Saving<State>,
  initialise: StateCreator<State>,
) =>
  createStore<State>()(
    persist(initialise, {
      name,
      version: 1,
      storage: createJSONStorage(() => storage),
      partialize: (state) => Object.fromEntries(fields.map((field) => [field, state[field]])),
    }),
  );
