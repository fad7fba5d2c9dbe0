import type { LocationService } from '../../src/services/location';
import { createPositionSource } from '../shared/geolocation';

export const locationService: LocationService = {
  ...createPositionSource(navigator.geolocation),
  async getPermission() {
    // Safari has no Permissions API before version 16.
    const status = await navigator.permissions?.query({ name: 'geolocation' });
    return !status || status.state === 'prompt' ? 'undetermined' : status.state;
  },
};
