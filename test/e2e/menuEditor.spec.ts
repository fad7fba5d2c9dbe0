import { readFile } from 'node:fs/promises';
import { MAX_IMPORT_BYTES } from '../../core/api/menuImport';
import { getSampleItem, STAFF_EMAILS } from '../../dev/sampleData';
import { createBlankPicture } from '../support/menuFixtures';
import {
  fillFields,
  getDialog,
  openRestaurantPage,
  pressButton,
} from './support/console';
import { expect, test } from './support/fixtures';
import { fetchPublicItem, selectFile, startImport } from './support/menuEditor';
import { BURGER_MENU } from './support/traveler';

test('crew can mark an item sold out but not edit it', async ({
  consolePage: page,
  server,
}) => {
  await openRestaurantPage(page, server, 'menu', STAFF_EMAILS.crew);
  await page.getByRole('switch', { name: 'Hot Dog available' }).click();
  await expect
    .poll(() => fetchPublicItem(server, 'Hot Dog'))
    .toMatchObject({ soldOut: true });
  await expect(
    page.getByRole('button', { name: /^(Edit|Add|Import|Move)/ }),
  ).toHaveCount(0);
});

test.describe('a manager', () => {
  test.beforeEach(({ consolePage, server }) =>
    openRestaurantPage(consolePage, server, 'menu'),
  );

  test('adds an item with a photo, allergens and options', async ({
    consolePage: page,
    server,
  }) => {
    const dialog = getDialog(page);
    await pressButton(page, 'Add item');
    await fillFields(dialog, {
      Name: 'Sundae',
      'Price ($)': '$6.50',
      Category: 'Desserts',
    });
    await selectFile(
      dialog,
      'sundae.png',
      'image/png',
      await createBlankPicture(200, 200).png().toBuffer(),
    );
    await dialog.getByAltText('Photo preview').waitFor();
    await dialog.getByLabel('Milk').check();
    await pressButton(dialog, 'Add option group');
    await dialog.getByLabel('Required').check();
    await pressButton(dialog, 'Add option');
    await fillFields(dialog, {
      'Group name': 'Sauce',
      'Option 1 name': 'Fudge',
      'Option 2 name': 'Caramel',
      'Option 2 extra charge ($)': '0.75',
    });
    await pressButton(dialog, 'Save item');

    await expect(page.getByRole('region', { name: 'Desserts' })).toContainText(
      '$6.50',
    );
    expect(await fetchPublicItem(server, 'Sundae')).toMatchObject({
      imageUrl: expect.stringMatching(/^\/images\//),
      allergens: ['milk'],
      modifierGroups: [
        {
          name: 'Sauce',
          required: true,
          options: [{ priceCents: 0 }, { priceCents: 75 }],
        },
      ],
    });
  });

  test("edits an item without undoing a colleague's changes", async ({
    consolePage: page,
    server,
    operator,
  }) => {
    const item = getSampleItem(BURGER_MENU, 'Build Your Own Burger');
    const [beef, chicken, plantBased] = item.modifierGroups[0].options;
    await pressButton(page, `Edit ${item.name}`);
    await operator.patch(`/partner/items/${item.id}`, { priceCents: 1400 });
    await operator.patch(`/partner/items/${item.id}/options/${beef.id}`, {
      soldOut: true,
    });
    const group = page.getByRole('group', { name: 'Option group 1' });
    await pressButton(group, 'Move option 1 down');
    await fillFields(group, { 'Option 2 name': 'Angus' });
    await pressButton(page, 'Save item');
    await expect(page.getByRole('dialog')).toBeHidden();

    const savedItem = await fetchPublicItem(server, item.name);
    expect(savedItem.priceCents).toBe(1400);
    expect(savedItem.modifierGroups[0].options).toEqual([
      chicken,
      { ...beef, name: 'Angus', soldOut: true },
      plantBased,
    ]);
  });

  test('sees a broken group rule beside its field', async ({
    consolePage: page,
  }) => {
    await pressButton(page, 'Edit Fountain Soda');
    await fillFields(getDialog(page), { Minimum: '3' });
    await pressButton(page, 'Save item');
    await expect(page.getByLabel('Minimum')).toHaveAccessibleDescription(
      /above the maximum/,
    );
  });

  test('keeps the typed text when a save is refused', async ({
    consolePage: page,
  }) => {
    await pressButton(page, 'Edit Garden Burger');
    await fillFields(getDialog(page), { Name: 'Classic Burger' });
    await pressButton(page, 'Save item');
    await expect(getDialog(page).getByRole('alert')).toContainText(
      'already has an item',
    );
    await expect(getDialog(page).getByLabel('Name')).toHaveValue(
      'Classic Burger',
    );
  });

  test('reorders categories and items', async ({ consolePage: page }) => {
    await pressButton(page, 'Move category Dogs and sides up');
    await expect(page.locator('h3').first()).toHaveText('Hot Dog');
    await pressButton(page, 'Move Hot Dog down');
    await expect(page.locator('h3').first()).toHaveText('Sea Salt Fries');
  });

  test('deletes an item after confirming', async ({
    consolePage: page,
    server,
  }) => {
    await pressButton(page, 'Edit Hot Dog');
    await pressButton(page, 'Delete item');
    await pressButton(page, 'Delete');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    expect(await fetchPublicItem(server, 'Hot Dog')).toBeUndefined();
  });

  test('maps unknown columns, previews and imports', async ({
    consolePage: page,
    server,
  }) => {
    await startImport(page, 'Gericht;Betrag\nHot Dog;8,50\nKäse;2,30');
    await page.getByLabel('Gericht').selectOption('Name');
    await page.getByLabel('Betrag').selectOption('Price');
    await expect(page.getByRole('table', { name: 'Changes' })).toContainText(
      'price $8.00 to $8.50',
    );
    await pressButton(page, 'Import 2 items');
    await expect(page.getByText('2 items imported')).toBeVisible();
    expect(await fetchPublicItem(server, 'Käse')).toMatchObject({
      priceCents: 230,
    });
  });

  test('cannot import a file with a problem', async ({ consolePage: page }) => {
    await startImport(page, 'name,price\nPie,4\nTea,S 3.00 / L 4.00');
    await expect(page.getByRole('table', { name: 'Problems' })).toContainText(
      /Row\s3.*more than one price/,
    );
    await expect(
      page.getByRole('button', { name: 'Import', exact: true }),
    ).toBeDisabled();
  });

  test('is told the limit for an oversize file', async ({
    consolePage: page,
  }) => {
    await startImport(page, Buffer.alloc(MAX_IMPORT_BYTES + 1));
    await expect(getDialog(page).getByRole('alert')).toContainText(
      'at most 5 MB',
    );
  });

  test('exports a file that imports with no change', async ({
    consolePage: page,
  }) => {
    const download = page.waitForEvent('download');
    await pressButton(page, 'Export CSV');
    await startImport(page, await readFile(await (await download).path()));
    await expect(
      page.getByText('Your menu already matches this file.'),
    ).toBeVisible();
  });
});
