import { STAFF_EMAILS } from '../../dev/sampleData';
import {
  getDialog,
  openRestaurantPage,
  pressButton,
} from '../e2e/support/console';
import { captureScreen, test } from '../e2e/support/fixtures';
import { selectCsvFile } from '../e2e/support/menuEditor';
import { BURGER_MENU } from '../e2e/support/traveler';
import { buildDailyHours } from '../support/fixtures';

test('menu editor', async ({ consolePage: page, server }) => {
  await openRestaurantPage(page, server, 'menu');
  await page.getByText('Classic Burger').waitFor();
  await captureScreen(page, 'console-menu');

  await pressButton(page, 'Edit Build Your Own Burger');
  await captureScreen(page, 'console-menu-item');
  await page
    .getByRole('group', { name: 'Option group 1' })
    .evaluate(group => group.scrollIntoView());
  await captureScreen(page, 'console-menu-item-options');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Edit category Burgers');
  await captureScreen(page, 'console-menu-category');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Add item');
  await pressButton(page, 'Save item');
  await captureScreen(page, 'console-menu-item-errors');
  await pressButton(page, 'Copy from another item');
  await captureScreen(page, 'console-menu-copy-group');
});

test('menu for crew', async ({ consolePage: page, server }) => {
  await openRestaurantPage(page, server, 'menu', STAFF_EMAILS.crew);
  await page.getByRole('switch', { name: 'Classic Burger available' }).click();
  await pressButton(page, 'Options of Build Your Own Burger');
  await pressButton(page, 'Avocado sold out');
  await page.getByText('1 option sold out').waitFor();
  await captureScreen(page, 'console-menu-crew');
});

test('menu with long names', async ({
  consolePage: page,
  server,
  operator,
}) => {
  await operator.post(
    `/partner/restaurants/${BURGER_MENU.restaurant.id}/items`,
    {
      name: 'Slow-Roasted Heritage Pork Shoulder Sandwich with Caramelized Onions and Chimichurri',
      category: 'Seasonal specials from the smokehouse',
      priceCents: 99_950,
    },
  );
  await openRestaurantPage(page, server, 'menu');
  await page.getByRole('button', { name: /^Seasonal specials/ }).click();
  await captureScreen(page, 'console-menu-long-names');
});

test('menu states', async ({ consolePage: page, server }) => {
  await server.db.deleteFrom('menuItems').execute();
  await page.route('**/partner/restaurants/*/menu', route => route.abort());
  await openRestaurantPage(page, server, 'menu');
  await page.getByText('This did not load').waitFor();
  await captureScreen(page, 'console-menu-error');

  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await page.getByText('No items yet').waitFor();
  await captureScreen(page, 'console-menu-empty');
});

test('menu import', async ({ consolePage: page, server }) => {
  await openRestaurantPage(page, server, 'menu');
  await pressButton(page, 'Import CSV');
  await captureScreen(page, 'console-import');

  await selectCsvFile(
    page,
    'name,price\nTea,S 3.00 / L 4.00\nEggs, any style,9.00\nPie,',
  );
  await page.getByText('3 problems to fix').waitFor();
  await captureScreen(page, 'console-import-problems');

  await selectCsvFile(
    page,
    [
      'PLU;Button text;Department;Eat-in price;To-go price',
      '101;Classic Burger;Burgers;13,00;12,50',
      '102;Hot Dog;Dogs and sides;8,50;8,00',
      '103;Onion Rings;Dogs and sides;6,00;5,50',
      '104;Apple Pie;Desserts;5,00;4,75',
    ].join('\n'),
  );
  await page.getByText('Tell us what the columns hold').waitFor();
  await captureScreen(page, 'console-import-mapping');

  await getDialog(page).getByLabel('Button text').selectOption('Name');
  await getDialog(page).getByLabel('Eat-in price').selectOption('Ignore');
  await page.getByText('2 new, 1 changed').waitFor();
  await captureScreen(page, 'console-import-preview');
});

test('settings', async ({ consolePage: page, server, operator }) => {
  await operator.patch(`/partner/restaurants/${BURGER_MENU.restaurant.id}`, {
    hours: [
      ...buildDailyHours('05:30', '14:00').slice(1, 6),
      { day: 5, open: '17:00', close: '02:00' },
      { day: 6, open: '00:00', close: '00:00' },
    ],
    closedDates: ['2027-11-25', '2027-12-25'],
  });
  await openRestaurantPage(page, server, 'settings');
  await page.getByRole('button', { name: 'Print sign' }).waitFor();
  await captureScreen(page, 'console-settings');

  const scrollToHeading = name =>
    page
      .getByRole('heading', { name })
      .evaluate(heading => heading.closest('section').scrollIntoView());
  await scrollToHeading('Pickup');
  await captureScreen(page, 'console-settings-pickup');

  await page.getByLabel('Tax rate').fill('9');
  await scrollToHeading('Opening hours');
  await captureScreen(page, 'console-settings-hours');
});
