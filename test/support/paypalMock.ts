import { createHmac, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { paypalEnvironmentSchema } from '../../server/paypal/paypalSettings';
import {
  createMockAccount,
  generateId,
  MERCHANT_ID,
} from './paypalMockAccount';

const CLIENT_ID = 'mock-client-id';
const CLIENT_SECRET = 'mock-client-secret';
const WEBHOOK_ID = 'MOCKWEBHOOK1';

const ROUTES = {
  createToken: /^POST \/v1\/oauth2\/token$/,
  createOrder: /^POST \/v2\/checkout\/orders$/,
  getOrder: /^GET \/v2\/checkout\/orders\/(\w+)$/,
  authorize: /^POST \/v2\/checkout\/orders\/(\w+)\/authorize$/,
  capture: /^POST \/v2\/payments\/authorizations\/(\w+)\/capture$/,
  void: /^POST \/v2\/payments\/authorizations\/(\w+)\/void$/,
  refund: /^POST \/v2\/payments\/captures\/(\w+)\/refund$/,
  deleteVaultToken: /^DELETE \/v3\/vault\/payment-tokens\/([\w-]+)$/,
  verifyWebhook: /^POST \/v1\/notifications\/verify-webhook-signature$/,
};

type MockOperation = keyof typeof ROUTES;
/**
 * `before` skips the work and `after` does it; a timeout never answers and an
 * error answers 500. `timeout_late` does the work once the caller disconnects.
 */
export type MockFault =
  | 'timeout_before'
  | 'timeout_after'
  | 'timeout_late'
  | 'error_before'
  | 'error_after';
type FaultSelector = (operation: MockOperation) => MockFault | null | undefined;

const SERVER_ERROR = {
  status: 500,
  body: {
    name: 'INTERNAL_SERVER_ERROR',
    message: 'An internal server error occurred.',
    debug_id: 'mock',
  },
};

function signWebhook(transmissionId, webhookId, rawBody) {
  return createHmac('sha256', CLIENT_SECRET)
    .update(`${transmissionId}|${webhookId}|${rawBody}`)
    .digest('hex');
}

function verifyWebhookSignature(rawRequest) {
  const request = JSON.parse(rawRequest);
  const rawEvent = rawRequest.match(/"webhook_event":(.*)}$/s)[1];
  const isValid =
    request.transmission_sig ===
    signWebhook(request.transmission_id, request.webhook_id, rawEvent);
  return {
    status: 200,
    body: { verification_status: isValid ? 'SUCCESS' : 'FAILURE' },
  };
}

/** The body is indented, so a receiver that re-serializes it fails verification. */
function createWebhook(eventType: string, resource: object) {
  const event = { id: `WH-${generateId()}`, event_type: eventType, resource };
  const body = JSON.stringify(event, null, 1);
  const transmissionId = randomUUID();
  const headers = {
    'paypal-auth-algo': 'SHA256withRSA',
    'paypal-cert-url': 'https://paypal.invalid/certificate',
    'paypal-transmission-id': transmissionId,
    'paypal-transmission-sig': signWebhook(transmissionId, WEBHOOK_ID, body),
    'paypal-transmission-time': new Date().toISOString(),
  };
  return { headers, body };
}

/** PayPal's REST wire protocol on a free loopback port. */
export async function startPayPalMock() {
  const { operations, ...account } = createMockAccount();
  const accessTokens = new Set();
  const repliesByRequestId = new Map();
  const exchanges: any[] = [];
  const queuedFaults = new Map<MockOperation, MockFault>();
  let selectFault: FaultSelector = () => null;

  function createToken(headers) {
    const credentials = btoa(`${CLIENT_ID}:${CLIENT_SECRET}`);
    if (headers.authorization !== `Basic ${credentials}`) {
      return { status: 401, body: { error: 'invalid_client' } };
    }
    const token = generateId();
    accessTokens.add(`Bearer ${token}`);
    return {
      status: 200,
      body: { access_token: token, token_type: 'Bearer', expires_in: 32_400 },
    };
  }

  function runOperation(operation, resourceId, headers, rawBody) {
    if (operation === 'createToken') {
      return createToken(headers);
    }
    if (!accessTokens.has(headers.authorization)) {
      return { status: 401, body: { error: 'invalid_token' } };
    }
    if (operation === 'verifyWebhook') {
      return verifyWebhookSignature(rawBody);
    }
    const requestId = headers['paypal-request-id'];
    const reply =
      repliesByRequestId.get(requestId) ??
      operations[operation](resourceId, JSON.parse(rawBody || '{}'));
    if (requestId && reply.status < 300) {
      repliesByRequestId.set(requestId, reply);
    }
    return reply;
  }

  async function handleRequest(request, response) {
    const { method, url, headers } = request;
    const requestLine = `${method} ${url}`;
    const operation = (Object.keys(ROUTES) as MockOperation[]).find(name =>
      ROUTES[name].test(requestLine),
    );
    if (!operation) {
      response.writeHead(404).end();
      return;
    }
    const resourceId = requestLine.match(ROUTES[operation])?.[1];
    const requestBody = await readText(request);
    const runRequest = () =>
      runOperation(operation, resourceId, headers, requestBody);

    const fault = queuedFaults.get(operation) ?? selectFault(operation);
    queuedFaults.delete(operation);
    if (fault === 'timeout_late') {
      response.once('close', runRequest);
    } else if (fault?.endsWith('after')) {
      runRequest();
    }
    if (fault?.startsWith('timeout')) {
      return;
    }
    const { status, body } = fault ? SERVER_ERROR : runRequest();
    const responseBody = JSON.stringify(body);
    exchanges.push({ operation, headers, requestBody, status, responseBody });
    response.writeHead(status, { 'content-type': 'application/json' });
    response.end(responseBody);
  }

  // Reading the body rejects when the caller is killed mid-request.
  const server = createServer((request, response) =>
    handleRequest(request, response).catch(error => response.destroy(error)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const environment = {
    PAYPAL_API_URL: url,
    PAYPAL_CLIENT_ID: CLIENT_ID,
    PAYPAL_CLIENT_SECRET: CLIENT_SECRET,
    PAYPAL_MERCHANT_ID: MERCHANT_ID,
    PAYPAL_WEBHOOK_ID: WEBHOOK_ID,
    PAYPAL_GOOGLE_PAY_ENABLED: 'true',
    PAYPAL_APPLE_PAY_DOMAIN_ASSOCIATION: 'mock-domain-association',
  };

  return {
    ...account,
    url,
    environment,
    settings: paypalEnvironmentSchema.parse(environment),
    /** Every answered request, oldest first. */
    exchanges,
    createWebhook,
    /** Applies `fault` to the next call of `operation` only. */
    queueFault(operation: MockOperation, fault: MockFault) {
      queuedFaults.set(operation, fault);
    },
    setFaultSelector(selector: FaultSelector) {
      selectFault = selector;
    },
    revokeAccessTokens: () => accessTokens.clear(),
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
