import * as z from 'zod';
import { ALLERGENS, DIETARY_TAGS } from '../dietary';
import { restaurantSchema } from './restaurants';

export const modifierOptionSchema = z.object({
  id: z.string(),
  name: z.string(),
  priceCents: z.int(),
  soldOut: z.boolean(),
});
export type ModifierOption = z.infer<typeof modifierOptionSchema>;

export const modifierGroupSchema = z.object({
  id: z.string(),
  name: z.string(),
  required: z.boolean(),
  min: z.int(),
  max: z.int(),
  options: z.array(modifierOptionSchema),
});
export type ModifierGroup = z.infer<typeof modifierGroupSchema>;

export const menuItemSchema = z.object({
  id: z.string(),
  restaurantId: z.string(),
  category: z.string(),
  name: z.string(),
  description: z.string(),
  priceCents: z.int(),
  imageUrl: z.string().nullable(),
  soldOut: z.boolean(),
  modifierGroups: z.array(modifierGroupSchema),
  dietaryTags: z.array(z.enum(DIETARY_TAGS)),
  /** Null means not stated; an empty list means the restaurant states none. */
  allergens: z.array(z.enum(ALLERGENS)).nullable(),
});
export type MenuItem = z.infer<typeof menuItemSchema>;

/** `items` are in display order, grouped by category. */
export const menuSchema = z.object({
  restaurant: restaurantSchema,
  items: z.array(menuItemSchema),
});
export type Menu = z.infer<typeof menuSchema>;
