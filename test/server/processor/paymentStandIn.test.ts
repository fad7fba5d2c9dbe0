import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createPaymentStandIn } from '../../../dev/standIns/paymentStandIn';
import { unwrapDone } from '../../support/paypalProcessor';

const REQUEST = {
  userId: 'user',
  type: 'card',
  amountCents: 1307,
  orderId: 'order',
};

async function resolveToken(standIn, token) {
  const source = unwrapDone(await standIn.verifyApproval(REQUEST, token));
  return { ...REQUEST, ...source };
}

test.each([
  ['test-approve', 'done', 'authorized'],
  ['test-decline', 'refused', 'declined'],
  ['test-timeout', 'unknown', 'authorized'],
])('%s has the outcome "%s"', async (token, expectedOutcome, state) => {
  const standIn = createPaymentStandIn();
  const payment = await resolveToken(standIn, token);
  expect((await standIn.authorizePayment(payment)).outcome).toBe(
    expectedOutcome,
  );
  expect(standIn.listLedger()).toEqual([
    { orderId: 'order', amountCents: 1307, state },
  ]);
});

test('each use of a test token is a new payment', async () => {
  const standIn = createPaymentStandIn();
  const first = await resolveToken(standIn, 'test-approve');
  const second = await resolveToken(standIn, 'test-approve');
  expect(second.processorReference).not.toBe(first.processorReference);
});

describe('after a restart with a state file', () => {
  let directory;
  let payment;
  let restarted;

  beforeEach(async () => {
    directory = mkdtempSync(path.join(tmpdir(), 'preboard-payments-'));
    const stateFilePath = path.join(directory, 'payments.jsonl');
    const standIn = createPaymentStandIn({ stateFilePath });
    const approved = await resolveToken(standIn, 'test-approve-save');
    payment = {
      ...approved,
      ...unwrapDone(await standIn.authorizePayment(approved)),
    };
    restarted = createPaymentStandIn({ stateFilePath });
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  test('an earlier hold can be captured', async () => {
    expect((await restarted.capturePayment(payment)).outcome).toBe('done');
  });

  test('a saved method can be charged', async () => {
    const reference = unwrapDone(await restarted.createPayment(REQUEST, null));
    const result = await restarted.authorizePayment({
      ...REQUEST,
      ...reference,
      vaultToken: payment.newVaultToken,
    });
    expect(result.outcome).toBe('done');
  });
});
