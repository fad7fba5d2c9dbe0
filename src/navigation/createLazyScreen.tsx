import { useNavigationState } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { createOfflineError } from '../api/ApiError';
import {
  createLazyComponent,
  type LazyFallbackProps,
} from '../components/createLazyComponent';
import QueryFallback from '../components/QueryFallback';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';

// Lets the first screen render before the others load.
const PRELOAD_DELAY_MS = 500;

const preloaders: (() => Promise<void>)[] = [];

function ScreenFallback({ hasFailed, onRetry }: LazyFallbackProps) {
  const isTab = useNavigationState(state => state.type === 'tab');
  return (
    <Screen header={<ScreenHeader title="Preboard" showBack={!isTab} />}>
      <QueryFallback
        query={{ error: hasFailed && createOfflineError(), refetch: onRetry }}
      />
    </Screen>
  );
}

export function createLazyScreen<Props extends object>(
  importScreen: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  const LazyScreen = createLazyComponent(importScreen, ScreenFallback);
  preloaders.push(LazyScreen.preload);
  return LazyScreen;
}

/** Loads every lazy screen after a short delay. Returns the function that cancels it. */
export function schedulePreload(): () => void {
  const timer = setTimeout(
    () => preloaders.forEach(preload => preload()),
    PRELOAD_DELAY_MS,
  );
  return () => clearTimeout(timer);
}
