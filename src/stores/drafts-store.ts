import type { KeyValueStore } from '@/device/key-value-store';

import { createSavedStore } from './saved-on-phone';

export type DraftKey = 'assist' | `${'note' | 'defer' | 'message'}:${string}`;

/** A form that was begun, and that the server is not known to have. */
interface Draft {
  values: Record<string, unknown>;
  /** The id under which these very values were last sent. */
  sentAs?: string;
}

export interface DraftsState {
  drafts: Partial<Record<DraftKey, Draft>>;
  keep(key: DraftKey, draft: Draft): void;
  discard(key: DraftKey): void;
}

export const createDraftsStore = (storage: KeyValueStore) =>
  createSavedStore<DraftsState>({ storage, name: 'drafts', fields: ['drafts'] }, (set, get) => ({
    drafts: {},
    keep: (key, draft) => set({ drafts: { ...get().drafts, [key]: draft } }),
    discard: (key) => set({ drafts: { ...get().drafts, [key]: undefined } }),
  }));
