import { useSyncExternalStore } from 'react';

import { isInForeground, onForegroundChange } from '@/device/foreground';

export const useIsInForeground = () => useSyncExternalStore(onForegroundChange, isInForeground);
