import * as z from 'zod';

export const airportSchema = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  city: z.string(),
  lat: z.number(),
  lng: z.number(),
  timezone: z.string(),
  indoorMapAvailable: z.boolean(),
  /** Display names, such as "Terminal 4" or "Concourse B". */
  terminals: z.array(z.string()),
  /** Version of the plan that an operator uploaded; null when there is none. */
  planVersion: z.int().nullable(),
});
export type Airport = z.infer<typeof airportSchema>;
