import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import { useMe } from '@/hooks/use-shift';

import { LockScreen } from './lock-screen';

/**
 * Holds the screens back on a later launch, if the user has asked for that. Android can close the
 * screens and keep the process, so a launch is this component mounting, not the services starting.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const { preferences, session } = useServices().stores;
  const me = useMe();
  const [isLocked, setIsLocked] = useState(
    preferences.getState().biometricUserId === me.id && !session.getState().justGavePassword,
  );

  useEffect(() => () => void session.setState({ justGavePassword: false }), [session]);

  return isLocked ? <LockScreen onUnlock={() => setIsLocked(false)} /> : children;
}
