import type { IncomingHttpHeaders } from 'node:http';
import * as z from 'zod';
import {
  INVALID_WEBHOOK_REFUSAL,
  type ProcessorEvent,
} from '../paymentMethods/paymentApprovals';
import type { ProcessorResult } from '../payments/processor';
import type { PayPalClient } from './paypalClient';

const CAPTURE_RETURNED_EVENT_TYPES = [
  'PAYMENT.CAPTURE.REFUNDED',
  'PAYMENT.CAPTURE.REVERSED',
];

const signatureHeadersSchema = z.object({
  'paypal-auth-algo': z.string(),
  'paypal-cert-url': z.string(),
  'paypal-transmission-id': z.string(),
  'paypal-transmission-sig': z.string(),
  'paypal-transmission-time': z.string(),
});

const orderLinkSchema = z.object({ order_id: z.string().optional() });
const webhookEventSchema = z.object({
  event_type: z.string(),
  resource: z
    .object({
      id: z.string(),
      links: z.array(z.object({ rel: z.string(), href: z.string() })),
      metadata: orderLinkSchema,
      supplementary_data: z.object({ related_ids: orderLinkSchema.optional() }),
    })
    .partial(),
});
type WebhookEvent = z.infer<typeof webhookEventSchema>;

function parseWebhookEvent(rawBody: string): WebhookEvent | null {
  try {
    return webhookEventSchema.parse(JSON.parse(rawBody));
  } catch {
    return null;
  }
}

function convertEvent({
  event_type: eventType,
  resource,
}: WebhookEvent): ProcessorEvent {
  const vaultToken = resource.id;
  const processorReference =
    resource.metadata?.order_id ??
    resource.supplementary_data?.related_ids?.order_id;
  // A refund names its capture only in its "up" link.
  const captureId = resource.links
    ?.find(link => link.rel === 'up')
    ?.href.match(/\/captures\/(\w+)$/)?.[1];

  if (CAPTURE_RETURNED_EVENT_TYPES.includes(eventType) && captureId) {
    return { type: 'capture_returned', captureId };
  }
  if (eventType === 'VAULT.PAYMENT-TOKEN.DELETED' && vaultToken) {
    return { type: 'method_removed', vaultToken };
  }
  if (
    eventType === 'VAULT.PAYMENT-TOKEN.CREATED' &&
    vaultToken &&
    processorReference
  ) {
    return { type: 'method_saved', vaultToken, processorReference };
  }
  if (eventType.startsWith('PAYMENT.') && processorReference) {
    return { type: 'payment_changed', processorReference };
  }
  return { type: 'ignored' };
}

export async function verifyWebhook(
  client: PayPalClient,
  webhookId: string,
  headers: IncomingHttpHeaders,
  rawBody: string,
): Promise<ProcessorResult<ProcessorEvent>> {
  const signature = signatureHeadersSchema.safeParse(headers).data;
  const event = parseWebhookEvent(rawBody);
  if (!signature || !event) {
    return INVALID_WEBHOOK_REFUSAL;
  }
  const signatureJson = JSON.stringify({
    auth_algo: signature['paypal-auth-algo'],
    cert_url: signature['paypal-cert-url'],
    transmission_id: signature['paypal-transmission-id'],
    transmission_sig: signature['paypal-transmission-sig'],
    transmission_time: signature['paypal-transmission-time'],
    webhook_id: webhookId,
  });
  const response = await client.sendRequest({
    operation: 'verifyWebhook',
    method: 'POST',
    path: '/v1/notifications/verify-webhook-signature',
    // The signature covers the exact bytes, so `rawBody`, parsed above as one JSON object, is embedded unchanged.
    body: `${signatureJson.slice(0, -1)},"webhook_event":${rawBody}}`,
    responseSchema: z.object({ verification_status: z.string() }),
  });
  if (response.outcome === 'unknown') {
    return response;
  }
  if (
    response.outcome === 'refused' ||
    response.body.verification_status !== 'SUCCESS'
  ) {
    return INVALID_WEBHOOK_REFUSAL;
  }
  return { outcome: 'done', value: convertEvent(event) };
}
