import { useEffect, useState, type ComponentType } from 'react';
import { useServices } from '../context/ServicesContext';

export interface LazyFallbackProps {
  hasFailed: boolean;
  onRetry(): void;
}

/**
 * Returns a component whose module loads on demand, or earlier through `preload`.
 * Unlike React.lazy, it renders synchronously once preloaded, and can retry a failed load.
 */
export function createLazyComponent<Props extends object>(
  importModule: () => Promise<{ default: ComponentType<Props> }>,
  Fallback: ComponentType<NoInfer<Props> & LazyFallbackProps>,
) {
  let Component: ComponentType<Props> | undefined;

  async function loadComponent() {
    Component ??= (await importModule()).default;
  }

  function LazyComponent(props: Props) {
    const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
      Component ? 'loaded' : 'loading',
    );
    const { crashReporter } = useServices();

    useEffect(() => {
      if (status === 'loading') {
        loadComponent().then(
          () => setStatus('loaded'),
          error => {
            crashReporter.reportError(error);
            setStatus('failed');
          },
        );
      }
    }, [status, crashReporter]);

    return Component ? (
      <Component {...props} />
    ) : (
      <Fallback
        {...props}
        hasFailed={status === 'failed'}
        onRetry={() => setStatus('loading')}
      />
    );
  }

  LazyComponent.load = loadComponent;
  // A failed preload is repeated, and reported, on first render.
  LazyComponent.preload = () => loadComponent().catch(() => {});
  return LazyComponent;
}
