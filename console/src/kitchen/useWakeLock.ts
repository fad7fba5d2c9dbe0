import { useEffect } from 'react';

/** Resolves to undefined when the browser lacks the API or refuses, as in a hidden tab or on a low battery. */
async function requestWakeLock(): Promise<WakeLockSentinel | undefined> {
  return navigator.wakeLock?.request('screen').catch(() => undefined);
}

/** Keeps the screen on, since a sleeping tablet receives no orders. */
export function useWakeLock(): void {
  useEffect(() => {
    let lockRequest = requestWakeLock();

    // The browser releases the lock whenever the tab is hidden.
    function renewLock() {
      lockRequest = requestWakeLock();
    }

    document.addEventListener('visibilitychange', renewLock);
    return () => {
      document.removeEventListener('visibilitychange', renewLock);
      void lockRequest.then(lock => lock?.release());
    };
  }, []);
}
