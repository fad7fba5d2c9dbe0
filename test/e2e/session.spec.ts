import { setOrderStatus } from '../support/orders';
import { expect, submitSignInForm } from './support/fixtures';
import { getVisibleText } from './support/shopping';
import {
  addVirtualAuthenticator,
  clickButton,
  openHome,
  openTab,
  openTracking,
  placeBurgerOrder,
  test,
  TRAVELER_EMAIL,
} from './support/traveler';

async function signOut(page) {
  await openTab(page, 'Account');
  await clickButton(page, 'Sign out');
  await clickButton(page, 'Yes, sign out');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
}

function readLocalStorage(page) {
  return page.evaluate(() => JSON.stringify(Object.entries(localStorage)));
}

function countStoredReceipts(page) {
  return page.evaluate(async () => {
    const waitForResult = request =>
      new Promise<any>(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const database = await waitForResult(
      indexedDB.open('preboard-receipts-v1'),
    );
    return waitForResult(
      database.transaction('files').objectStore('files').count(),
    );
  });
}

test('a passkey created after a code sign-in signs the user in again', async ({
  page,
  server,
}) => {
  await addVirtualAuthenticator(page);
  await openHome(page);
  await openTab(page, 'Account');
  await clickButton(page, 'Sign in');
  await submitSignInForm(page, server, TRAVELER_EMAIL);
  await clickButton(page, 'Create a passkey');
  await expect(getVisibleText(page, 'Open now')).toBeVisible();
  await signOut(page);

  await clickButton(page, 'Sign in');
  await clickButton(page, 'Sign in with a passkey');

  await expect(getVisibleText(page, 'Open now')).toBeVisible();
  await openTab(page, 'Account');
  await expect(getVisibleText(page, TRAVELER_EMAIL)).toBeVisible();
});

test('a 401 leads to Sign-in and back to Checkout with the cart whole', async ({
  page,
  server,
  traveler,
  operator,
}) => {
  await setOrderStatus(operator, await placeBurgerOrder(traveler), 'collected');
  await openHome(page);
  await clickButton(page, /^Order again/);
  const payButton = page.getByRole('button', { name: /^Pay\b/ });
  await expect(payButton).toContainText('$13.07');

  await traveler.post('/auth/sign-out', {});
  await expect(getVisibleText(page, 'Your session has ended')).toBeVisible();
  await submitSignInForm(page, server, TRAVELER_EMAIL);
  await clickButton(page, 'Not now');

  await expect(payButton).toContainText('$13.07');
  await expect(payButton).toBeEnabled();
});

test("sign-out removes the user's token, orders and receipts from the device", async ({
  page,
  traveler,
}) => {
  const order = await placeBurgerOrder(traveler);
  const privateValues = new RegExp(
    [traveler.token, TRAVELER_EMAIL, order.id, order.pickupCode].join('|'),
  );
  await openTracking(page, order);
  await clickButton(page, 'View receipt');
  await clickButton(page, 'PDF receipt');
  await expect(page.getByRole('button', { name: 'Share PDF' })).toBeVisible();
  expect(await countStoredReceipts(page)).toBe(1);
  expect(await readLocalStorage(page)).toContain(order.pickupCode);

  await openHome(page);
  await signOut(page);

  await expect.poll(() => readLocalStorage(page)).not.toMatch(privateValues);
  await expect.poll(() => countStoredReceipts(page)).toBe(0);
  await expect
    .poll(async () => (await traveler.get('/account')).status)
    .toBe(401);
});

test("deleting the account shows an accepted order's pickup code first", async ({
  page,
  traveler,
  operator,
}) => {
  const order = await placeBurgerOrder(traveler);
  await setOrderStatus(operator, order, 'accepted');
  await openHome(page);
  await openTab(page, 'Account');
  await clickButton(page, 'Delete account');

  await clickButton(page, 'Delete my account');
  await expect(page.getByRole('dialog')).toContainText(order.pickupCode);
  await clickButton(page, 'Delete forever');

  await expect(getVisibleText(page, 'Open now')).toBeVisible();
  expect((await traveler.get('/account')).status).toBe(401);
  expect(await readLocalStorage(page)).not.toContain(order.pickupCode);
});
