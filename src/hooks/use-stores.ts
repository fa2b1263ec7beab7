import { type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Stores } from '@/stores';

import { useServices } from './use-services';

/** A hook that renders again only when what it selects has changed, item by item. */
const hookFor = <State>(pick: (stores: Stores) => StoreApi<State>) =>
  function useSelection<Selection>(select: (state: State) => Selection) {
    return useStore(pick(useServices().stores), useShallow(select));
  };

export const useAlarms = hookFor((stores) => stores.alarms);
export const useChat = hookFor((stores) => stores.chat);
export const useDestination = hookFor((stores) => stores.destination);
export const useDirectory = hookFor((stores) => stores.directory);
export const useDrafts = hookFor((stores) => stores.drafts);
export const useFacility = hookFor((stores) => stores.facility);
export const useLink = hookFor((stores) => stores.link);
export const usePreferences = hookFor((stores) => stores.preferences);
export const useReadiness = hookFor((stores) => stores.readiness);
export const useRinging = hookFor((stores) => stores.ringing);
export const useSession = hookFor((stores) => stores.session);

/** Whether what is on screen is known to be true, which any action on an alarm needs. */
export const useIsCurrent = () => useLink((link) => link.status === 'current');
