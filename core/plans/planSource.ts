import * as z from 'zod';
import { createTextSchema } from '../api/common';
import { LINK_KINDS } from './plan';

const LEVEL_MESSAGE = '"level" must be a whole number from -9 to 20.';
const POSITION_MESSAGE =
  'Coordinates must be [longitude, latitude] in degrees (WGS 84).';

// GIS tools export a text column as "2", and a column of gate numbers as 12.
const levelSchema = z.preprocess(
  value => (typeof value === 'string' && value.trim() ? Number(value) : value),
  z.int(LEVEL_MESSAGE).min(-9, LEVEL_MESSAGE).max(20, LEVEL_MESSAGE),
);
const nameSchema = z
  .union([z.string(), z.number()], '"name" is required.')
  .transform(name => String(name).replace(/\s+/g, ' '))
  .pipe(createTextSchema('A name', 80));
const requiredNameSchema = nameSchema.refine(Boolean, '"name" is required.');
const referenceSchema = z
  .union([z.string(), z.number()], '"id" and "parent" must be text or numbers.')
  .transform(String);

const positionSchema = z.tuple(
  [
    z.number(POSITION_MESSAGE).min(-180).max(180),
    z.number(POSITION_MESSAGE).min(-85).max(85),
  ],
  z.number(POSITION_MESSAGE),
  POSITION_MESSAGE,
);
export type GeoPosition = z.infer<typeof positionSchema>;

function createListSchema<Item extends z.ZodType>(
  item: Item,
  minimumLength: number,
  message: string,
) {
  return z.array(item, POSITION_MESSAGE).min(minimumLength, message);
}

const lineSchema = createListSchema(
  positionSchema,
  2,
  'A line needs at least 2 positions.',
);
const polygonSchema = createListSchema(
  createListSchema(
    positionSchema,
    4,
    'A polygon ring needs at least 4 positions.',
  ).refine(
    ring => String(ring[0]) === String(ring[ring.length - 1]),
    'A polygon ring must end at its first position.',
  ),
  1,
  'The polygon is empty.',
);

/** Reads a single or multi-part geometry as a list of parts. */
function createPartsSchema<Part>(
  type: 'LineString' | 'Polygon',
  partSchema: z.ZodType<Part>,
) {
  return z
    .discriminatedUnion(
      'type',
      [
        z.object({
          type: z.literal(type),
          coordinates: partSchema.transform(part => [part]),
        }),
        z.object({
          type: z.literal(`Multi${type}`),
          coordinates: createListSchema(
            partSchema,
            1,
            'The geometry is empty.',
          ),
        }),
      ],
      `The geometry must be a ${type} or Multi${type}.`,
    )
    .transform(geometry => geometry.coordinates);
}

const pointGeometrySchema = z
  .discriminatedUnion(
    'type',
    [z.object({ type: z.literal('Point'), coordinates: positionSchema })],
    'The geometry must be a Point.',
  )
  .transform(geometry => geometry.coordinates);
const lineGeometrySchema = createPartsSchema('LineString', lineSchema);
const areaGeometrySchema = createPartsSchema('Polygon', polygonSchema);

const baseSchema = z.object({
  id: referenceSchema.nullish(),
  parent: referenceSchema.nullish(),
  name: nameSchema.nullish(),
  terminal: nameSchema.nullish(),
});

/** A feature's properties together with its geometry. */
export const sourceFeatureSchema = z.discriminatedUnion('kind', [
  baseSchema.extend({
    kind: z.enum(['terminal']),
    name: requiredNameSchema,
    geometry: areaGeometrySchema,
  }),
  baseSchema.extend({
    kind: z.enum(['hall', 'commonarea', 'boardingarea']),
    level: levelSchema,
    zone: z
      .enum(
        ['before_security', 'after_security'],
        '"zone" must be before_security or after_security.',
      )
      .nullish(),
    geometry: areaGeometrySchema,
  }),
  baseSchema.extend({
    kind: z.enum(['gate']),
    name: requiredNameSchema,
    level: levelSchema,
    geometry: pointGeometrySchema,
  }),
  baseSchema.extend({
    kind: z.enum(['checkpoint', 'station']),
    level: levelSchema,
    geometry: pointGeometrySchema,
  }),
  baseSchema.extend({
    kind: z.enum(['walkway']),
    level: levelSchema,
    geometry: lineGeometrySchema,
  }),
  baseSchema.extend({
    kind: z.enum(LINK_KINDS),
    levels: z
      .array(levelSchema, '"levels" must be a list, such as [1, 2].')
      .transform(levels => [...new Set(levels)].sort((a, b) => a - b))
      .refine(levels => levels.length > 1, '"levels" needs at least 2 levels.'),
    geometry: pointGeometrySchema,
  }),
  baseSchema.extend({
    kind: z.enum(['road', 'train']),
    geometry: lineGeometrySchema,
  }),
]);
export type SourceFeature = z.infer<typeof sourceFeatureSchema>;
type FeatureKind = SourceFeature['kind'];
export type FeatureOfKind<Kind extends FeatureKind> = SourceFeature & {
  kind: Kind;
};

export const FEATURE_KINDS: string[] = sourceFeatureSchema.options.flatMap(
  option => option.shape.kind.options,
);

export const sourceCollectionSchema = z.object(
  {
    type: z.literal(
      'FeatureCollection',
      'The file must be a GeoJSON FeatureCollection.',
    ),
    features: z.array(z.unknown(), 'The file has no "features" list.'),
    schematic: z.boolean('"schematic" must be true or false.').default(false),
    notice: createTextSchema('"notice"', 1000).nullish(),
    levelNames: z
      .record(
        z.string(),
        createTextSchema('A level name', 30),
        '"levelNames" must map levels to names, such as {"1": "Arrivals"}.',
      )
      .default({}),
  },
  'The file must be a GeoJSON FeatureCollection.',
);

export type PlanSource = Omit<
  z.infer<typeof sourceCollectionSchema>,
  'features'
> & { features: SourceFeature[] };

export function selectFeatures<Kind extends FeatureKind>(
  features: SourceFeature[],
  kinds: readonly Kind[],
): FeatureOfKind<Kind>[] {
  return features.filter((feature): feature is FeatureOfKind<Kind> =>
    kinds.some(kind => kind === feature.kind),
  );
}

export function listPositions(feature: SourceFeature): GeoPosition[] {
  switch (feature.kind) {
    case 'terminal':
    case 'hall':
    case 'commonarea':
    case 'boardingarea':
      return feature.geometry.flat(2);
    case 'walkway':
    case 'road':
    case 'train':
      return feature.geometry.flat();
    default:
      return [feature.geometry];
  }
}

/** Lowest first. A terminal's own `level` is not read, as a footprint belongs to every level. */
export function listLevels(features: SourceFeature[]): number[] {
  const levels = features.flatMap(feature =>
    'level' in feature ? [feature.level] : [],
  );
  return [...new Set(levels)].sort((a, b) => a - b);
}
