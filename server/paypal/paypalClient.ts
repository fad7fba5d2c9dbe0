import type { Logger } from 'pino';
import * as z from 'zod';
import type { PayPalSettings } from './paypalSettings';

const TOKEN_EXPIRY_MARGIN_MS = 60_000;
// These say nothing about the payment, so the call can be repeated.
const RETRYABLE_STATUSES = [401, 408, 409, 429];

const accessTokenSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});
const errorBodySchema = z.object({
  name: z.string(),
  debug_id: z.string().optional(),
  details: z.array(z.object({ issue: z.string() })).optional(),
});

interface PayPalRequest<Body> {
  /** Names the call in logs, since `path` may hold a token. */
  operation: string;
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  requestId?: string;
  /** A string is sent as it is. */
  body?: object | string;
  responseSchema: z.ZodType<Body>;
}

type PayPalResponse<Body> =
  | { outcome: 'done'; body: Body }
  | { outcome: 'refused'; status: number; issue: string }
  | { outcome: 'unknown' };

export type PayPalClient = ReturnType<typeof createPayPalClient>;

export function createPayPalClient(settings: PayPalSettings, logger: Logger) {
  let cachedToken: { value: string; expiresAt: number } | null = null;
  let tokenRequest: Promise<string> | null = null;

  async function fetchAccessToken(): Promise<string> {
    const credentials = btoa(`${settings.clientId}:${settings.clientSecret}`);
    const response = await fetch(new URL('/v1/oauth2/token', settings.apiUrl), {
      method: 'POST',
      headers: { authorization: `Basic ${credentials}` },
      body: new URLSearchParams({ grant_type: 'client_credentials' }),
      signal: AbortSignal.timeout(settings.timeoutMs),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(
        `PayPal's token endpoint answered ${response.status}; a 401 means PAYPAL_CLIENT_ID or PAYPAL_CLIENT_SECRET is wrong`,
      );
    }
    const token = accessTokenSchema.parse(await response.json());
    cachedToken = {
      value: token.access_token,
      expiresAt: Date.now() + token.expires_in * 1000 - TOKEN_EXPIRY_MARGIN_MS,
    };
    return token.access_token;
  }

  /** Concurrent callers share one token request. */
  async function getAccessToken(): Promise<string> {
    if (cachedToken && Date.now() < cachedToken.expiresAt) {
      return cachedToken.value;
    }
    tokenRequest ??= fetchAccessToken().finally(() => {
      tokenRequest = null;
    });
    return tokenRequest;
  }

  async function fetchWithToken(
    { method, path, requestId, body }: PayPalRequest<unknown>,
    signal: AbortSignal,
  ) {
    const accessToken = await getAccessToken();
    const response = await fetch(new URL(path, settings.apiUrl), {
      method,
      headers: {
        authorization: `Bearer ${accessToken}`,
        'content-type': 'application/json',
        prefer: 'return=representation',
        ...(requestId && { 'paypal-request-id': requestId }),
      },
      body: typeof body === 'object' ? JSON.stringify(body) : body,
      signal,
    });
    if (response.status === 401 && cachedToken?.value === accessToken) {
      cachedToken = null;
    }
    const { ok, status } = response;
    return { ok, status, text: await response.text() };
  }

  async function fetchResponse<Body>(
    request: PayPalRequest<Body>,
  ): Promise<PayPalResponse<Body>> {
    const signal = AbortSignal.timeout(settings.timeoutMs);
    let response = await fetchWithToken(request, signal);
    if (response.status === 401) {
      response = await fetchWithToken(request, signal);
    }
    const { ok, status, text } = response;
    if (status >= 500 || RETRYABLE_STATUSES.includes(status)) {
      throw new Error(`PayPal answered ${status}`);
    }
    const body: unknown = text ? JSON.parse(text) : null;
    if (ok) {
      return { outcome: 'done', body: request.responseSchema.parse(body) };
    }
    // A 4xx without PayPal's error body came from a proxy, so it throws here.
    const error = errorBodySchema.parse(body);
    const issue = error.details?.[0]?.issue ?? error.name;
    logger.info(
      { operation: request.operation, status, issue, debugId: error.debug_id },
      'PayPal refused a request',
    );
    return { outcome: 'refused', status, issue };
  }

  return {
    /** Never throws: a timeout, a 5xx and an unreadable response are `unknown`. */
    async sendRequest<Body>(
      request: PayPalRequest<Body>,
    ): Promise<PayPalResponse<Body>> {
      try {
        return await fetchResponse(request);
      } catch (error) {
        logger.warn(
          { err: error, operation: request.operation },
          'PayPal request has an unknown outcome',
        );
        return { outcome: 'unknown' };
      }
    },
  };
}
