import { isOrderEnded } from '../orders/orderChanges';
import type { OrderRecord } from '../orders/orderRecords';
import type { PaymentRow } from '../orders/tables';
import type {
  PaymentProcessor,
  PaymentReference,
  ProcessorPaymentStatus,
  ProcessorResult,
} from './processor';

/** Where the money is after one attempt. `refused` is left only for a void, a refund or a look-up. */
export type AttemptResult = ProcessorResult<ProcessorPaymentStatus>;

function requireProcessorId(
  payment: PaymentRow,
  field: 'processorReference' | 'authorizationId' | 'captureId',
): string {
  const id = payment[field];
  if (!id) {
    throw new Error(
      `Payment ${payment.id} in state "${payment.state}" has no ${field}`,
    );
  }
  return id;
}

function buildReference(payment: PaymentRow): PaymentReference {
  return {
    paymentId: payment.id,
    orderId: payment.orderId,
    processorReference: requireProcessorId(payment, 'processorReference'),
    amountCents: payment.amountCents,
  };
}

function reportStatus(value: ProcessorPaymentStatus): AttemptResult {
  return { outcome: 'done', value };
}

async function attemptAuthorization(
  processor: PaymentProcessor,
  payment: PaymentRow,
): Promise<AttemptResult> {
  const result = await processor.authorizePayment({
    ...buildReference(payment),
    type: payment.type,
    vaultToken: payment.vaultToken,
  });
  if (result.outcome === 'done') {
    return reportStatus({ state: 'authorized', ...result.value });
  }
  return result.outcome === 'refused'
    ? reportStatus({ state: 'declined', ...result })
    : result;
}

async function attemptCapture(
  processor: PaymentProcessor,
  payment: PaymentRow,
): Promise<AttemptResult> {
  const authorizationId = requireProcessorId(payment, 'authorizationId');
  const result = await processor.capturePayment({
    ...buildReference(payment),
    authorizationId,
  });
  if (result.outcome === 'done') {
    return reportStatus({
      state: 'captured',
      authorizationId,
      ...result.value,
    });
  }
  return result.outcome === 'refused'
    ? reportStatus({ state: 'capture_declined', authorizationId, ...result })
    : result;
}

async function attemptVoid(
  processor: PaymentProcessor,
  payment: PaymentRow,
): Promise<AttemptResult> {
  const result = await processor.voidPayment({
    ...buildReference(payment),
    authorizationId: requireProcessorId(payment, 'authorizationId'),
  });
  return result.outcome === 'done' ? reportStatus({ state: 'voided' }) : result;
}

async function attemptRefund(
  processor: PaymentProcessor,
  payment: PaymentRow,
): Promise<AttemptResult> {
  const authorizationId = requireProcessorId(payment, 'authorizationId');
  const captureId = requireProcessorId(payment, 'captureId');
  const result = await processor.refundPayment({
    ...buildReference(payment),
    captureId,
  });
  return result.outcome === 'done'
    ? reportStatus({ state: 'refunded', authorizationId, captureId })
    : result;
}

interface Operation {
  attempt: typeof attemptVoid;
  /** The processor states in which the operation has still to be done. */
  startStates: ProcessorPaymentStatus['state'][];
}

/** An ended order never authorizes or captures; it only looks up what an earlier attempt did. */
function chooseOperation({ order, payment }: OrderRecord): Operation | null {
  if (payment.state === 'voiding') {
    return {
      attempt: attemptVoid,
      startStates: ['authorized', 'capture_declined'],
    };
  }
  if (payment.state === 'refunding') {
    return { attempt: attemptRefund, startStates: ['captured'] };
  }
  if (isOrderEnded(order)) {
    return null;
  }
  return payment.state === 'authorizing'
    ? { attempt: attemptAuthorization, startStates: ['not_authorized'] }
    : { attempt: attemptCapture, startStates: ['authorized'] };
}

/** Makes the call that the payment's state owes. A retry looks up first, since the processor's request ids expire. */
export async function callProcessor(
  processor: PaymentProcessor,
  record: OrderRecord,
): Promise<AttemptResult> {
  const { payment } = record;
  const operation = chooseOperation(record);
  if (operation && payment.attemptCount === 1) {
    return operation.attempt(processor, payment);
  }
  const lookUp = await processor.lookUpPayment(buildReference(payment));
  return lookUp.outcome === 'done' &&
    operation?.startStates.includes(lookUp.value.state)
    ? operation.attempt(processor, payment)
    : lookUp;
}
