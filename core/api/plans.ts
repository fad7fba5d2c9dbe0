import * as z from 'zod';
import { LINK_KINDS, type Plan } from '../plans/plan';
import { pickupZoneSchema } from './restaurants';

const pointSchema = z.tuple([z.number(), z.number()]);
const optionalNameSchema = z.string().nullable();
const positionSchema = z.object({ level: z.int(), point: pointSchema });
const areaSchema = z.object({
  rings: z.array(z.array(pointSchema)),
  labelPoint: pointSchema,
});

const planSchema = z.object({
  formatVersion: z.literal(1),
  isSchematic: z.boolean(),
  notice: z.string().nullable(),
  bounds: z.object({
    north: z.number(),
    east: z.number(),
    south: z.number(),
    west: z.number(),
  }),
  levels: z.array(z.object({ level: z.int(), name: optionalNameSchema })),
  defaultLevel: z.int(),
  terminals: z.array(areaSchema.extend({ name: z.string() })),
  halls: z.array(
    areaSchema.extend({
      name: optionalNameSchema,
      level: z.int(),
      terminal: optionalNameSchema,
      zone: pickupZoneSchema,
    }),
  ),
  gates: z.array(
    positionSchema.extend({
      name: z.string(),
      terminal: optionalNameSchema,
      direction: pointSchema.nullable(),
    }),
  ),
  landmarks: z.array(
    positionSchema.extend({
      kind: z.enum(['checkpoint', 'station', ...LINK_KINDS]),
      name: optionalNameSchema,
    }),
  ),
  lines: z.array(
    z.object({ kind: z.enum(['road', 'train']), points: z.array(pointSchema) }),
  ),
  network: z.object({
    nodes: z.array(
      positionSchema.extend({ isCheckpoint: z.boolean().optional() }),
    ),
    edges: z.array(z.tuple([z.int(), z.int()])),
  }),
}) satisfies z.ZodType<Plan>;

export const planVersionSchema = z.object({ version: z.int() });

export const uploadedPlanSchema = planVersionSchema.extend({
  plan: planSchema,
});
export type UploadedPlan = z.infer<typeof uploadedPlanSchema>;

export const PLAN_CONTENT_TYPE = 'application/geo+json';
