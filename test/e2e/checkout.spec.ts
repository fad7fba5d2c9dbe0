import {
  blockOutcomeRequests,
  choosePaymentMethod,
  dropNextOrderRequest,
  dropNextOrderResponse,
  getPayButton,
  payWithTestCard,
  saveTestMethod,
  startCheckout,
} from './support/checkout';
import { expect } from './support/fixtures';
import { fillCart, getVisibleText, openCheckout } from './support/shopping';
import {
  clickButton,
  getCurrentStep,
  getPickupCode,
  openTab,
  test,
} from './support/traveler';

const ONE_HOLD = [{ amountCents: 1307, state: 'authorized' }];

test('check 8: paying with a test card shows Placed, a pickup code and an active order', async ({
  page,
  server,
  traveler: _traveler,
}) => {
  await fillCart(page);
  await openCheckout(page);
  await payWithTestCard(page);
  await expect(getCurrentStep(page)).toContainText('Placed');
  await expect(getPickupCode(page)).toHaveText(/^[A-Z0-9]{6}$/);
  const pickupCode = await getPickupCode(page).innerText();

  await clickButton(page, 'Back');
  await openTab(page, 'Orders');
  await expect(page.getByRole('heading', { name: 'Active' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Past' })).toBeHidden();
  await expect(getVisibleText(page, pickupCode).first()).toBeVisible();
  expect(await server.listPayments()).toMatchObject(ONE_HOLD);
});

test.describe('on Checkout', () => {
  // Requesting the `traveler` fixture signs the page in.
  test.beforeEach(({ page, traveler: _traveler }) => startCheckout(page));

  test('a decline shows its reason, and the same cart can then be paid', async ({
    page,
    server,
  }) => {
    await payWithTestCard(page, 'Decline');
    await expect(getVisibleText(page, 'insufficient funds')).toBeVisible();
    await payWithTestCard(page);
    await expect(getPickupCode(page)).toBeVisible();
    expect(await server.listPayments()).toMatchObject([
      { state: 'declined' },
      ...ONE_HOLD,
    ]);
  });

  test('a processor timeout is resolved after a reload', async ({
    page,
    server,
  }) => {
    const unblockRequests = await blockOutcomeRequests(page);
    await payWithTestCard(page, 'Time out');
    await expect(getVisibleText(page, 'Checking your payment')).toBeVisible();
    await expect(getPayButton(page)).toBeHidden();

    await page.goto('about:blank');
    unblockRequests();
    await page.goto('/app/checkout');
    await expect(getPickupCode(page)).toBeVisible({ timeout: 45_000 });
    expect(await server.listPayments()).toMatchObject(ONE_HOLD);
  });

  test('a lost response is resolved when the app next starts', async ({
    page,
    server,
  }) => {
    const unblockRequests = await blockOutcomeRequests(page);
    await dropNextOrderResponse(page);
    await payWithTestCard(page);
    await expect(getVisibleText(page, 'Checking your payment')).toBeVisible();

    await page.goto('about:blank');
    unblockRequests();
    await page.goto('/app/', { waitUntil: 'commit' });
    await expect(
      getVisibleText(page, 'Your order at Runway Burger was placed'),
    ).toBeVisible();
    await expect(page.getByRole('button', { name: /^View cart/ })).toBeHidden();
    expect(await server.listPayments()).toMatchObject(ONE_HOLD);
  });

  test('a request that arrives after the user paid again places no second order', async ({
    page,
    server,
    traveler,
  }) => {
    await dropNextOrderRequest(page);
    const droppedRequest = page.waitForRequest('/orders');
    await payWithTestCard(page);
    await expect(getVisibleText(page, 'It is safe to pay again')).toBeVisible();
    await getPayButton(page).click();
    await expect(getPickupCode(page)).toBeVisible();

    const request = await droppedRequest;
    await traveler.post('/orders', request.postData(), {
      'idempotency-key': request.headers()['idempotency-key'],
    });
    expect(await server.listPayments()).toMatchObject(ONE_HOLD);
  });

  test('a card saved at checkout pays for the next order in one tap', async ({
    page,
    server,
  }) => {
    await page.getByRole('checkbox', { name: /^Save my card/ }).click();
    await payWithTestCard(page);
    await expect(getPickupCode(page)).toBeVisible();

    await startCheckout(page);
    await expect(getVisibleText(page, 'Visa 4242')).toBeVisible();
    await getPayButton(page).click();
    await expect(getPickupCode(page)).toBeVisible();
    expect(await server.listPayments()).toMatchObject([
      ...ONE_HOLD,
      ...ONE_HOLD,
    ]);
  });

  test('the order is paid with the method chosen in the sheet', async ({
    page,
    traveler,
  }) => {
    await choosePaymentMethod(page, /^PayPal/);
    await payWithTestCard(page);
    await expect(getPickupCode(page)).toBeVisible();
    expect((await traveler.get('/orders')).body.orders).toMatchObject([
      { payment: { type: 'paypal' } },
    ]);
  });

  test('a saved card can be removed', async ({ page, traveler }) => {
    await saveTestMethod(traveler);
    await page.goto('/app/account/payment-methods');
    await clickButton(page, 'Remove Visa ending in 4242');
    await clickButton(page, /^Remove$/);
    await expect(
      getVisibleText(page, 'No saved payment methods'),
    ).toBeVisible();
    expect((await traveler.get('/payment-methods')).body.savedMethods).toEqual(
      [],
    );
  });
});
