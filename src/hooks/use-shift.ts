import { createContext, use } from 'react';

import type { Shift } from '@/stores/session-store';

export const ShiftContext = createContext<Shift | null>(null);

export function useShift() {
  const shift = use(ShiftContext);
  if (!shift) throw new Error('useShift is for signed-in screens');
  return shift;
}

export const useMe = () => useShift().user;
