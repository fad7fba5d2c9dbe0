import { execFileSync } from 'node:child_process';
import { insertCoupon } from '../../support/fixtures';
import {
  buildScheduledPickup,
  DISCOUNTED_TOTAL_CENTS,
  placeOrder,
  setOrderStatus,
} from '../../support/orders';
import {
  crew,
  item,
  manager,
  server,
  setUpOrderTests,
  traveler,
} from './orderTestContext';

setUpOrderTests();

// unpdf loads PDF.js with a dynamic import, which Jest's sandbox does not allow.
const EXTRACT_PAGES_SCRIPT = `
  require('unpdf')
    .extractText(new Uint8Array(require('node:fs').readFileSync(0)))
    .then(({ text }) => console.log(JSON.stringify(text)));
`;

async function fetchReceiptPages(order) {
  const { body } = await traveler.get(`/orders/${order.id}/receipt.pdf`);
  return JSON.parse(
    execFileSync(process.execPath, ['--eval', EXTRACT_PAGES_SCRIPT], {
      input: body,
      encoding: 'utf8',
    }),
  );
}

test('is served as a PDF with a dated file name', async () => {
  const order = await placeOrder(traveler, item);

  const { headers } = await traveler.get(`/orders/${order.id}/receipt.pdf`);

  expect(headers.get('content-type')).toBe('application/pdf');
  expect(headers.get('content-disposition')).toContain(
    `preboard-receipt-2027-01-11-${order.pickupCode}.pdf`,
  );
});

test('has what an expense claim needs', async () => {
  const { code } = await insertCoupon(server);
  const order = await placeOrder(traveler, item, {
    ...buildScheduledPickup('2027-01-16T04:30:00Z'),
    couponCode: code,
    expectedTotalCents: DISCOUNTED_TOTAL_CENTS,
  });
  await setOrderStatus(crew, order, 'accepted');

  const [page] = await fetchReceiptPages(order);

  for (const text of [
    'Test Kitchen',
    order.id,
    'Fri, Jan 15, 2027, 11:30 PM EST',
    '1 Burger $12.00 $12.00',
    `Discount (${code}) -$1.20`,
    'Tax (8.875%) $0.96',
    'Total $11.76',
    'Visa ending in 4242 Paid',
  ]) {
    expect(page).toContain(text);
  }
});

test('keeps accents, decomposed ones too', async () => {
  const note = 'Phở, crème brûlée, Łódź, Käse, борщ';
  const order = await placeOrder(traveler, item, {
    note: note.normalize('NFD'),
  });

  expect((await fetchReceiptPages(order))[0]).toContain(note);
});

test('shows a refund', async () => {
  const order = await setOrderStatus(
    crew,
    await placeOrder(traveler, item),
    'accepted',
  );
  await setOrderStatus(manager, order, 'cancelled', 'The grill broke');

  expect((await fetchReceiptPages(order))[0]).toContain(
    'Refunded -$13.07\nNet paid $0.00',
  );
});

test('continues a long order on further pages, losing no line', async () => {
  const line = {
    itemId: item.id,
    optionIds: [],
    quantity: 1,
    note: 'w'.repeat(140),
  };
  const order = await placeOrder(traveler, item, {
    lines: Array(50).fill(line),
    expectedTotalCents: 65_325,
  });

  const pages = await fetchReceiptPages(order);

  expect(pages.length).toBeGreaterThan(1);
  expect(pages.join().match(/1 Burger/g)).toHaveLength(50);
  expect(pages.at(-1)).toContain('Total $653.25');
});
