import * as z from 'zod';
import { ALLERGENS, DIETARY_TAGS } from '../dietary';
import { MAX_LINE_OPTIONS, MAX_PRICE_CENTS } from '../limits';
import { formatCents } from '../money';
import { createRequiredTextSchema, createTextSchema } from './common';
import {
  createIntegerSchema,
  hasAnyField,
  NO_CHANGES_MESSAGE,
} from './fieldRules';
import { imageUrlSchema } from './images';

export const MAX_MENU_ITEMS = 10_000;
export const MAX_MODIFIER_GROUPS = 20;
export const MAX_GROUP_OPTIONS = 50;
export const DEFAULT_CATEGORY = 'Menu';

const priceCentsSchema = z
  .int('A price is a whole number of cents.')
  .min(0, 'A price cannot be negative.')
  .max(
    MAX_PRICE_CENTS,
    `A price can be at most ${formatCents(MAX_PRICE_CENTS)}.`,
  );
export const modifierIdSchema = createRequiredTextSchema('An id', 64);
export const categoryNameSchema = createRequiredTextSchema('The category', 60);
const indexSchema = createIntegerSchema('The index', 0, MAX_MENU_ITEMS);

/** A new option or group has no `id`. Without `soldOut`, an option keeps its current state. */
const optionInputSchema = z.object({
  id: modifierIdSchema.optional(),
  name: createRequiredTextSchema('The option name', 80),
  priceCents: priceCentsSchema,
  soldOut: z.boolean().optional(),
});

const groupInputSchema = z
  .object({
    id: modifierIdSchema.optional(),
    name: createRequiredTextSchema('The group name', 80),
    required: z.boolean(),
    min: createIntegerSchema('The minimum', 0, MAX_GROUP_OPTIONS),
    max: createIntegerSchema('The maximum', 1, MAX_GROUP_OPTIONS),
    options: z
      .array(optionInputSchema)
      .min(1, 'A group needs at least one option.')
      .max(
        MAX_GROUP_OPTIONS,
        `A group can have at most ${MAX_GROUP_OPTIONS} options.`,
      ),
  })
  .refine(group => group.min <= group.max, {
    path: ['min'],
    error: 'The minimum cannot be above the maximum.',
  })
  .refine(group => group.min <= group.options.length, {
    path: ['min'],
    error: 'The minimum cannot be above the number of options.',
  });
export type ModifierGroupInput = z.infer<typeof groupInputSchema>;

function hasUniqueIds(groups: ModifierGroupInput[]): boolean {
  return [groups, groups.flatMap(group => group.options)].every(records => {
    const ids = records.flatMap(record => record.id ?? []);
    return new Set(ids).size === ids.length;
  });
}

function countRequiredChoices(groups: ModifierGroupInput[]): number {
  return groups
    .filter(group => group.required)
    .reduce((count, group) => count + Math.max(group.min, 1), 0);
}

export const itemFieldsSchema = z.object({
  name: createRequiredTextSchema('The name', 120),
  priceCents: priceCentsSchema,
  category: categoryNameSchema,
  description: createTextSchema('The description', 1000),
  imageUrl: imageUrlSchema.nullable(),
  soldOut: z.boolean(),
  modifierGroups: z
    .array(groupInputSchema)
    .max(
      MAX_MODIFIER_GROUPS,
      `An item can have at most ${MAX_MODIFIER_GROUPS} option groups.`,
    )
    .refine(hasUniqueIds, 'Each option and group needs an id of its own.')
    .refine(
      groups => countRequiredChoices(groups) <= MAX_LINE_OPTIONS,
      `An item can require at most ${MAX_LINE_OPTIONS} choices.`,
    ),
  dietaryTags: z.array(z.enum(DIETARY_TAGS)),
  allergens: z.array(z.enum(ALLERGENS)).nullable(),
});

export const newItemSchema = itemFieldsSchema
  .partial()
  .required({ name: true, priceCents: true });
export type NewItem = z.infer<typeof newItemSchema>;

export const itemChangesSchema = itemFieldsSchema
  .partial()
  .refine(hasAnyField, NO_CHANGES_MESSAGE);
export type ItemChanges = z.infer<typeof itemChangesSchema>;

/** `index` counts from 0 within the item's category. */
export const itemMoveSchema = z.object({ index: indexSchema });

/** A category exists while an item has its name. Renaming it to an existing name merges the two. */
export const categoryChangesSchema = z
  .object({ name: categoryNameSchema, index: indexSchema })
  .partial()
  .refine(hasAnyField, NO_CHANGES_MESSAGE);
export type CategoryChanges = z.infer<typeof categoryChangesSchema>;
