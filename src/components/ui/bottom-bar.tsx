import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const LEAST_PADDING = 12;

/** Holds a screen's actions in thumb reach, clear of the home bar. */
export const BottomBar = ({ children }: { children: ReactNode }) => (
  <View
    className="gap-2.5 border-t border-line bg-card px-4 pt-3"
    style={{ paddingBottom: useSafeAreaInsets().bottom + LEAST_PADDING }}
  >
    {children}
  </View>
);
