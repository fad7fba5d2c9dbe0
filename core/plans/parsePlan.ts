import { distance } from '@turf/distance';
import * as z from 'zod';
import { calculateBounds, compilePlan } from './compilePlan';
import type { Coordinates, Plan } from './plan';
import {
  MAX_PLAN_BYTES,
  MAX_PLAN_DISTANCE_KILOMETERS,
  MAX_PLAN_FEATURES,
  MAX_PLAN_GATES,
  MAX_PLAN_LEVELS,
  MAX_PLAN_POSITIONS,
  MAX_PLAN_SPAN_METERS,
  MAX_WALKWAY_POSITIONS,
  PLAN_TOO_LARGE_MESSAGE,
} from './planLimits';
import {
  FEATURE_KINDS,
  listLevels,
  listPositions,
  selectFeatures,
  sourceCollectionSchema,
  sourceFeatureSchema,
  type SourceFeature,
} from './planSource';
import { projectBounds } from './projection';

const MAX_REPORTED_PROBLEMS = 10;
const MAX_QUOTED_LENGTH = 40;
/** What a UTF-8 decoder writes in place of an invalid byte. */
const REPLACEMENT_CHARACTER = '\uFFFD';

export type PlanParseResult =
  | { ok: true; plan: Plan; warnings: string[] }
  | { ok: false; problems: string[] };

const featureEnvelopeSchema = z.object({
  id: z.unknown().optional(),
  geometry: z.unknown().optional(),
  properties: z.looseObject({
    kind: z
      .string()
      .transform(kind => kind.toLowerCase().replace(/[\s_-]/g, '')),
  }),
});

function quoteValue(value: string): string {
  return `"${value.slice(0, MAX_QUOTED_LENGTH)}"`;
}

function parseFeatures(rawFeatures: unknown[]) {
  const features: SourceFeature[] = [];
  const problems: string[] = [];
  const unknownKinds = new Set<string>();
  for (const [index, rawFeature] of rawFeatures.entries()) {
    if (problems.length === MAX_REPORTED_PROBLEMS) {
      break;
    }
    const envelope = featureEnvelopeSchema.safeParse(rawFeature).data;
    if (!envelope) {
      problems.push(`Feature ${index + 1} has no "kind" property.`);
      continue;
    }
    const { id, geometry, properties } = envelope;
    if (!FEATURE_KINDS.includes(properties.kind)) {
      unknownKinds.add(properties.kind);
      continue;
    }
    const result = sourceFeatureSchema.safeParse({
      id,
      ...properties,
      geometry,
    });
    if (result.success) {
      features.push(result.data);
    } else {
      const { kind, name } = properties;
      const label =
        typeof name === 'string' ? `${kind} ${quoteValue(name)}` : kind;
      problems.push(
        `Feature ${index + 1} (${label}): ${result.error.issues[0]?.message}`,
      );
    }
  }
  const warnings = [...unknownKinds]
    .slice(0, MAX_REPORTED_PROBLEMS)
    .map(
      kind => `Features of the unknown kind ${quoteValue(kind)} are left out.`,
    );
  return { features, problems, warnings };
}

function findExceededLimit(
  noun: string,
  count: number,
  limit: number,
): string | undefined {
  return count > limit
    ? `The plan has ${count} ${noun}; the limit is ${limit}.`
    : undefined;
}

function findSizeProblem(features: SourceFeature[]): string | undefined {
  const levelCount = listLevels(features).length;
  if (levelCount === 0) {
    return `The plan has no halls or gates. Give each feature one of these kinds: ${FEATURE_KINDS.join(
      ', ',
    )}.`;
  }
  const { width, height } = projectBounds(calculateBounds(features));
  const spanMeters = Math.round(Math.max(width, height));
  if (spanMeters > MAX_PLAN_SPAN_METERS) {
    return `The plan is ${spanMeters} m across; the limit is ${MAX_PLAN_SPAN_METERS} m. Look for a feature far from the others.`;
  }
  const walkways = selectFeatures(features, ['walkway']);
  const gates = selectFeatures(features, ['gate']);
  return (
    findExceededLimit('levels', levelCount, MAX_PLAN_LEVELS) ??
    findExceededLimit('gates', gates.length, MAX_PLAN_GATES) ??
    findExceededLimit(
      'positions',
      features.flatMap(listPositions).length,
      MAX_PLAN_POSITIONS,
    ) ??
    findExceededLimit(
      'walkway positions',
      walkways.flatMap(listPositions).length,
      MAX_WALKWAY_POSITIONS,
    )
  );
}

function rejectPlan(...problems: string[]): PlanParseResult {
  return { ok: false, problems };
}

/** Turns the text of a GeoJSON file into a Plan. docs/maps.md describes the format. */
export function parsePlan(text: string): PlanParseResult {
  if (text.length > MAX_PLAN_BYTES) {
    return rejectPlan(PLAN_TOO_LARGE_MESSAGE);
  }
  if (text.includes(REPLACEMENT_CHARACTER)) {
    return rejectPlan(
      'The file is not UTF-8 text. Export the plan as GeoJSON in UTF-8.',
    );
  }
  let json: unknown;
  try {
    // trim() also removes a byte-order mark.
    json = JSON.parse(text.trim());
  } catch {
    return rejectPlan(
      'The file is not valid JSON. Export the plan as GeoJSON.',
    );
  }
  const collection = sourceCollectionSchema.safeParse(json);
  if (!collection.success) {
    return rejectPlan(collection.error.issues[0]!.message);
  }
  const countProblem = findExceededLimit(
    'features',
    collection.data.features.length,
    MAX_PLAN_FEATURES,
  );
  if (countProblem) {
    return rejectPlan(countProblem);
  }
  const { features, problems, warnings } = parseFeatures(
    collection.data.features,
  );
  if (problems.length > 0) {
    return rejectPlan(...problems);
  }
  const sizeProblem = findSizeProblem(features);
  if (sizeProblem) {
    return rejectPlan(sizeProblem);
  }
  return {
    ok: true,
    plan: compilePlan({ ...collection.data, features }),
    warnings,
  };
}

/** parsePlan for an upload, which must also lie at `airport`. */
export function parseAirportPlan(
  text: string,
  airport: Coordinates & { code: string },
): PlanParseResult {
  const result = parsePlan(text);
  if (!result.ok) {
    return result;
  }
  const { north, east, south, west } = result.plan.bounds;
  const kilometers = Math.round(
    distance(
      [(east + west) / 2, (north + south) / 2],
      [airport.lng, airport.lat],
    ),
  );
  return kilometers > MAX_PLAN_DISTANCE_KILOMETERS
    ? rejectPlan(
        `The plan lies ${kilometers} km from ${airport.code}. Check that it is the right file, with coordinates in longitude, latitude order.`,
      )
    : result;
}
