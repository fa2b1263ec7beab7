import { createStore } from 'zustand/vanilla';

/** `current` means that the socket is up and a refetch has succeeded since it came up. */
export type LinkStatus = 'connecting' | 'current' | 'lost';

export interface LinkState {
  status: LinkStatus;
}

export const createLinkStore = () => createStore<LinkState>()(() => ({ status: 'connecting' }));
