import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type {
  LocationService,
  PositionResult,
} from '../../src/services/location';
import type { PermissionStatus } from '../../src/services/permission';
import { createPositionSource } from '../shared/geolocation';

// The library cannot read the permission without prompting, so the last answer is kept.
const LAST_ANSWER_KEY = 'preboard.locationPermission.v1';

Geolocation.setRNConfiguration({
  skipPermissionRequests: false,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
});

const positionSource = createPositionSource(Geolocation);

function getAnswer(result: PositionResult): PermissionStatus {
  return result.status === 'found' ? 'granted' : 'denied';
}

async function requestPosition(): Promise<PositionResult> {
  const result = await positionSource.requestPosition();
  if (result.status !== 'unavailable') {
    // With full storage the user is only asked again.
    await AsyncStorage.setItem(LAST_ANSWER_KEY, getAnswer(result)).catch(
      () => {},
    );
  }
  return result;
}

async function getPermission(): Promise<PermissionStatus> {
  const lastAnswer = await AsyncStorage.getItem(LAST_ANSWER_KEY);
  if (Platform.OS === 'android') {
    const { ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
    if (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) {
      return 'granted';
    }
    return lastAnswer === 'denied' ? 'denied' : 'undetermined';
  }
  if (lastAnswer === 'denied') {
    // iOS does not prompt after a denial, so this only detects a change in Settings.
    return getAnswer(await requestPosition());
  }
  return lastAnswer === 'granted' ? 'granted' : 'undetermined';
}

export const locationService: LocationService = {
  ...positionSource,
  requestPosition,
  getPermission,
};
