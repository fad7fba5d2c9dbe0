import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import {
  listPositions,
  selectFeatures,
  type SourceFeature,
} from './planSource';

/** Also ends a cycle of `parent` references. */
const MAX_PARENT_DEPTH = 8;

/** A feature's terminal comes from its `terminal` property, else its `parent` chain, else the footprint that contains it. */
export function createTerminalFinder(
  features: SourceFeature[],
): (feature: SourceFeature) => string | null {
  const terminals = selectFeatures(features, ['terminal']);
  const featuresById = new Map(features.map(feature => [feature.id, feature]));

  function findDeclaredName(feature: SourceFeature, depth = 0): string | null {
    if (feature.kind === 'terminal') {
      return feature.name;
    }
    if (feature.terminal) {
      return feature.terminal;
    }
    const parent = feature.parent && featuresById.get(feature.parent);
    return parent && depth < MAX_PARENT_DEPTH
      ? findDeclaredName(parent, depth + 1)
      : null;
  }

  function findContainingName(feature: SourceFeature): string | null {
    const position = listPositions(feature)[0]!;
    const terminal = terminals.find(({ geometry }) =>
      booleanPointInPolygon(position, {
        type: 'MultiPolygon',
        coordinates: geometry,
      }),
    );
    return terminal?.name ?? null;
  }

  return feature => findDeclaredName(feature) ?? findContainingName(feature);
}
