import * as z from 'zod';
import { menuItemSchema } from './menus';

/** Best match first. Clients join the ids to the airport's restaurant list. */
export const searchResultsSchema = z.object({
  restaurantIds: z.array(z.string()),
  dishes: z.array(menuItemSchema.omit({ modifierGroups: true })),
});
export type SearchResults = z.infer<typeof searchResultsSchema>;
