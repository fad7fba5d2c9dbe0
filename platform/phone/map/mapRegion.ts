import type { LatLng, Region } from 'react-native-maps';
import { createCenteredBox, getBoxCenter } from '../../../core/plans/geometry';
import type { Box, GeoBounds, PlanPoint } from '../../../core/plans/plan';
import {
  getMetersPerDegreeLongitude,
  METERS_PER_DEGREE_LATITUDE,
  projectCoordinates,
  unprojectPoint,
} from '../../../core/plans/projection';

export function convertToLatLng(bounds: GeoBounds, point: PlanPoint): LatLng {
  const { lat, lng } = unprojectPoint(bounds, point);
  return { latitude: lat, longitude: lng };
}

export function convertToRegion(bounds: GeoBounds, viewport: Box): Region {
  return {
    ...convertToLatLng(bounds, getBoxCenter(viewport)),
    latitudeDelta: viewport.height / METERS_PER_DEGREE_LATITUDE,
    longitudeDelta: viewport.width / getMetersPerDegreeLongitude(bounds),
  };
}

export function convertToViewport(bounds: GeoBounds, region: Region): Box {
  return createCenteredBox(
    projectCoordinates(bounds, { lat: region.latitude, lng: region.longitude }),
    region.longitudeDelta * getMetersPerDegreeLongitude(bounds),
    region.latitudeDelta * METERS_PER_DEGREE_LATITUDE,
  );
}
