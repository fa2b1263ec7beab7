import { useState } from 'react';

/** The props that give a list pull to refresh. */
export function useRefresh(refresh: () => Promise<void>) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
