import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { useDestination } from '@/hooks/use-stores';
import { routes } from '@/lib/routes';

/** Goes where a tapped notification leads. */
export function DestinationOpener() {
  const { destination } = useServices().stores;
  const pending = useDestination((state) => state.pending);

  useEffect(() => {
    if (!pending) return;
    destination.setState({ pending: null });
    router.navigate(routes[pending.screen](pending.id));
  }, [destination, pending]);

  return null;
}
