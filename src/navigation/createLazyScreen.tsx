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

type PreloadTask = () => Promise<void>;

const preloaders: PreloadTask[] = [];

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
) {
  const LazyScreen = createLazyComponent(importScreen, ScreenFallback);
  preloaders.push(LazyScreen.preload);
  return LazyScreen;
}

/**
 * After a short delay, runs `priorityTasks` and then loads every lazy screen.
 * Returns the function that cancels the remaining tasks.
 */
export function schedulePreload(priorityTasks: PreloadTask[] = []): () => void {
  let tasks = [...priorityTasks, ...preloaders];
  let timer = setTimeout(runNextTask, PRELOAD_DELAY_MS);

  // One task per timer, so that a tap never waits for more than one screen.
  async function runNextTask() {
    await tasks.shift()?.();
    if (tasks.length > 0) {
      timer = setTimeout(runNextTask, 0);
    }
  }

  return () => {
    tasks = [];
    clearTimeout(timer);
  };
}
