import type { Coordinates } from '../../core/plans/plan';
import type { PermissionStatus } from './permission';

export type PositionResult =
  | { status: 'found'; position: Coordinates }
  | { status: 'denied' }
  | { status: 'unavailable' };

/** Positions stay in memory on the device: they are never stored, logged or sent. */
export interface LocationService {
  /** Never prompts. */
  getPermission(): Promise<PermissionStatus>;
  /** Prompts for permission when it is undetermined. */
  requestPosition(): Promise<PositionResult>;
  /** Call only once permission is granted. Returns the unsubscribe function. */
  watchPosition(listener: (result: PositionResult) => void): () => void;
}
