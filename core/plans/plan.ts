import type { PickupZone } from '../api/restaurants';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface GeoBounds {
  north: number;
  east: number;
  south: number;
  west: number;
}

/** Meters east and south of the northwest corner of the plan's bounds. */
export type PlanPoint = [x: number, y: number];

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface PlanPosition {
  level: number;
  point: PlanPoint;
}

interface PlanLevel {
  level: number;
  /** Such as "Arrivals". */
  name: string | null;
}

/** A building's footprint, drawn on every level. */
interface PlanTerminal {
  name: string;
  rings: PlanPoint[][];
  labelPoint: PlanPoint;
}

export interface PlanHall {
  name: string | null;
  level: number;
  terminal: string | null;
  zone: PickupZone;
  rings: PlanPoint[][];
  labelPoint: PlanPoint;
}

export interface PlanGate extends PlanPosition {
  name: string;
  terminal: string | null;
  /** Unit vector from the gate toward the aircraft; null when the gate is not at a hall's wall. */
  direction: PlanPoint | null;
}

export const LINK_KINDS = ['escalator', 'elevator', 'stairs'] as const;
type LinkKind = (typeof LINK_KINDS)[number];

export interface PlanLandmark extends PlanPosition {
  kind: 'checkpoint' | 'station' | LinkKind;
  name: string | null;
}

/** A road or train line, drawn on every level for orientation. */
export interface PlanLine {
  kind: 'road' | 'train';
  points: PlanPoint[];
}

export interface WalkNode extends PlanPosition {
  isCheckpoint?: boolean;
}

export interface WalkNetwork {
  nodes: WalkNode[];
  /** Pairs of indexes into `nodes`. An edge between two levels is a link. */
  edges: [number, number][];
}

/** An airport's GeoJSON after parsePlan has checked and projected it. */
export interface Plan {
  formatVersion: 1;
  isSchematic: boolean;
  /** The source's credit or license text. */
  notice: string | null;
  /** The extent of every level's overlay image. */
  bounds: GeoBounds;
  /** Lowest first. */
  levels: PlanLevel[];
  /** The level with the most gates. */
  defaultLevel: number;
  terminals: PlanTerminal[];
  halls: PlanHall[];
  gates: PlanGate[];
  landmarks: PlanLandmark[];
  lines: PlanLine[];
  network: WalkNetwork;
}
