import * as z from 'zod';

export const staffRoleSchema = z.enum(['operator', 'manager', 'crew']);
export type StaffRole = z.infer<typeof staffRoleSchema>;

/** The answer of `GET /partner/access`. An operator's list holds every restaurant. */
export const staffAccessSchema = z.object({
  isOperator: z.boolean(),
  restaurants: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      airportCode: z.string(),
      terminal: z.string(),
      role: staffRoleSchema,
    }),
  ),
});
export type StaffAccess = z.infer<typeof staffAccessSchema>;
