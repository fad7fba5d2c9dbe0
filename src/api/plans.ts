import type { AxiosInstance } from 'axios';
import type { UploadedPlan } from '../../core/api/plans';
import { getBody } from './httpClient';

export function createPlansApi(client: AxiosInstance) {
  return {
    getPlan: (airportId: string) =>
      client.get<UploadedPlan>(`/airports/${airportId}/plan`).then(getBody),
    buildOverlayUrl: (airportId: string, version: number, level: number) =>
      client.getUri({
        url: `/airports/${airportId}/plan/${version}/levels/${level}/overlay.png`,
      }),
  };
}
