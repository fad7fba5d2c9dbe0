import {
  findClosestPointOnSegment,
  listConsecutivePairs,
  measureDistance,
  roundPoint,
} from './geometry';
import type { PlanPoint, PlanPosition, WalkNetwork } from './plan';

/** A walkway that ends this close to another one joins it. */
const JUNCTION_TOLERANCE_METERS = 2;
/** A link or checkpoint this close to a walkway lies on it. */
export const LANDMARK_TOLERANCE_METERS = 15;

export interface EdgeMatch {
  edge: [number, number];
  point: PlanPoint;
  distance: number;
}

/** The closest point of any walkway on the position's level, within `maxDistance` meters. */
export function findClosestEdge(
  { nodes, edges }: WalkNetwork,
  position: PlanPosition,
  maxDistance: number,
): EdgeMatch | null {
  let best: EdgeMatch | null = null;
  let bestDistance = maxDistance;
  for (const edge of edges) {
    const start = nodes[edge[0]]!;
    const end = nodes[edge[1]]!;
    if (start.level !== position.level || end.level !== position.level) {
      continue;
    }
    const point = findClosestPointOnSegment(
      position.point,
      start.point,
      end.point,
    );
    const distance = measureDistance(position.point, point);
    if (distance <= bestDistance) {
      best = { edge, point, distance };
      bestDistance = distance;
    }
  }
  return best;
}

interface NetworkParts {
  /** Each walkway's vertices, in order. */
  walkways: PlanPosition[][];
  /** Each link's position on every level that it serves, lowest first. */
  links: PlanPosition[][];
  checkpoints: PlanPosition[];
}

export function buildWalkNetwork({
  walkways,
  links,
  checkpoints,
}: NetworkParts): WalkNetwork {
  const nodes: WalkNetwork['nodes'] = [];
  const edges: WalkNetwork['edges'] = [];
  const nodeIndexes = new Map<string, number>();

  function findOrAddNode({ level, point }: PlanPosition): number {
    const key = `${level}:${point}`;
    const index = nodeIndexes.get(key) ?? nodes.push({ level, point }) - 1;
    nodeIndexes.set(key, index);
    return index;
  }

  function connectNodes(indexes: number[]): void {
    edges.push(
      ...listConsecutivePairs(indexes).filter(([from, to]) => from !== to),
    );
  }

  /** Splits the closest of `candidateEdges` at `position`, and returns the node there. */
  function insertJunction(
    position: PlanPosition,
    tolerance: number,
    candidateEdges = edges,
  ): number | null {
    const match = findClosestEdge(
      { nodes, edges: candidateEdges },
      position,
      tolerance,
    );
    if (!match) {
      return null;
    }
    const junction = findOrAddNode({
      level: position.level,
      point: roundPoint(match.point),
    });
    if (!match.edge.includes(junction)) {
      connectNodes([junction, match.edge[1]]);
      match.edge[1] = junction;
    }
    return junction;
  }

  for (const walkway of walkways) {
    connectNodes(walkway.map(findOrAddNode));
  }
  for (const deadEnd of listDeadEnds({ nodes, edges })) {
    const junction = insertJunction(
      nodes[deadEnd]!,
      JUNCTION_TOLERANCE_METERS,
      edges.filter(edge => !edge.includes(deadEnd)),
    );
    connectNodes([deadEnd, junction ?? deadEnd]);
  }
  for (const link of links) {
    connectNodes(
      link.flatMap(
        position => insertJunction(position, LANDMARK_TOLERANCE_METERS) ?? [],
      ),
    );
  }
  for (const checkpoint of checkpoints) {
    const junction = insertJunction(checkpoint, LANDMARK_TOLERANCE_METERS);
    if (junction !== null) {
      nodes[junction]!.isCheckpoint = true;
    }
  }
  return { nodes, edges };
}

function listDeadEnds({ nodes, edges }: WalkNetwork): number[] {
  const degrees = nodes.map(() => 0);
  for (const index of edges.flat()) {
    degrees[index]!++;
  }
  return degrees.flatMap((degree, index) => (degree === 1 ? [index] : []));
}
