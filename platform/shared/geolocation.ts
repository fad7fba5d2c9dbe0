import type {
  LocationService,
  PositionResult,
} from '../../src/services/location';

const PERMISSION_DENIED_CODE = 1;
// Indoors, Wi-Fi positioning answers long before GPS does.
const REQUEST_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 15_000,
  maximumAge: 60_000,
};
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  maximumAge: 10_000,
  distanceFilter: 5,
};

type PositionRequest<Return> = (
  onSuccess: (position: {
    coords: { latitude: number; longitude: number };
  }) => void,
  onError: (error: { code: number }) => void,
  options: { enableHighAccuracy: boolean },
) => Return;

/** The W3C Geolocation API, which @react-native-community/geolocation also implements. */
interface GeolocationApi {
  getCurrentPosition: PositionRequest<unknown>;
  watchPosition: PositionRequest<number>;
  clearWatch(watchId: number): void;
}

export function createPositionSource(
  geolocation: GeolocationApi,
): Omit<LocationService, 'getPermission'> {
  function createCallbacks(listener: (result: PositionResult) => void) {
    const onSuccess: Parameters<PositionRequest<void>>[0] = ({ coords }) =>
      listener({
        status: 'found',
        position: { lat: coords.latitude, lng: coords.longitude },
      });
    const onError = ({ code }: { code: number }) =>
      listener({
        status: code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable',
      });
    return [onSuccess, onError] as const;
  }

  return {
    requestPosition: () =>
      new Promise(resolve => {
        geolocation.getCurrentPosition(
          ...createCallbacks(resolve),
          REQUEST_OPTIONS,
        );
      }),
    watchPosition(listener) {
      const watchId = geolocation.watchPosition(
        ...createCallbacks(listener),
        WATCH_OPTIONS,
      );
      return () => geolocation.clearWatch(watchId);
    },
  };
}
