import {
  buildScheduledPickup,
  placeOrder,
  setOrderStatus,
  submitCancellation,
} from '../../support/orders';
import {
  advanceMinutes,
  crew,
  item,
  listMailSubjects,
  manager,
  setUpOrderTests,
  traveler,
  waitForDueJobs,
  waitForMail,
} from './orderTestContext';

setUpOrderTests();

let order;
beforeEach(async () => {
  order = await placeOrder(
    traveler,
    item,
    buildScheduledPickup('2027-01-16T04:30:00Z'),
  );
});

async function listReadyMailsAfterTimeout() {
  await advanceMinutes(0.3);
  await waitForDueJobs();
  return listMailSubjects(traveler).filter(subject =>
    subject.includes('ready'),
  );
}

function confirmReady() {
  return traveler.post(`/orders/${order.id}/notified`, { status: 'ready' });
}

test('acceptance mails the receipt, in airport time, with its PDF', async () => {
  await setOrderStatus(crew, order, 'accepted');

  const { text, attachments } = await waitForMail(traveler, /receipt/);

  expect(text).toContain('Pickup time: Fri, Jan 15, 11:30 PM EST');
  expect(text).toContain('Total: $13.07');
  expect(attachments[0].content.toString('latin1', 0, 5)).toBe('%PDF-');
});

describe('the Ready mail', () => {
  test('is sent once, with the pickup code, when no device confirms', async () => {
    await setOrderStatus(crew, order, 'ready');
    await setOrderStatus(crew, order, 'ready');

    expect(await listReadyMailsAfterTimeout()).toEqual([
      `Your order is ready: ${order.pickupCode}`,
    ]);
  });

  test('is not sent when a device confirms', async () => {
    await setOrderStatus(crew, order, 'ready');
    await waitForDueJobs();
    await confirmReady();

    expect(await listReadyMailsAfterTimeout()).toEqual([]);
  });

  test('ignores a confirmation from before the order was ready', async () => {
    await confirmReady();
    await setOrderStatus(crew, order, 'ready');

    expect(await listReadyMailsAfterTimeout()).toHaveLength(1);
  });

  test('is not sent once the order is collected', async () => {
    await setOrderStatus(crew, order, 'ready');
    await setOrderStatus(crew, order, 'collected');

    expect(await listReadyMailsAfterTimeout()).toEqual([]);
  });

  test('obeys the notification setting', async () => {
    await traveler.patch('/account', { pushEnabled: false });
    await setOrderStatus(crew, order, 'ready');

    expect(await listReadyMailsAfterTimeout()).toEqual([]);
  });
});

test('a rejection is mailed with its reason, and says that nothing was charged', async () => {
  await setOrderStatus(crew, order, 'rejected', 'Out of buns');

  expect((await waitForMail(traveler, /rejected/)).text).toMatch(
    /Out of buns.*not charged/s,
  );
});

test("a manager's cancellation is mailed with its reason and the refund", async () => {
  await setOrderStatus(crew, order, 'accepted');
  await setOrderStatus(manager, order, 'cancelled', 'The grill broke');

  expect((await waitForMail(traveler, /cancelled/)).text).toMatch(
    /The grill broke.*refund/s,
  );
});

test("a traveler's own cancellation sends no mail", async () => {
  await submitCancellation(traveler, order);
  await waitForDueJobs();

  expect(listMailSubjects(traveler)).toEqual([]);
});
