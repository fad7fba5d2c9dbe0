import type { BundledAirportCode } from '../../core/plans/bundledPlans';
import type { MapFocus } from '../../core/plans/camera';
import type { MapScene } from '../../core/plans/mapScene';
import type { PlanPoint } from '../../core/plans/plan';

interface OverlayDownload {
  level: number;
  url: string;
}

export interface UploadedOverlays {
  kind: 'uploaded';
  airportId: string;
  version: number;
  downloads: OverlayDownload[];
}

/** Where each level's image comes from, for a map that draws images. */
export type OverlaySource =
  | { kind: 'bundled'; airportCode: BundledAirportCode }
  | UploadedOverlays;

/** The map fills its parent. */
export interface IndoorMapProps {
  /** The map's accessible name. */
  label: string;
  scene: MapScene;
  overlays: OverlaySource;
  /** The camera moves whenever this object's identity changes. */
  focus: MapFocus;
  userPoint?: PlanPoint | null;
  /** Gets several ids for pins that overlap. Without it the map is a still picture. */
  onPinsPress?(pinIds: string[]): void;
}

/** Stores what the map needs to draw this plan offline. */
export type PrepareIndoorMap = (overlays: OverlaySource) => Promise<void>;
