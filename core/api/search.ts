import * as z from 'zod';
import { DIETARY_TAGS } from '../dietary';
import { MAX_SEARCH_QUERY_LENGTH } from '../limits';
import { createTextSchema, idSchema } from './common';
import { menuItemSchema } from './menus';

export const searchQuerySchema = z.object({
  airportId: idSchema,
  query: createTextSchema('The search', MAX_SEARCH_QUERY_LENGTH).default(''),
  dietary: z
    .string()
    .describe('Comma-separated tags that a dish must all have')
    .default('')
    .transform(text => [...new Set(text.split(',').filter(Boolean))])
    .pipe(z.array(z.enum(DIETARY_TAGS))),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

/** Best match first. Clients join the ids to the airport's restaurant list. */
export const searchResultsSchema = z.object({
  /** Restaurants whose name or cuisine matches, and that have a dish with the dietary tags. */
  restaurantIds: z.array(z.string()),
  dishes: z.array(menuItemSchema.omit({ modifierGroups: true })),
});
export type SearchResults = z.infer<typeof searchResultsSchema>;
