import { getPayButton, startCheckout } from '../e2e/support/checkout';
import {
  fillCardFields,
  openPaymentPage,
  test,
} from '../e2e/support/paypalCheckout';
import { captureWithText } from './captureWithText';

test('the payment page', async ({ page, context, traveler: _traveler }) => {
  await startCheckout(page);
  const popup = await openPaymentPage(page);
  await captureWithText(page, 'checkout-approving', 'Approve your payment');

  // With no opener, the page behaves as it does on a phone.
  const paymentPage = await context.newPage();
  await paymentPage.goto(popup.url());
  await captureWithText(paymentPage, 'payment-page-card', 'Security code');
  await getPayButton(paymentPage).click();
  await captureWithText(
    paymentPage,
    'payment-page-invalid',
    'Enter a valid card',
  );
  await fillCardFields(paymentPage);
  await getPayButton(paymentPage).click();
  await captureWithText(paymentPage, 'payment-page-approved', 'One more step');
  await paymentPage.goto('/pay/?session=unknown');
  await captureWithText(paymentPage, 'payment-page-expired', 'has expired');
});
