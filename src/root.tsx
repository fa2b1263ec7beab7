import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import type { ComponentProps } from 'react';

import { ServicesContext } from '@/hooks/use-services';
import { useWhen } from '@/hooks/use-when';
import type { Services } from '@/services';
import { fonts } from '@/theme/fonts';

interface Props {
  services: Services;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

export function Root({ services, routes }: Props) {
  // A font that fails to load must not keep an alarm off the screen.
  const [hasFonts, fontError] = useFonts(fonts);
  const isReady = hasFonts || fontError !== null;
  useWhen(isReady, hideSplash);

  return (
    <ServicesContext value={services}>{isReady && <ExpoRoot context={routes} />}</ServicesContext>
  );
}
