import { randomBytes } from 'node:crypto';

export const MERCHANT_ID = 'MERCHANT23456';

const ERROR_NAMES = {
  404: ['RESOURCE_NOT_FOUND', 'The specified resource does not exist.'],
  422: [
    'UNPROCESSABLE_ENTITY',
    'The requested action could not be performed, semantically incorrect, or failed business validation.',
  ],
};

/** How the payer's bank answers for one order. Everything succeeds by default. */
interface PayerBehavior {
  authenticationResult?: object;
  /** Authorizing answers 422 with this issue. */
  declineIssue?: string;
  /** Authorizing answers 201 with a DENIED authorization and this response code. */
  declineCode?: string;
  authorizationStatus?: 'PENDING';
  captureStatus?: 'PENDING' | 'DECLINED';
  refundStatus?: 'PENDING' | 'FAILED';
  /** The vault token is left out of the response, as when it follows by webhook. */
  isVaultDelayed?: boolean;
}

export function generateId() {
  return randomBytes(9).toString('hex').slice(0, 17).toUpperCase();
}

function createError(status, issue = 'INVALID_RESOURCE_ID') {
  const [name, message] = ERROR_NAMES[status];
  return {
    status,
    body: { name, message, debug_id: generateId(), details: [{ issue }] },
  };
}

function serializeOrder(order) {
  const { authorization, capture, refund } = order;
  const payments = authorization && {
    authorizations: [authorization],
    captures: capture && [capture],
    refunds: refund && [refund],
  };
  return {
    id: order.id,
    intent: order.intent,
    status: order.status,
    payment_source: order.source,
    purchase_units: [{ ...order.unit, payments }],
  };
}

function getLedgerState({ authorization, capture, refund }) {
  if (refund?.status === 'COMPLETED') {
    return 'refunded';
  }
  if (capture && capture.status !== 'DECLINED') {
    return 'captured';
  }
  const states = { DENIED: 'declined', VOIDED: 'voided' };
  return states[authorization.status] ?? 'authorized';
}

/** One merchant account's orders and vault. Each operation returns `{status, body}`. */
export function createMockAccount() {
  const orders = new Map();
  const ordersByTransactionId = new Map();
  const vaultTokens = new Map<string, { orderId: string; source: object }>();

  function addTransaction(order, status) {
    const id = generateId();
    ordersByTransactionId.set(id, order);
    return { id, status, amount: order.unit.amount };
  }

  function storeInVault(order) {
    const [type] = Object.keys(order.source);
    if (!order.requestedSource?.[type]?.attributes?.vault) {
      return;
    }
    const id = generateId().toLowerCase();
    vaultTokens.set(id, { orderId: order.id, source: order.source });
    const vault = order.behavior.isVaultDelayed
      ? { status: 'APPROVED' }
      : { status: 'VAULTED', id };
    order.source = { [type]: { ...order.source[type], attributes: { vault } } };
  }

  const operations = {
    createOrder(_id, body) {
      const [unit] = body.purchase_units;
      if (Number(unit.amount.value) <= 0) {
        return createError(422, 'CANNOT_BE_ZERO_OR_NEGATIVE');
      }
      const order = {
        id: generateId(),
        intent: body.intent,
        status: body.payment_source?.paypal
          ? 'PAYER_ACTION_REQUIRED'
          : 'CREATED',
        unit: { payee: { merchant_id: MERCHANT_ID }, ...unit },
        requestedSource: body.payment_source,
        behavior: {},
      };
      orders.set(order.id, order);
      return { status: 201, body: serializeOrder(order) };
    },

    getOrder(id) {
      return orders.has(id)
        ? { status: 200, body: serializeOrder(orders.get(id)) }
        : createError(404);
    },

    authorize(id, { payment_source: source }) {
      const order = orders.get(id);
      if (!order) {
        return createError(404);
      }
      if (order.authorization) {
        return createError(422, 'ORDER_ALREADY_AUTHORIZED');
      }
      if (source) {
        const saved = vaultTokens.get((source.card ?? source.paypal).vault_id);
        if (!saved) {
          return createError(422, 'TOKEN_ID_NOT_FOUND');
        }
        if (Object.keys(source)[0] !== Object.keys(saved.source)[0]) {
          return createError(422, 'MISMATCHED_VAULT_ID_TO_PAYMENT_SOURCE');
        }
        order.source = saved.source;
      } else if (order.status !== 'APPROVED') {
        return createError(422, 'ORDER_NOT_APPROVED');
      }
      const { declineIssue, declineCode, authorizationStatus } = order.behavior;
      if (declineIssue) {
        return createError(422, declineIssue);
      }
      order.status = 'COMPLETED';
      if (declineCode) {
        order.authorization = addTransaction(order, 'DENIED');
        order.authorization.processor_response = { response_code: declineCode };
      } else {
        order.authorization = addTransaction(
          order,
          authorizationStatus ?? 'CREATED',
        );
        storeInVault(order);
      }
      return { status: 201, body: serializeOrder(order) };
    },

    capture(id) {
      const order = ordersByTransactionId.get(id);
      if (order?.authorization.id !== id) {
        return createError(404);
      }
      const issue = {
        CAPTURED: 'AUTHORIZATION_ALREADY_CAPTURED',
        VOIDED: 'AUTHORIZATION_VOIDED',
        DENIED: 'AUTHORIZATION_DENIED',
      }[order.authorization.status];
      if (issue) {
        return createError(422, issue);
      }
      order.capture = addTransaction(
        order,
        order.behavior.captureStatus ?? 'COMPLETED',
      );
      if (order.capture.status !== 'DECLINED') {
        order.authorization.status = 'CAPTURED';
      }
      return { status: 201, body: order.capture };
    },

    void(id) {
      const order = ordersByTransactionId.get(id);
      if (order?.authorization.id !== id) {
        return createError(404);
      }
      const issue = {
        CAPTURED: 'PREVIOUSLY_CAPTURED',
        VOIDED: 'PREVIOUSLY_VOIDED',
        DENIED: 'CANNOT_BE_VOIDED',
      }[order.authorization.status];
      if (issue) {
        return createError(422, issue);
      }
      order.authorization.status = 'VOIDED';
      return { status: 200, body: order.authorization };
    },

    refund(id) {
      const order = ordersByTransactionId.get(id);
      if (order?.capture?.id !== id) {
        return createError(404);
      }
      const issue = {
        REFUNDED: 'CAPTURE_FULLY_REFUNDED',
        PENDING: 'PENDING_CAPTURE',
        DECLINED: 'REFUND_NOT_ALLOWED',
      }[order.capture.status];
      if (issue) {
        return createError(422, issue);
      }
      order.refund = addTransaction(
        order,
        order.behavior.refundStatus ?? 'COMPLETED',
      );
      if (order.refund.status !== 'FAILED') {
        order.capture.status = 'REFUNDED';
      }
      return { status: 201, body: order.refund };
    },

    deleteVaultToken: id =>
      vaultTokens.delete(id) ? { status: 204 } : createError(404),
  };

  /** Does what the payer does in PayPal's JavaScript SDK. */
  function approveOrder(orderId: string, behavior: PayerBehavior = {}) {
    const order = orders.get(orderId);
    // Only Apple Pay orders are created without a source and then approved.
    const [type = 'apple_pay'] = Object.keys(order.requestedSource ?? {});
    const card = {
      brand: 'VISA',
      last_digits: '1111',
      authentication_result: behavior.authenticationResult,
    };
    const sources = { card, paypal: { email_address: 'payer@example.com' } };
    order.source = { [type]: sources[type] ?? { card } };
    order.status = 'APPROVED';
    order.behavior = behavior;
  }

  return {
    operations,
    approveOrder,

    /** Skips the payment session and page. Returns the token for `POST /orders`. */
    createApprovedOrder(
      { userId, amountCents, unitOverrides = {} },
      behavior: PayerBehavior = {},
    ): string {
      const value = (amountCents / 100).toFixed(2);
      const amount = { currency_code: 'USD', value };
      const { body }: any = operations.createOrder(null, {
        intent: 'AUTHORIZE',
        payment_source: { card: {} },
        purchase_units: [{ custom_id: userId, amount, ...unitOverrides }],
      });
      approveOrder(body.id, behavior);
      return body.id;
    },

    completePendingTransaction(orderId: string) {
      const { authorization, capture, refund } = orders.get(orderId);
      const transaction = refund ?? capture ?? authorization;
      transaction.status = capture ? 'COMPLETED' : 'CREATED';
    },

    /** One entry for each authorization. `processorReference` is the PayPal order id. */
    listLedger: () =>
      [...orders.values()]
        .filter(order => order.authorization)
        .map(order => ({
          processorReference: order.id as string,
          userId: order.unit.custom_id as string,
          amountCents: Math.round(Number(order.unit.amount.value) * 100),
          state: getLedgerState(order) as string,
        })),

    findVaultToken: (orderId: string) =>
      [...vaultTokens].find(([, saved]) => saved.orderId === orderId)?.[0],
  };
}
