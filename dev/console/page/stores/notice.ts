import { create } from 'zustand';

import { errorMessage } from '@dev/error-message';

interface Notice {
  tone: 'done' | 'warning' | 'refused';
  text: string;
}

export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

export const showNotice = (notice: Notice | null) => useNotice.setState({ notice });

/** Runs what a control asked for, and shows why if it fails. */
export function attempt(action: () => Promise<unknown>) {
  showNotice(null);
  action().catch((error) => showNotice({ tone: 'refused', text: errorMessage(error) }));
}
