import { setOrderStatus } from '../support/orders';
import {
  getColumn,
  getDialog,
  getOrderCard,
  openBoard,
  test,
} from './support/console';
import { expect } from './support/fixtures';

const MAX_TAB_PRESSES = 30;

async function focusByTabbing(page, locator) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await locator.evaluate(element => element === document.activeElement)) {
      return;
    }
    await page.keyboard.press('Tab');
  }
  throw new Error(
    `${locator} was not focused after ${MAX_TAB_PRESSES} Tab presses`,
  );
}

function getCardButton(page, order, name: string) {
  return getOrderCard(page, order).getByRole('button', { name });
}

test('an order is opened and accepted by keyboard alone', async ({
  consolePage: page,
  server,
  createOrder,
}) => {
  const order = await createOrder('placed');
  const detailsButton = getCardButton(page, order, 'details');
  await openBoard(page, server);

  await focusByTabbing(page, detailsButton);
  await page.keyboard.press('Enter');
  await expect(getDialog(page)).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(detailsButton).toBeFocused();
  await focusByTabbing(page, page.getByRole('button', { name: 'Accept' }));
  await page.keyboard.press('Space');

  await expect(getOrderCard(getColumn(page, 'Preparing'), order)).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(detailsButton).toBeFocused();
});

test.describe('with the first of two new orders focused', () => {
  let firstOrder;
  let secondOrder;

  test.beforeEach(async ({ consolePage: page, server, createOrder }) => {
    firstOrder = await createOrder('placed');
    secondOrder = await createOrder('placed');
    await openBoard(page, server);
    await page.keyboard.press('ArrowDown');
    await expect(getCardButton(page, firstOrder, 'Accept')).toBeFocused();
  });

  test('Down moves to the next order', async ({ consolePage: page }) => {
    await page.keyboard.press('ArrowDown');

    await expect(getCardButton(page, secondOrder, 'Accept')).toBeFocused();
  });

  test('Right skips empty columns', async ({
    consolePage: page,
    createOrder,
  }) => {
    const handOverButton = getCardButton(
      page,
      await createOrder('ready'),
      'Hand over',
    );
    await handOverButton.waitFor();

    await page.keyboard.press('ArrowRight');

    await expect(handOverButton).toBeFocused();
  });

  test("accepting passes the focus to the next order's Accept", async ({
    consolePage: page,
  }) => {
    await page.keyboard.press('Enter');

    await expect(getCardButton(page, secondOrder, 'Accept')).toBeFocused();
  });

  test('a held Enter accepts only one order', async ({ consolePage: page }) => {
    const nextButton = getCardButton(page, secondOrder, 'Accept');
    await page.keyboard.down('Enter');
    await expect(nextButton).toBeFocused();

    await page.keyboard.down('Enter');

    await expect(nextButton).toBeEnabled();
  });

  test("another tablet's answer passes the focus to the next order's details", async ({
    consolePage: page,
    operator,
  }) => {
    await setOrderStatus(operator, firstOrder, 'accepted');

    await expect(getCardButton(page, secondOrder, 'details')).toBeFocused();
  });

  test('a rejection returns the focus to the board', async ({
    consolePage: page,
  }) => {
    await page.keyboard.press('Shift+Tab');
    await page.keyboard.press('Enter');
    await page.keyboard.type('The grill is down.\n');

    await expect(getCardButton(page, secondOrder, 'details')).toBeFocused();
  });
});
