import createGraph, { type Graph } from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { listConsecutivePairs, measureDistance } from '../plans/geometry';
import type {
  PlanPoint,
  PlanPosition,
  WalkNetwork,
  WalkNode,
} from '../plans/plan';
import { findClosestEdge, type EdgeMatch } from '../plans/walkNetwork';

/** 1.2 m/s: an adult with a carry-on bag. */
const WALK_METERS_PER_MINUTE = 72;
const MINUTES_PER_LEVEL = 1;
/** A counter or gate farther than this from every walkway has no route. */
export const MAX_WALKWAY_DISTANCE_METERS = 60;
/** Makes the search prefer any detour to a security line. It is never part of a walk time. */
const CHECKPOINT_SEARCH_COST = 1_000;

interface RouteLeg {
  level: number;
  points: PlanPoint[];
}

export interface Route {
  /** One leg for each stretch on a level, in walking order. */
  legs: RouteLeg[];
  meters: number;
  /** Rounded up. It excludes any wait at security. */
  minutes: number;
  passesCheckpoint: boolean;
}

const graphCache = new WeakMap<WalkNetwork, Graph<WalkNode>>();

function getGraph(network: WalkNetwork): Graph<WalkNode> {
  const cachedGraph = graphCache.get(network);
  if (cachedGraph) {
    return cachedGraph;
  }
  const graph = createGraph<WalkNode>();
  network.nodes.forEach((node, index) => graph.addNode(index, node));
  network.edges.forEach(([from, to]) => graph.addLink(from, to));
  graphCache.set(network, graph);
  return graph;
}

function measureMinutes(from: PlanPosition, to: PlanPosition): number {
  return (
    measureDistance(from.point, to.point) / WALK_METERS_PER_MINUTE +
    Math.abs(from.level - to.level) * MINUTES_PER_LEVEL
  );
}

type Entrance = EdgeMatch & { level: number };

/** Searches between two points on edges, which are in the graph only for this call. */
function searchGraph(
  graph: Graph<WalkNode>,
  start: Entrance,
  end: Entrance,
): WalkNode[] {
  for (const [id, { level, point, edge }] of Object.entries({ start, end })) {
    graph.addNode(id, { level, point });
    edge.forEach(nodeIndex => graph.addLink(id, nodeIndex));
  }
  if (start.edge === end.edge) {
    graph.addLink('start', 'end');
  }
  const reversedPath = aStar(graph, {
    distance: (from, to) =>
      measureMinutes(from.data, to.data) +
      (to.data.isCheckpoint ? CHECKPOINT_SEARCH_COST : 0),
    heuristic: (from, to) => measureMinutes(from.data, to.data),
  }).find('start', 'end');
  graph.removeNode('start');
  graph.removeNode('end');
  return reversedPath.map(node => node.data).reverse();
}

function splitIntoLegs(path: PlanPosition[]): RouteLeg[] {
  const legs: RouteLeg[] = [];
  for (const { level, point } of path) {
    const lastLeg = legs[legs.length - 1];
    if (lastLeg?.level === level) {
      lastLeg.points.push(point);
    } else {
      legs.push({ level, points: [point] });
    }
  }
  // A level that an elevator only passes has a single point.
  return legs.filter(leg => leg.points.length > 1);
}

/** The quickest way along the plan's walkways, or null when they do not connect the two positions. */
export function findRoute(
  network: WalkNetwork,
  from: PlanPosition,
  to: PlanPosition,
): Route | null {
  const start = findClosestEdge(network, from, MAX_WALKWAY_DISTANCE_METERS);
  const end = findClosestEdge(network, to, MAX_WALKWAY_DISTANCE_METERS);
  if (!start || !end) {
    return null;
  }
  const nodes = searchGraph(
    getGraph(network),
    { ...start, level: from.level },
    { ...end, level: to.level },
  );
  if (nodes.length === 0) {
    return null;
  }
  const path = [from, ...nodes, to];
  let exactMeters = 0;
  let levelCount = 0;
  for (const [previous, next] of listConsecutivePairs(path)) {
    exactMeters += measureDistance(previous.point, next.point);
    levelCount += Math.abs(previous.level - next.level);
  }
  const meters = Math.round(exactMeters);
  return {
    legs: splitIntoLegs(path),
    meters,
    minutes:
      Math.max(1, Math.ceil(meters / WALK_METERS_PER_MINUTE)) +
      levelCount * MINUTES_PER_LEVEL,
    passesCheckpoint: nodes.some(node => node.isCheckpoint),
  };
}
