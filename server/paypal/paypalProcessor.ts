import type { Logger } from 'pino';
import * as z from 'zod';
import type { PaymentType } from '../../core/api/payments';
import type { PaymentProcessor, ProcessorResult } from '../payments/processor';
import { createPayment } from './createPayment';
import { createPayPalClient, type PayPalClient } from './paypalClient';
import type { PayPalSettings } from './paypalSettings';
import { createPayPalTransactions } from './paypalTransactions';
import { verifyApproval } from './verifyApproval';
import { verifyWebhook } from './verifyWebhook';

const PRODUCTION_HOSTS = ['api-m.paypal.com', 'api.paypal.com'];

function listAvailableTypes(settings: PayPalSettings): PaymentType[] {
  const types: PaymentType[] = ['card', 'paypal'];
  if (settings.applePayDomainAssociation) {
    types.push('apple_pay');
  }
  if (settings.isGooglePayEnabled) {
    types.push('google_pay');
  }
  return types;
}

async function deleteVaultToken(
  client: PayPalClient,
  vaultToken: string,
): Promise<ProcessorResult<null>> {
  const response = await client.sendRequest({
    operation: 'deleteVaultToken',
    method: 'DELETE',
    path: `/v3/vault/payment-tokens/${encodeURIComponent(vaultToken)}`,
    responseSchema: z.unknown(),
  });
  if (response.outcome === 'unknown') {
    return response;
  }
  if (response.outcome === 'refused' && response.status !== 404) {
    return {
      outcome: 'refused',
      code: response.issue,
      message: 'The payment method could not be removed.',
    };
  }
  return { outcome: 'done', value: null };
}

/** PayPal REST: Orders v2, Payments v2 and Vault v3. A `processorReference` is a PayPal order id. */
export function createPayPalProcessor(
  settings: PayPalSettings,
  logger: Logger,
): PaymentProcessor {
  const client = createPayPalClient(settings, logger);
  const isProduction = PRODUCTION_HOSTS.includes(new URL(settings.apiUrl).host);
  return {
    ...createPayPalTransactions(client),
    publicConfig: {
      availableTypes: listAvailableTypes(settings),
      clientId: settings.clientId,
      environment: isProduction ? 'production' : 'sandbox',
      applePayDomainAssociation: settings.applePayDomainAssociation,
    },
    createPayment: (request, approval) =>
      createPayment(client, request, approval),
    verifyApproval: (request, token) =>
      verifyApproval(client, settings.merchantId, request, token),
    deleteVaultToken: vaultToken => deleteVaultToken(client, vaultToken),
    verifyWebhook: (headers, rawBody) =>
      verifyWebhook(client, settings.webhookId, headers, rawBody),
  };
}
