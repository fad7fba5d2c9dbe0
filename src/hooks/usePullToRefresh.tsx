import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { colors } from '../theme';

/** Returns the `refreshControl` for a list. Background refetches do not show its spinner. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const { haptics } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    haptics.playEffect('selection');
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
    />
  );
}
