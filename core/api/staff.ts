import * as z from 'zod';
import { MAX_SEARCH_QUERY_LENGTH } from '../limits';
import { emailSchema } from './auth';
import { createTextSchema, idSchema } from './common';

export const staffRoleSchema = z.enum(['operator', 'manager', 'crew']);
export type StaffRole = z.infer<typeof staffRoleSchema>;

/** An operator acts for every restaurant, with or without a membership. */
export const staffAccessSchema = z.object({
  isOperator: z.boolean(),
  memberships: z.array(
    z.object({ restaurantId: z.string(), role: staffRoleSchema }),
  ),
});
export type StaffAccess = z.infer<typeof staffAccessSchema>;

export const searchTextSchema = createTextSchema(
  'The search',
  MAX_SEARCH_QUERY_LENGTH,
).default('');

export const restaurantSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  cuisine: z.string(),
  airportCode: z.string(),
  terminal: z.string(),
});
export type RestaurantSummary = z.infer<typeof restaurantSummarySchema>;

export const restaurantSearchQuerySchema = z.object({
  query: searchTextSchema,
  airportId: idSchema.optional(),
  cursor: idSchema.optional(),
});
export type RestaurantSearchQuery = z.infer<typeof restaurantSearchQuerySchema>;

const restaurantListingSchema = restaurantSummarySchema.extend({
  acceptingOrders: z.boolean(),
  listed: z.boolean(),
  hasHours: z.boolean(),
  hasMenu: z.boolean(),
});
export type RestaurantListing = z.infer<typeof restaurantListingSchema>;

export const restaurantPageSchema = z.object({
  restaurants: z.array(restaurantListingSchema),
  nextCursor: z.string().nullable(),
});
export type RestaurantPage = z.infer<typeof restaurantPageSchema>;

/** Holds no name or phone: inviting an address must not reveal a traveler's profile. */
export const staffMemberSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: staffRoleSchema,
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const staffInvitationSchema = z.object({
  email: emailSchema,
  role: z.enum(staffRoleSchema.options, 'Choose a role.'),
});
export type StaffInvitation = z.infer<typeof staffInvitationSchema>;
