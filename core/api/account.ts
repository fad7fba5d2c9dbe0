import * as z from 'zod';
import { createTextSchema, idSchema } from './common';

const PHONE_MESSAGE = 'Enter a phone number with 7 to 15 digits.';

export const userSchema = z.object({
  id: z.string(),
  /** Empty until the user gives one. */
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  defaultAirportId: z.string().nullable(),
  pushEnabled: z.boolean(),
  firstOrderUsed: z.boolean(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const updateAccountRequestSchema = z
  .object({
    name: createTextSchema('Your name', 80),
    /** Empty or null removes the number. */
    phone: z
      .string()
      .trim()
      .max(30, PHONE_MESSAGE)
      .regex(/^(\+?[ ().-]*(\d[ ().-]*){7,15})?$/, PHONE_MESSAGE)
      .nullable(),
    defaultAirportId: idSchema.nullable(),
    pushEnabled: z.boolean(),
  })
  .partial();
export type UpdateAccountRequest = z.input<typeof updateAccountRequestSchema>;

export const deviceRegistrationSchema = z.object({
  deviceId: idSchema,
  platform: z.enum(['ios', 'android', 'web']),
});
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;
