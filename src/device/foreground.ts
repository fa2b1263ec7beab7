import { AppState } from 'react-native';

export const isInForeground = () => AppState.currentState !== 'background';

/** Calls back when the app leaves the screen or returns. Returns a function that stops it. */
export function onForegroundChange(listener: (inForeground: boolean) => void) {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS is "inactive" under a system prompt, while the app is still on screen and running.
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}
