import { selectOrderRows } from '../../server/orders/orderRecords';

const PAID_STATUSES = ['accepted', 'preparing', 'ready', 'collected'];

function listOrderViolations(order, ledgerEntry) {
  const ledgerState = ledgerEntry?.state ?? 'absent';
  const isPaid = PAID_STATUSES.includes(order.status);
  const isCharged = ledgerState === 'captured';
  // An abandoned checkout stays `authorizing` while the server watches for a late hold.
  const isRecordCorrect = ledgerEntry
    ? order.state === ledgerState
    : order.status === 'failed';
  return [
    ['pending', 'placed'].includes(order.status) && 'order never resolved',
    isPaid && !isCharged && 'accepted order unpaid',
    !isPaid && isCharged && 'cancelled or rejected order still paid',
    isCharged &&
      ledgerEntry.amountCents !== order.totalCents &&
      'wrong amount charged',
    !isRecordCorrect && 'payment record differs from the ledger',
  ]
    .filter(Boolean)
    .map(
      rule =>
        `${rule}: order ${order.orderId} is ${order.status}, payment ${order.state}, ledger ${ledgerState}`,
    );
}

function listTravelerViolations(
  { userId, checkouts, confirmations },
  entries,
  orders,
) {
  const isConfirmationStored = ({ id, status }) =>
    orders.some(
      order =>
        order.orderId === id &&
        order.statusHistory.some(event => event.status === status),
    );
  const isPlacedDespiteRefusal = ({ wasRefused, idempotencyKey }) =>
    wasRefused &&
    orders.some(
      order =>
        order.idempotencyKey === idempotencyKey && order.status !== 'failed',
    );
  const discountedOrders = orders.filter(
    order => order.couponCode && order.acceptedAt,
  );
  return [
    entries.length > checkouts.length && 'double charge',
    entries.length > orders.length && 'payment without an order',
    entries.some(entry => entry.state === 'authorized') && 'hold left open',
    !confirmations.every(isConfirmationStored) && 'confirmed order lost',
    checkouts.some(isPlacedDespiteRefusal) && 'refused checkout was placed',
    discountedOrders.length > 1 && 'first-order coupon used twice',
  ]
    .filter(Boolean)
    .map(rule => `${rule}: user ${userId}`);
}

/** Judges the orders by the processor's ledger and by what each client was told. */
export async function auditLedger({ db, paypal }, histories) {
  const orders = await selectOrderRows(db).execute();
  const ledger = paypal.listLedger();
  const entriesByReference = new Map(
    ledger.map(entry => [entry.processorReference, entry]),
  );
  const ordersByReference = new Map(
    orders.map(order => [order.processorReference, order]),
  );

  const orderViolations = orders.flatMap(order =>
    listOrderViolations(
      order,
      entriesByReference.get(order.processorReference),
    ),
  );
  // The ledger links orders to travelers, since a deleted account's orders have no user id.
  const travelerViolations = histories.flatMap(history => {
    const entries = ledger.filter(entry => entry.userId === history.userId);
    const travelerOrders = entries.flatMap(
      entry => ordersByReference.get(entry.processorReference) ?? [],
    );
    return listTravelerViolations(history, entries, travelerOrders);
  });

  const outcomeCounts: Record<string, number> = {};
  for (const order of orders) {
    const outcome = `${order.status}, ${order.state}`;
    outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
  }
  return {
    orderCount: orders.length,
    outcomeCounts,
    violations: [...travelerViolations, ...orderViolations],
  };
}
