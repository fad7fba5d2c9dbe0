import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { payWithTestCard } from './support/checkout';
import {
  fillFields,
  followNavigationLink,
  getDialog,
  pressButton,
} from './support/console';
import { expect, submitSignInForm, test } from './support/fixtures';
import { startImport } from './support/menuEditor';
import {
  addItem,
  chooseAirport,
  getButton,
  openCart,
  openCheckout,
} from './support/shopping';
import { getCurrentStep, getPickupCode } from './support/traveler';

const OPERATOR_EMAIL = 'first-operator@preboard.test';
const MANAGER_EMAIL = 'first-manager@preboard.test';
const MENU_CSV = 'name,price\nClam Chowder,$12.00\nSourdough Roll,$3.50\n';

test.use({ isSeeded: false });

test('an empty deployment reaches its first collected order through the product alone', async ({
  page,
  consolePage,
  server,
}) => {
  test.slow();
  const dialog = getDialog(consolePage);

  await test.step('the command makes the first operator', async () => {
    await promisify(execFile)(
      'npx',
      ['tsx', 'server/createOperator.ts', OPERATOR_EMAIL],
      {
        env: { ...process.env, DATABASE_URL: server.databaseUrl },
      },
    );
    await consolePage.goto('/console/');
    await submitSignInForm(consolePage, server, OPERATOR_EMAIL);
    await expect(consolePage.getByText('Add your first airport')).toBeVisible();
  });

  await test.step('the operator opens an airport', async () => {
    await pressButton(consolePage, 'Add airport');
    await fillFields(dialog, {
      'IATA code': 'sfo',
      Terminals: 'Terminal 1, Terminal 2',
    });
    await expect(dialog.getByLabel('Time zone')).toHaveValue(
      'America/Los_Angeles',
    );
    await pressButton(dialog, 'Add airport');
  });

  await test.step('the operator adds a restaurant', async () => {
    await pressButton(consolePage, 'Add restaurant');
    await fillFields(dialog, {
      Name: 'Fog Line Chowder',
      Cuisine: 'Seafood',
      'Pickup point': 'Left end of the counter',
      'Tax rate (%)': '9.375',
    });
    await dialog.getByLabel('Terminal').selectOption('Terminal 2');
    await pressButton(dialog, 'Add restaurant');
  });

  await test.step('the operator imports its menu', async () => {
    await startImport(consolePage, MENU_CSV);
    await pressButton(dialog, 'Import 2 items');
    await expect(dialog).toBeHidden();
  });

  await test.step('an invited manager signs in', async () => {
    await followNavigationLink(consolePage, 'Staff');
    await pressButton(consolePage, 'Invite');
    await dialog.getByLabel('E-mail address').fill(MANAGER_EMAIL);
    await dialog.getByLabel('Role').selectOption('Manager');
    await pressButton(dialog, 'Send invitation');
    await pressButton(consolePage, 'Sign out');
    await pressButton(dialog, 'Sign out');
    await submitSignInForm(consolePage, server, MANAGER_EMAIL);
  });

  await test.step('a traveler orders and pays', async () => {
    await chooseAirport(page, 'SFO');
    await getButton(page, 'Fog Line Chowder').click();
    await addItem(page, 'Clam Chowder');
    await openCart(page);
    await openCheckout(page);
    await submitSignInForm(page, server, 'first-traveler@preboard.test');
    await payWithTestCard(page);
    await expect(getCurrentStep(page)).toContainText('Placed');
  });

  await test.step('the kitchen hands the order over', async () => {
    await pressButton(consolePage, 'Accept');
    await pressButton(consolePage, 'Start');
    await pressButton(consolePage, 'Mark ready');
    await expect(getCurrentStep(page)).toContainText('Ready');
    await consolePage.keyboard.type(
      `${await getPickupCode(page).innerText()}\n`,
    );
    await pressButton(dialog, 'Hand over');
  });

  await expect(getCurrentStep(page)).toContainText('Collected');
  expect(await server.listPayments()).toMatchObject([
    { amountCents: 1313, state: 'captured' },
  ]);
});
