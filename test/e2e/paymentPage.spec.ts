import {
  choosePaymentMethod,
  getPayButton,
  startCheckout,
} from './support/checkout';
import { expect } from './support/fixtures';
import {
  addApplePaySession,
  CARD_NUMBERS,
  clickAndWaitForClose,
  fillCardFields,
  openPaymentPage,
  SDK_URL_PATTERN,
  test,
} from './support/paypalCheckout';
import { getVisibleText } from './support/shopping';
import { clickButton, getPickupCode } from './support/traveler';

// One worker runs the file, so the release app is built once.
test.describe.configure({ mode: 'default' });

test.describe('from the browser app', () => {
  // Requesting the `traveler` fixture signs the page in.
  test.beforeEach(({ page, traveler: _traveler }) => startCheckout(page));

  test('a card pays and is saved, and its number never reaches our server', async ({
    page,
    context,
    traveler,
  }) => {
    const sentText: string[] = [];
    context.on('request', request =>
      sentText.push(request.url() + request.postData()),
    );
    await page.getByRole('checkbox', { name: /^Save my card/ }).click();
    const paymentPage = await openPaymentPage(page);
    await fillCardFields(paymentPage);
    await clickAndWaitForClose(paymentPage, 'Pay $13.07');

    await expect(getPickupCode(page)).toBeVisible();
    expect(
      (await traveler.get('/payment-methods')).body.savedMethods,
    ).toMatchObject([{ last4: '1111' }]);
    expect(sentText.join()).not.toContain(CARD_NUMBERS.approved);
  });

  for (const label of ['PayPal', 'Google Pay', 'Apple Pay']) {
    test(`${label} pays`, async ({ page, context, traveler }) => {
      if (label === 'Apple Pay') {
        await addApplePaySession(context);
        await page.reload();
      }
      await choosePaymentMethod(page, new RegExp(`^${label}`));
      await clickAndWaitForClose(await openPaymentPage(page), label);
      await expect(getPickupCode(page)).toBeVisible();
      expect((await traveler.get('/orders')).body.orders).toMatchObject([
        { payment: { label, state: 'authorized' } },
      ]);
    });
  }

  test('failed 3-D Secure stays on Checkout with no hold', async ({
    page,
    paypal,
  }) => {
    const paymentPage = await openPaymentPage(page);
    await fillCardFields(paymentPage, CARD_NUMBERS.failsThreeDSecure);
    await clickAndWaitForClose(paymentPage, 'Pay $13.07');
    await expect(
      getVisibleText(page, 'could not verify this card'),
    ).toBeVisible();
    expect(paypal.listLedger()).toEqual([]);
  });

  test('closing the payment page offers Pay again', async ({ page }) => {
    await clickAndWaitForClose(await openPaymentPage(page), 'Cancel');
    await expect(getPayButton(page)).toBeEnabled();
  });

  test('Cancel in the app closes the payment page', async ({ page }) => {
    const paymentPage = await openPaymentPage(page);
    await clickButton(page, 'Cancel');
    await expect.poll(() => paymentPage.isClosed()).toBe(true);
  });

  test('a blocked pop-up is explained', async ({ page }) => {
    await page.evaluate('window.open = () => null');
    await getPayButton(page).click();
    await expect(getVisibleText(page, 'Allow pop-ups')).toBeVisible();
  });
});

test.describe('as a phone opens it', () => {
  async function createPageUrl(traveler, type = 'card') {
    const request = { type, amountCents: 1307, saveMethod: false };
    return (await traveler.post('/payment-sessions', request)).body.pageUrl;
  }

  test('an approval leads to the link that returns to the app', async ({
    page,
    traveler,
  }) => {
    await page.goto(await createPageUrl(traveler));
    await fillCardFields(page);
    await getPayButton(page).click();
    // Records the address and cancels the navigation, which no installed app would handle.
    await page.evaluate(`navigation.addEventListener('navigate', event => {
      document.title = event.destination.url;
      event.preventDefault();
    })`);
    await clickButton(page, 'Return to Preboard');
    await expect(page).toHaveTitle('preboard://payment-return');
  });

  test('an invalid field shows its error', async ({ page, traveler }) => {
    await page.goto(await createPageUrl(traveler));
    await fillCardFields(page, '');
    await getPayButton(page).click();
    await expect(page.getByRole('alert')).toHaveText(
      'Enter a valid card number.',
    );
  });

  test('a wallet that the device lacks says so', async ({ page, traveler }) => {
    await page.goto(await createPageUrl(traveler, 'apple_pay'));
    await expect(page.getByRole('heading')).toHaveText(
      'This method is not available here',
    );
  });

  test('an SDK that fails to load says so', async ({ page, traveler }) => {
    await page.route(SDK_URL_PATTERN, route => route.abort());
    await page.goto(await createPageUrl(traveler));
    await expect(page.getByRole('heading')).toHaveText(
      'We could not load the payment form',
    );
  });

  test('an unknown session shows as expired', async ({ page }) => {
    await page.goto('/pay/?session=unknown');
    await expect(page.getByRole('heading')).toHaveText(
      'This payment page has expired',
    );
  });
});
