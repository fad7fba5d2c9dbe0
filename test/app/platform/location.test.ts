import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid } from 'react-native';
import { locationService } from '../../../platform/phone/location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

function setSystemPermission(isGranted) {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
  Geolocation.getCurrentPosition
    .mockReset()
    .mockImplementation((onSuccess, onError) =>
      isGranted
        ? onSuccess({ coords: { latitude: 40.64, longitude: -73.78 } })
        : onError({ code: 1 }),
    );
}

beforeEach(async () => {
  await AsyncStorage.clear();
  setSystemPermission(false);
});

test('reading the permission on a fresh install does not prompt', async () => {
  expect(await locationService.getPermission()).toBe('undetermined');
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

test('a granted request returns the position', async () => {
  setSystemPermission(true);
  expect(await locationService.requestPosition()).toEqual({
    status: 'found',
    position: { lat: 40.64, lng: -73.78 },
  });
});

test('a denial is remembered', async () => {
  await locationService.requestPosition();
  expect(await locationService.getPermission()).toBe('denied');
});

test('allowing location in Settings ends a denial', async () => {
  await locationService.requestPosition();
  setSystemPermission(true);
  expect(await locationService.getPermission()).toBe('granted');
});
