import { captureScreen, expect } from '../e2e/support/fixtures';
import { getVisibleText } from '../e2e/support/shopping';
import {
  addVirtualAuthenticator,
  BURGER_MENU,
  clickButton,
  openHome,
  openTab,
  placeBurgerOrder,
  test,
  TRAVELER_EMAIL,
} from '../e2e/support/traveler';
import { setOrderStatus } from '../support/orders';
import { listSignInCodes } from '../support/signIn';
import { captureScrolledTo } from './captureScrolledTo';
import { captureWithText } from './captureWithText';

test('sign-in', async ({ page, server }) => {
  await addVirtualAuthenticator(page);
  await openHome(page);
  await openTab(page, 'Orders');
  await captureWithText(page, 'orders-guest', 'No orders yet');
  await openTab(page, 'Account');
  await captureWithText(page, 'account-guest', 'Your Preboard account');
  await clickButton(page, 'Sign in');
  await captureWithText(page, 'sign-in', 'Send me a code');
  await clickButton(page, 'Send me a code');
  await captureWithText(page, 'sign-in-invalid', 'Enter an e-mail address');

  await page.getByRole('textbox', { name: 'E-mail' }).fill(TRAVELER_EMAIL);
  await clickButton(page, 'Send me a code');
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.fill('481');
  await captureScreen(page, 'sign-in-code');
  const [code] = listSignInCodes(server.inbox, TRAVELER_EMAIL);
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-code-wrong');
  await codeField.fill(code);
  await captureWithText(page, 'sign-in-passkey-offer', 'Sign in faster');
});

test('account', async ({ page, traveler, operator }) => {
  await addVirtualAuthenticator(page);
  await openHome(page);
  await openTab(page, 'Account');
  await captureWithText(page, 'account-new', 'Add your name');
  await clickButton(page, 'Add your name');
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Test Traveler With a Long Name');
  await page.getByRole('textbox', { name: 'Phone' }).fill('555');
  await clickButton(page, 'Save');
  await captureWithText(page, 'profile-invalid', 'Enter a phone number');
  await page.getByRole('textbox', { name: 'Phone' }).fill('(212) 555-0142');
  await clickButton(page, 'Save');
  await captureWithText(page, 'account-saved', 'Your details are saved');
  await expect(getVisibleText(page, 'Your details are saved')).toBeHidden();
  await captureScrolledTo(getVisibleText(page, 'Sign out'), 'account');
  await clickButton(page, 'Sign out');
  await captureWithText(page, 'sign-out-prompt', 'Yes, sign out');
  await page.keyboard.press('Escape');

  await clickButton(page, 'Favorites');
  await captureWithText(page, 'favorites-empty', 'No favorites yet');
  await clickButton(page, 'Back');
  await traveler.put(`/account/favorites/${BURGER_MENU.restaurant.id}`, {});
  await clickButton(page, 'Favorites');
  await captureWithText(page, 'favorites', 'At JFK');
  await clickButton(page, 'Back');

  await clickButton(page, 'Passkeys');
  await captureWithText(page, 'passkeys-empty', 'No passkeys yet');
  await clickButton(page, 'Create a passkey');
  await captureWithText(page, 'passkeys', 'Not used yet');
  await clickButton(page, 'Back');

  await setOrderStatus(operator, await placeBurgerOrder(traveler), 'accepted');
  await clickButton(page, 'Delete account');
  await captureWithText(page, 'delete-account', 'already accepted');
  await clickButton(page, 'Delete my account');
  await captureWithText(page, 'delete-account-confirm', 'Delete forever');
});

test('sign-in after the session ends', async ({ page, context, traveler }) => {
  await traveler.post('/auth/sign-out', {});
  await page.goto('/app/orders');
  await captureWithText(page, 'sign-in-expired', 'Your session has ended');
  await context.setOffline(true);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(TRAVELER_EMAIL);
  await clickButton(page, 'Send me a code');
  await captureScrolledTo(
    getVisibleText(page, "can't reach Preboard"),
    'sign-in-offline',
  );
});

test('offers', async ({ page, server }) => {
  await openHome(page);
  await openTab(page, 'Offers');
  await captureWithText(page, 'offers', 'WELCOME10');
  await clickButton(page, 'Apply WELCOME10');
  await captureWithText(page, 'offers-applied', /^In cart$/);

  await server.db.updateTable('coupons').set({ active: false }).execute();
  await page.reload();
  await captureWithText(page, 'offers-empty', 'No offers right now');
});

test('crash recovery', async ({ page, context }) => {
  await context.route('**/coupons?*', route =>
    route.fulfill({
      json: [null],
      headers: { 'x-server-time': String(Date.now()) },
    }),
  );
  await openHome(page);
  await openTab(page, 'Offers');
  await captureWithText(page, 'recovery', 'Something went wrong');
});
