import { useState } from 'react';

export interface RefreshProps {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** `isRefreshing` is true only during a run of `refreshData` that `onRefresh` started. */
export function useRefresh(refreshData: () => Promise<unknown>): RefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refreshData();
    setIsRefreshing(false);
  }

  return { isRefreshing, onRefresh: () => void runRefresh() };
}
