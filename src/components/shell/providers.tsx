import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { CrashScreen } from './crash-screen';
import { ThemeRoot } from './theme-root';
import { Toasts } from './toasts';

export const Providers = ({ children }: { children: ReactNode }) => (
  <GestureHandlerRootView>
    <KeyboardProvider>
      <ThemeRoot>
        <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
        <Toasts />
      </ThemeRoot>
    </KeyboardProvider>
  </GestureHandlerRootView>
);
