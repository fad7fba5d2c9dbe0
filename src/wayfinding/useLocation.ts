import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import type { Coordinates } from '../../core/plans/plan';
import { showFlash } from '../components/FlashMessageHost';
import { useServices } from '../context/ServicesContext';
import type { LocationService, PositionResult } from '../services/location';
import type { PermissionStatus } from '../services/permission';

interface LocationState {
  permission: PermissionStatus;
  position: Coordinates | null;
  isLocating: boolean;
}

// Not persisted: a position is never written anywhere.
const useLocationStore = create<LocationState>(() => ({
  permission: 'undetermined',
  position: null,
  isLocating: false,
}));

function applyResult(result: PositionResult): void {
  if (result.status === 'found') {
    useLocationStore.setState({
      permission: 'granted',
      position: result.position,
    });
  } else if (result.status === 'denied') {
    useLocationStore.setState({ permission: 'denied', position: null });
  }
}

async function refreshPermission(location: LocationService): Promise<void> {
  const permission = await location.getPermission();
  useLocationStore.setState(
    permission === 'denied' ? { permission, position: null } : { permission },
  );
}

/** Only `requestPosition` prompts. With `isWatching`, the position follows the user once permission is granted. */
export function useLocation({ isWatching = false } = {}) {
  const { location } = useServices();
  const state = useLocationStore();
  const isGranted = state.permission === 'granted';

  useEffect(() => {
    void refreshPermission(location);
    // The user may have changed the permission in Settings. Closing our own prompt also fires this.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active' && !useLocationStore.getState().isLocating) {
        void refreshPermission(location);
      }
    });
    return () => subscription.remove();
  }, [location]);

  useEffect(
    () =>
      isWatching && isGranted ? location.watchPosition(applyResult) : undefined,
    [location, isWatching, isGranted],
  );

  const requestPosition = useCallback(async () => {
    useLocationStore.setState({ isLocating: true });
    const result = await location.requestPosition();
    useLocationStore.setState({ isLocating: false });
    applyResult(result);
    if (result.status === 'found') {
      return result.position;
    }
    showFlash(
      result.status === 'denied'
        ? 'Location is off for Preboard. You can allow it in Settings.'
        : "We couldn't find your location. Try again in a moment.",
      'info',
    );
    return null;
  }, [location]);

  return { ...state, requestPosition };
}
