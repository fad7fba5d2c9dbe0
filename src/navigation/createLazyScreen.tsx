import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState, type ComponentType } from 'react';
import { createOfflineError } from '../api/ApiError';
import QueryFallback from '../components/QueryFallback';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';

// Leaves the first render after launch uncontended.
const PRELOAD_DELAY_MS = 500;

const screenLoaders: (() => Promise<void>)[] = [];

/**
 * Returns a screen whose module loads on demand. Unlike React.lazy, it renders
 * synchronously once preloaded, and offers a retry when the download fails.
 */
export function createLazyScreen<Props extends object>(
  importScreen: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  let LoadedScreen: ComponentType<Props> | undefined;

  async function loadScreen() {
    LoadedScreen ??= (await importScreen()).default;
  }
  screenLoaders.push(loadScreen);

  return function LazyScreen(props: Props) {
    const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
      LoadedScreen ? 'loaded' : 'loading',
    );
    const isTab = useNavigationState(state => state.type === 'tab');

    useEffect(() => {
      if (status === 'loading') {
        loadScreen().then(
          () => setStatus('loaded'),
          () => setStatus('failed'),
        );
      }
    }, [status]);

    if (LoadedScreen) {
      return <LoadedScreen {...props} />;
    }
    return (
      <Screen header={<ScreenHeader title="Preboard" showBack={!isTab} />}>
        <QueryFallback
          query={{
            error: status === 'failed' ? createOfflineError() : null,
            refetch: () => setStatus('loading'),
          }}
        />
      </Screen>
    );
  };
}

/** Loads every lazy screen after a short delay. Returns the function that cancels it. */
export function schedulePreload(): () => void {
  const timer = setTimeout(() => {
    // A screen that fails here is loaded again when it opens.
    void Promise.allSettled(screenLoaders.map(loadScreen => loadScreen()));
  }, PRELOAD_DELAY_MS);
  return () => clearTimeout(timer);
}
