import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Shrinks a whole screen to what the keyboard leaves. The keyboard covers the home bar's inset. */
export const AboveKeyboard = ({ children }: { children: ReactNode }) => (
  <KeyboardAvoidingView
    behavior="padding"
    keyboardVerticalOffset={-useSafeAreaInsets().bottom}
    style={{ flex: 1 }}
  >
    {children}
  </KeyboardAvoidingView>
);
