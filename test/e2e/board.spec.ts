import { MINUTE_MS } from '../../core/time';
import { STAFF_EMAILS } from '../../dev/sampleData';
import { copyOrder } from '../support/copyOrder';
import { setOrderStatus } from '../support/orders';
import {
  getColumn,
  getDialog,
  getOrderCard,
  openBoard,
  pressButton,
  setBoardTime,
  test,
} from './support/console';
import { expect } from './support/fixtures';
import { placeBurgerOrder, placeScheduledOrder } from './support/traveler';

const TUESDAY_NOON = '2027-01-12T17:00:00.000Z';

/** A column renders its cards as it scrolls. */
function scrollToCard(page, cardIndex: number) {
  const cards = page.locator('article');
  return expect(async () => {
    await cards.last().evaluate(card => card.scrollIntoView());
    expect(await cards.count()).toBeGreaterThan(cardIndex);
  }).toPass({ intervals: [0], timeout: 60_000 });
}

test('crew take a live order from New to Collected', async ({
  consolePage: page,
  server,
  traveler,
}) => {
  await openBoard(page, server);
  const order = await placeBurgerOrder(traveler);

  await pressButton(getColumn(page, 'New'), 'Accept');
  await pressButton(getColumn(page, 'Preparing'), 'Start');
  await pressButton(getColumn(page, 'Preparing'), 'Mark ready');
  await pressButton(getColumn(page, 'Ready'), 'Hand over');

  await expect(getOrderCard(page, order)).toBeHidden();
  expect((await traveler.get(`/orders/${order.id}`)).body.status).toBe(
    'collected',
  );
});

test('an order stays in New until the server confirms its acceptance', async ({
  consolePage: page,
  server,
  createOrder,
}) => {
  const order = await createOrder('placed');
  await openBoard(page, server);
  await page.route('**/partner/orders/*/status', () => {});

  await pressButton(page, 'Accept');

  await expect(
    getOrderCard(getColumn(page, 'New'), order).getByRole('button', {
      name: 'Accept',
    }),
  ).toBeDisabled();
});

test('a confirmed step is announced to screen readers', async ({
  consolePage: page,
  server,
  createOrder,
}) => {
  const order = await createOrder('preparing');
  await openBoard(page, server);

  await pressButton(page, 'Mark ready');

  await expect(
    page.getByRole('status').filter({ hasText: order.pickupCode }),
  ).toHaveText(`Order ${order.pickupCode}: Ready`);
});

test("the countdown follows the server's clock, not the tablet's", async ({
  consolePage: page,
  server,
  traveler,
}) => {
  const order = await placeBurgerOrder(traveler);
  await page.clock.setSystemTime('2031-06-01T00:00:00Z');
  await openBoard(page, server);

  await setBoardTime(page, server, Date.parse(order.createdAt) + 4 * MINUTE_MS);

  await expect(page.getByRole('timer')).toHaveText(/^5:\d\d left$/);
});

test("tomorrow's order waits under Scheduled, with its date, until its prep time starts", async ({
  consolePage: page,
  server,
  traveler,
}) => {
  const order = await placeScheduledOrder(traveler, TUESDAY_NOON);
  await openBoard(page, server);
  await pressButton(page, 'Accept');
  const scheduledCard = getOrderCard(getColumn(page, 'Scheduled'), order);
  await expect(scheduledCard).toContainText('Tue, Jan 12, 12:00 PM EST');

  await server.setTime('2027-01-12T16:48:00Z');
  await page.reload();
  await expect(scheduledCard).toContainText('Start 11:50 AM');

  await setBoardTime(page, server, '2027-01-12T16:49:59Z');
  await expect(getOrderCard(getColumn(page, 'Preparing'), order)).toContainText(
    'Start now',
  );
});

test('a rescheduled order shows its new time at once', async ({
  consolePage: page,
  server,
  traveler,
}) => {
  const order = await placeScheduledOrder(traveler, TUESDAY_NOON);
  await openBoard(page, server);

  await traveler.post(`/orders/${order.id}/reschedule`, {
    pickupAt: '2027-01-16T04:30:00Z',
  });

  await expect(getOrderCard(page, order)).toContainText(
    'Fri, Jan 15, 11:30 PM EST',
  );
  await expect(
    page.getByText(`Order ${order.pickupCode} was rescheduled`),
  ).toBeVisible();
});

test('a rejection needs a reason, which the traveler receives', async ({
  consolePage: page,
  server,
  traveler,
}) => {
  const order = await placeBurgerOrder(traveler);
  await openBoard(page, server);

  await pressButton(page, 'Reject');
  await pressButton(getDialog(page), 'Reject order');
  await expect(getDialog(page)).toContainText('A reason is required.');
  await pressButton(getDialog(page), 'Closing early');
  await pressButton(getDialog(page), 'Reject order');

  await expect(getOrderCard(page, order)).toBeHidden();
  expect((await traveler.get(`/orders/${order.id}`)).body).toMatchObject({
    status: 'rejected',
    statusReason: 'We have to close early.',
  });
});

test('a rejection that loses to another tablet is refused, and both boards agree', async ({
  consolePage: page,
  server,
  traveler,
}) => {
  const order = await placeBurgerOrder(traveler);
  const otherPage = await page.context().newPage();
  await openBoard(page, server, STAFF_EMAILS.manager);
  await openBoard(otherPage, server, STAFF_EMAILS.manager);

  await pressButton(page, 'Reject');
  await pressButton(getDialog(page), 'Too busy');
  await pressButton(otherPage, 'Accept');
  await expect(
    getOrderCard(getColumn(otherPage, 'Preparing'), order),
  ).toBeVisible();
  await pressButton(getDialog(page), 'Reject order');

  await expect(getDialog(page).getByRole('alert')).toContainText(/accepted/i);
  await expect(getOrderCard(getColumn(page, 'Preparing'), order)).toBeVisible();
  expect(await server.listPayments()).toMatchObject([{ state: 'captured' }]);
});

test('printing shows only the ticket, with its note and airport time', async ({
  consolePage: page,
  server,
  traveler,
}) => {
  const order = await placeBurgerOrder(traveler, undefined, {
    pickupType: 'scheduled',
    pickupAt: TUESDAY_NOON,
    note: '<b>No onions</b>',
  });
  await openBoard(page, server);
  await pressButton(page, `${order.pickupCode} details`);
  await page.evaluate(() => {
    window.print = () => document.body.setAttribute('data-printed', 'true');
  });

  await pressButton(page, 'Print ticket');
  await page.emulateMedia({ media: 'print' });

  const printedText = await page.locator('body[data-printed]').innerText();
  expect(printedText).toContain(order.pickupCode);
  expect(printedText).toContain('<b>No onions</b>');
  expect(printedText).toContain('Pickup Tue, Jan 12, 12:00 PM EST');
  expect(printedText).not.toMatch(/Print ticket|Taking orders/);
});

test('with 300 open orders, a change touches only its own card', async ({
  consolePage: page,
  server,
  traveler,
  operator,
}) => {
  const order = await setOrderStatus(
    operator,
    await placeScheduledOrder(traveler, TUESDAY_NOON),
    'accepted',
  );
  await copyOrder(
    server,
    order.id,
    Array.from({ length: 299 }, (_, index) => index + 1),
  );
  await openBoard(page, server);
  await scrollToCard(page, 299);
  const changedLabels = await page.evaluateHandle(() => {
    const labels = new Set();
    new MutationObserver(records => {
      for (const node of records.flatMap(record => [
        record.target,
        ...record.addedNodes,
      ])) {
        const card = (
          node instanceof Element ? node : node.parentElement
        )?.closest('article');
        if (card) {
          labels.add(card.ariaLabel);
        }
      }
    }).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return labels;
  });

  await setOrderStatus(operator, order, 'ready');

  await expect(getOrderCard(getColumn(page, 'Ready'), order)).toBeVisible();
  expect(await changedLabels.evaluate(labels => [...labels])).toEqual([
    `Order ${order.pickupCode}`,
  ]);
});
