import { STAFF_EMAILS } from '../../dev/sampleData';
import {
  followNavigationLink,
  getColumn,
  getDialog,
  openBoard,
  openConsole,
  openRestaurantPage,
  pressButton,
  RESTAURANT_PATH,
  test,
} from './support/console';
import { expect, submitSignInForm } from './support/fixtures';
import { BURGER_MENU, placeBurgerOrder } from './support/traveler';

test('signing in opens the requested page', async ({
  consolePage: page,
  server,
}) => {
  await page.goto(`${RESTAURANT_PATH}/reports`);

  await submitSignInForm(page, server, STAFF_EMAILS.manager);

  await expect(page.getByRole('heading', { name: 'Reports' })).toBeVisible();
});

test("crew can neither see nor open a manager's pages", async ({
  consolePage: page,
  server,
}) => {
  await openRestaurantPage(page, server, 'reports', STAFF_EMAILS.crew);

  await expect(page.getByRole('navigation').getByRole('link')).toHaveText([
    'Board',
    'History',
    'Menu',
  ]);
  await expect(
    page.getByRole('heading', { name: 'You do not have access' }),
  ).toBeVisible();
});

test('removed crew lose the open board at once', async ({
  consolePage: page,
  server,
  operator,
}) => {
  const staffPath = `/partner/restaurants/${BURGER_MENU.restaurant.id}/staff`;
  const crew = (await operator.get(staffPath)).body.find(
    ({ role }) => role === 'crew',
  );
  await openBoard(page, server);

  await operator.delete(`${staffPath}/${crew.id}`);

  await expect(
    page.getByRole('heading', { name: 'You do not have access' }),
  ).toBeVisible();
});

test('an ended session leads to Sign-in with a warning', async ({
  consolePage: page,
  server,
}) => {
  await openConsole(page, server, STAFF_EMAILS.operator);
  await expect(page.getByRole('table', { name: 'Airports' })).toBeVisible();

  await server.db.deleteFrom('sessions').execute();
  await page.reload();

  await expect(page.getByRole('alert')).toContainText('You were signed out');
});

test('signing out revokes the session', async ({
  consolePage: page,
  server,
}) => {
  await openBoard(page, server);

  await pressButton(page, 'Sign out');
  await pressButton(getDialog(page), 'Sign out');

  await expect(
    page.getByRole('heading', { name: 'Sign in to the console' }),
  ).toBeVisible();
  expect(await server.db.selectFrom('sessions').selectAll().execute()).toEqual(
    [],
  );
});

test("switching restaurant leaves the first one's orders behind", async ({
  consolePage: page,
  server,
  traveler,
}) => {
  await placeBurgerOrder(traveler);
  await openBoard(page, server, STAFF_EMAILS.operator);

  await page.getByRole('button', { name: 'Switch restaurant' }).click();
  await page.keyboard.type('jfk red-eye');
  await expect(getDialog(page).getByRole('listitem')).toHaveCount(1);
  await getDialog(page).getByRole('listitem').click();

  await expect(page.getByRole('banner')).toContainText('Red-Eye Noodles');
  await expect(getColumn(page, 'New')).toContainText('New orders appear here');
});

test('Escape asks before it discards typed text', async ({
  consolePage: page,
  server,
}) => {
  await openConsole(page, server, STAFF_EMAILS.manager);
  await followNavigationLink(page, 'Staff');
  await pressButton(page, 'Invite');
  await page.keyboard.type('cook@');

  await page.keyboard.press('Escape');
  await expect(getDialog(page)).toHaveAccessibleName('Discard your changes?');
  await page.keyboard.press('Escape');

  await expect(page.getByLabel('E-mail address')).toHaveValue('cook@');
  await expect(page.getByLabel('E-mail address')).toBeFocused();
});
