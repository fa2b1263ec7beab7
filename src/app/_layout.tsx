import { Stack } from 'expo-router';

import { Providers } from '@/components/shell/providers';
import { useSession } from '@/hooks/use-stores';
import { isSignedIn } from '@/stores/session-store';

export default function RootLayout() {
  const signedIn = useSession(isSignedIn);

  return (
    <Providers>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </Providers>
  );
}
