import { Stack } from 'expo-router';

import { SignedInShell } from '@/components/shell/signed-in-shell';

/** The tabs lie under any screen that is opened directly, so Back always has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  return (
    <SignedInShell>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="photo/[id]" options={{ animation: 'fade' }} />
      </Stack>
    </SignedInShell>
  );
}
