import Papa from 'papaparse';
import { MAX_IMPORT_BYTES } from '../../../core/api/menuImport';
import { announceUpload } from '../../support/announceUpload';
import {
  createManagedRestaurant,
  SIZE_GROUP,
} from '../../support/menuFixtures';
import { restaurant, server, setUpMenuTests } from './menuTestContext';

const MENU_CSV =
  'category,name,price\nDrinks,Tea,2.30\nBakery,Bun,3\ndrinks,Coffee,4';

setUpMenuTests();

describe('import', () => {
  test("adds the items in the file's order, grouped by category", async () => {
    await restaurant.importCsv(MENU_CSV);
    expect(await restaurant.listItemPaths()).toEqual([
      'Drinks/Tea',
      'Drinks/Coffee',
      'Bakery/Bun',
    ]);
  });

  test('a preview says what each row would change', async () => {
    await restaurant.addItem({ category: 'Drinks', name: 'Tea' });
    await restaurant.addItem({ category: 'Bakery', name: 'Bun' });
    expect((await restaurant.previewCsv(MENU_CSV)).items).toMatchObject([
      { row: 2, action: 'none' },
      { row: 3, action: 'update', changes: 'price $2.30 to $3.00' },
      { row: 4, action: 'create', name: 'Coffee', priceCents: 400 },
    ]);
  });

  test('a preview changes nothing', async () => {
    await restaurant.previewCsv(MENU_CSV);
    expect(await restaurant.listItemPaths()).toEqual([]);
  });

  test.each([
    [
      'one bad row',
      `${MENU_CSV}\nDrinks,Juice,ask`,
      /Nothing was imported. Row 5/,
    ],
    [
      'Windows-1252 text',
      Buffer.from(`${MENU_CSV}\nDeli,Käse,5`, 'latin1'),
      /Save As/,
    ],
    ['no content', '', /empty/],
  ])('a file with %s imports nothing', async (_kind, file, message) => {
    expect((await restaurant.importCsv(file)).body.message).toMatch(message);
    expect(await restaurant.listItemPaths()).toEqual([]);
  });

  test('importing a file twice at once makes no duplicates', async () => {
    const responses = await Promise.all([
      restaurant.importCsv(MENU_CSV),
      restaurant.importCsv(MENU_CSV),
    ]);
    expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
    expect(await restaurant.listItemPaths()).toHaveLength(3);
  });

  test('a price list changes only the prices that it lists', async () => {
    const tea = await restaurant.addItem({
      category: 'Drinks',
      soldOut: true,
      allergens: ['milk'],
      modifierGroups: [SIZE_GROUP],
    });
    const bun = await restaurant.addItem({ name: 'Bun' });
    await restaurant.importCsv('name,price\nTea,9');
    expect((await restaurant.getMenu()).items).toEqual([
      { ...tea, priceCents: 900 },
      bun,
    ]);
  });

  test('a name found in two categories is a problem', async () => {
    await restaurant.addItem({ category: 'Hot' });
    await restaurant.addItem({ category: 'Iced' });
    const { problems } = await restaurant.previewCsv('name,price\nTea,9');
    expect(problems).toEqual([
      { row: 2, message: expect.stringContaining('Several categories') },
    ]);
  });

  test('takes a column mapping', async () => {
    await restaurant.importCsv('A,B,C\n2.30,x,Tea', 'columns=priceCents,,name');
    expect(await restaurant.listItemPaths()).toEqual(['Menu/Tea']);
  });

  test('imports 5,000 rows', async () => {
    const rows = Array.from(
      { length: 5000 },
      (_, index) => `Dish ${index},4.50,Section ${index % 50}`,
    );
    await restaurant.importCsv(['name,price,category', ...rows].join('\n'));
    expect(await restaurant.listItemPaths()).toHaveLength(5000);
  });

  test('refuses an oversize file before reading it', async () => {
    const response = await announceUpload(
      `${server.url}${restaurant.path}/menu/import`,
      restaurant.manager.token,
      'text/csv',
      MAX_IMPORT_BYTES + 1,
    );
    expect(response).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('5 MB') },
    });
  });
});

describe('export', () => {
  const FORMULA_NAMES = ['=1+1', '+Extra', '-2+3', '@SUM(A1)', "'=quoted"];

  beforeEach(async () => {
    await restaurant.addItem({
      name: 'Käse, "aged"',
      description: '=A1\nSecond line; more',
      soldOut: true,
      dietaryTags: ['vegetarian', 'gluten_free'],
      allergens: ['milk', 'tree_nuts'],
      modifierGroups: [SIZE_GROUP],
    });
    await restaurant.addItem({ name: 'Water', allergens: [] });
    for (const name of FORMULA_NAMES) {
      await restaurant.addItem({ name });
    }
  });

  test('no cell can run as a formula', async () => {
    const cells = Papa.parse(String(await restaurant.exportCsv())).data.flat();
    expect(cells).toContain("'=1+1");
    expect(cells.filter(cell => /^\s*[=+\-@]/.test(cell))).toEqual([]);
  });

  test('importing an export changes nothing', async () => {
    const { items, problems } = await restaurant.previewCsv(
      await restaurant.exportCsv(),
    );
    expect(problems).toEqual([]);
    expect(items.map(item => item.action)).toEqual(Array(7).fill('none'));
  });

  test('an export recreates the menu at another restaurant', async () => {
    const copy = await createManagedRestaurant(server);
    await copy.importCsv(await restaurant.exportCsv());
    const omitIds = ({ items }) =>
      JSON.parse(JSON.stringify(items), (key, value) =>
        key === 'id' || key === 'restaurantId' ? undefined : value,
      );
    expect(omitIds(await copy.getMenu())).toEqual(
      omitIds(await restaurant.getMenu()),
    );
  });

  test('a row renamed in a spreadsheet renames its item', async () => {
    const csv = String(await restaurant.exportCsv()).replace('Water', 'Soda');
    expect((await restaurant.previewCsv(csv)).items[1].changes).toBe(
      'name “Water” to “Soda”',
    );
  });

  test('a row copied in a spreadsheet adds an item', async () => {
    const csv = String(await restaurant.exportCsv()).replace(
      /Menu,Water.*\r\n/,
      line => line.replace('Water', 'Soda') + line,
    );
    expect((await restaurant.previewCsv(csv)).items.slice(1, 3)).toMatchObject([
      { name: 'Soda', action: 'create' },
      { name: 'Water', action: 'none' },
    ]);
  });
});
