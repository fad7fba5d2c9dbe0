import { planImport } from '../../../server/menuEditor/csv/planImport';
import { readTable } from '../../../server/menuEditor/csv/readTable';

const EMPTY_MENU = { restaurant: { id: 'restaurant' }, items: [] };

function planCsv(csv, mapping?) {
  const plan = planImport(EMPTY_MENU, readTable(Buffer.from(csv)), mapping);
  return { ...plan, items: plan.plannedItems.map(({ item }) => item) };
}

test.each([
  ['a byte-order mark', '\uFEFFname,price\nTea,2.30'],
  ['semicolons and a decimal comma', 'name;price\nTea;2,30'],
  ['a quoted decimal comma', 'name,price\nTea,"2,30"'],
  ['tabs', 'name\tprice\nTea\t$2.30'],
  ['other names, order and case', 'UNIT PRICE,Item_Name\n2.3,Tea'],
  ['spaces around cells', ' Name , Price ($) \n  Tea  , $ 2.30 '],
  [
    'extra columns',
    'SKU,Item #,Product,Cost price,Retail price,Tax\n7,8,Tea,0.40,2.30,Y',
  ],
  ['a title row', 'Menu; spring, 2027\n\nname,price\nTea,2.30'],
  ['a padded title row', 'Price list,,\nPrinted,2027,\nname,price,\nTea,2.30,'],
  ['a separator hint', 'sep=;\nname;price\nTea;2,30'],
  ['empty rows', '\n,\nname,price\n\n , \nTea,2.30\n,\n\n'],
  ['mixed line endings', 'name,price\r\nTea,2.30\r\n\n\r'],
  ['a repeated header', 'name,price\nTea,2.30\nname,price'],
  ['scientific notation', 'name,price\nTea,2.30E+00'],
  ['a column of cents', 'name,priceCents\nTea,230'],
])('reads a file with %s', (_kind, csv) => {
  expect(planCsv(csv)).toMatchObject({
    problems: [],
    items: [{ name: 'Tea', priceCents: 230 }],
  });
});

test('keeps commas, quotes, line breaks and accents in quoted text', () => {
  const { items } = planCsv(
    'name,price,description\n"Käse, 12""",5,"One\r\nTwo"',
  );
  expect(items).toMatchObject([{ name: 'Käse, 12"', description: 'One\nTwo' }]);
});

test.each([
  ['unquoted commas', 'Eggs, 2, any style,9.00,Hot', /more cells/],
  ['an unquoted decimal comma', 'Tea,2,30,', /more cells/],
  ['a missing cell', 'Tea,3', /only 2 of/],
  ['sizes in the price cell', 'Tea,S 3.00 / L 4.00,', /more than one price/],
  ['a price range', 'Tea,3-4,', /more than one price/],
  ['an ambiguous price', 'Tea,1.250,', /not a price/],
  ['a negative price', 'Tea,-2.30,', /not a price/],
  ['another currency', 'Tea,€2.30,', /US dollars/],
  ['a price above the limit', 'Tea,1000.01,', /at most \$1,000/],
  ['no price', 'Drinks,,', /price is missing/],
  ['no name', ',2.30,', /name is required/],
  ['a long name', `${'a'.repeat(121)},2.30,`, /120 characters/],
  ['an unclosed quote', '"Tea,2.30,\nPie,4.00,', /quotation mark/],
  ['a repeated item', 'BUN,3.00,', /already in row 2/],
  ['totals', 'Total,1.00,', /totals/],
])('reports a row with %s by its number', (_kind, line, message) => {
  expect(planCsv(`name,price,description\nBun,1.00,\n\n${line}`)).toMatchObject(
    {
      items: [{ name: 'Bun' }],
      problems: [{ row: 4, message: expect.stringMatching(message) }],
    },
  );
});

test.each([
  ['allergens', '', { allergens: null }],
  ['allergens', 'N/A', { allergens: null }],
  ['allergens', 'None', { allergens: [] }],
  [
    'allergens',
    'Tree nuts; dairy and EGG',
    { allergens: ['milk', 'eggs', 'tree_nuts'] },
  ],
  ['dietary', 'Gluten-free / vegan', { dietaryTags: ['vegan', 'gluten_free'] }],
  ['sold out', 'TRUE', { soldOut: true }],
  ['available', 'no', { soldOut: true }],
])('reads the %s cell %j', (header, cell, expected) => {
  expect(planCsv(`name,price,${header}\nTea,2.30,${cell}`).items).toMatchObject(
    [expected],
  );
});

test.each([
  ['allergens', 'nuts'],
  ['allergens', '?'],
  ['dietary', 'V'],
  ['sold out', 'maybe'],
  ['options (JSON)', 'Small'],
])('does not guess at the %s cell %j', (header, cell) => {
  expect(planCsv(`name,price,${header}\nTea,2.30,${cell}`)).toMatchObject({
    items: [],
    problems: [{ row: 2 }],
  });
});

describe.each([
  ['unknown headers', 'Karte\nGericht;Nr;Betrag\nTea;7;2,30'],
  ['two price columns', 'name,small price,large price\nTea,1.80,2.30'],
  ['no header', 'Tea,7,2.30'],
])('a file with %s', (_kind, csv) => {
  test('asks for a mapping', () => {
    expect(planCsv(csv)).toMatchObject({ needsMapping: true, items: [] });
  });

  test('is read with the given mapping', () => {
    expect(planCsv(csv, ['name', null, 'priceCents'])).toMatchObject({
      problems: [],
      items: [{ name: 'Tea', priceCents: 230 }],
    });
  });
});

test('reports a file with only a header', () => {
  expect(planCsv('name,price\n').problems).toEqual([
    { row: null, message: 'The file has no items.' },
  ]);
});

test.each([
  ['Windows-1252', Buffer.from('name,price\nKäse,2.30', 'latin1'), /CSV UTF-8/],
  ['UTF-16', Buffer.from('name,price\nTea,2.30', 'utf16le'), /CSV UTF-8/],
  ['a single column', 'name\nTea', /no columns/],
  ['too many columns', `name,price${',x'.repeat(199)}`, /200 columns/],
  [
    'an oversize row',
    `name,price\n"${'a'.repeat(600_000)}`,
    /Row 2 is too long/,
  ],
  ['too many items', `name,price${'\nTea,1'.repeat(10_001)}`, /too many rows/],
  [
    'too many empty rows',
    `name,price${'\n'.repeat(60_000)}Tea,1`,
    /too many rows/,
  ],
])('refuses a whole file for %s', (_kind, file, message) => {
  expect(() => planCsv(file)).toThrow(message);
});

test('reads quoted rows and numbers them across the chunks of a large file', () => {
  const description = `"${'Say ""hi"",\n'.repeat(20)}"`;
  const rows = Array.from(
    { length: 3000 },
    (_, index) => `Dish ${index},1,${description}`,
  );
  const plan = planCsv(
    ['name,price,description', ...rows, '"Tea,1,'].join('\n'),
  );
  expect(plan.items).toHaveLength(3000);
  expect(plan.problems).toEqual([
    { row: 3002, message: expect.stringContaining('quotation mark') },
  ]);
});
