import { createStore } from 'zustand/vanilla';

export interface Destination {
  screen: 'alarm' | 'chat';
  id: string;
}

export interface DestinationState {
  /** Where a tapped notification leads. It waits here until the screens are up and unlocked. */
  pending: Destination | null;
}

export const createDestinationStore = () =>
  createStore<DestinationState>()(() => ({ pending: null }));
