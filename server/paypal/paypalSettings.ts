import * as z from 'zod';

/** Parses `process.env`. */
export const paypalEnvironmentSchema = z
  .object({
    PAYPAL_API_URL: z.url({ protocol: /^https?$/ }),
    PAYPAL_CLIENT_ID: z.string().trim().min(1),
    PAYPAL_CLIENT_SECRET: z.string().trim().min(1),
    PAYPAL_MERCHANT_ID: z.string().trim().min(1),
    PAYPAL_WEBHOOK_ID: z.string().trim().min(1),
    PAYPAL_TIMEOUT_MS: z.coerce
      .number()
      .int()
      .min(1)
      .max(10_000)
      .default(8_000),
    PAYPAL_GOOGLE_PAY_ENABLED: z.stringbool().default(false),
    PAYPAL_APPLE_PAY_DOMAIN_ASSOCIATION: z.string().trim().optional(),
  })
  .transform(environment => ({
    apiUrl: environment.PAYPAL_API_URL,
    clientId: environment.PAYPAL_CLIENT_ID,
    clientSecret: environment.PAYPAL_CLIENT_SECRET,
    merchantId: environment.PAYPAL_MERCHANT_ID,
    webhookId: environment.PAYPAL_WEBHOOK_ID,
    timeoutMs: environment.PAYPAL_TIMEOUT_MS,
    isGooglePayEnabled: environment.PAYPAL_GOOGLE_PAY_ENABLED,
    applePayDomainAssociation:
      environment.PAYPAL_APPLE_PAY_DOMAIN_ASSOCIATION || null,
  }));

export type PayPalSettings = z.output<typeof paypalEnvironmentSchema>;
