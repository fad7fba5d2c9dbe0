import { useSyncExternalStore } from 'react';
import { navigationRef } from './navigationRef';

function subscribeToNavigation(onChange: () => void) {
  return navigationRef.addListener('state', onChange);
}

function isDetailScreenOpen(): boolean {
  const rootState = navigationRef.isReady()
    ? navigationRef.getRootState()
    : undefined;
  return (
    rootState !== undefined &&
    rootState.routes[rootState.index]?.name !== 'Tabs'
  );
}

/** Whether a screen covers the tabs. It works outside NavigationContainer. */
export function useIsDetailScreenOpen(): boolean {
  return useSyncExternalStore(subscribeToNavigation, isDetailScreenOpen);
}
