import {
  createSignedInStaff,
  createSignedInUser,
} from '../../support/fixtures';
import { SIZE_GROUP } from '../../support/menuFixtures';
import { placeOrder } from '../../support/orders';
import { restaurant, server, setUpMenuTests } from './menuTestContext';

setUpMenuTests();

function patchItem(item, changes, staff = restaurant.manager) {
  return staff.patch(`/partner/items/${item.id}`, changes);
}

function markOptionSoldOut(item, optionId, staff = restaurant.manager) {
  return staff.patch(`/partner/items/${item.id}/options/${optionId}`, {
    soldOut: true,
  });
}

async function listOptions() {
  return (await restaurant.getMenu()).items[0].modifierGroups[0].options;
}

describe('items', () => {
  test('a new item states no allergens', async () => {
    expect(await restaurant.addItem()).toMatchObject({
      category: 'Menu',
      allergens: null,
    });
  });

  test('a change leaves the other fields as they were', async () => {
    const item = await restaurant.addItem({
      allergens: ['milk'],
      soldOut: true,
      modifierGroups: [SIZE_GROUP],
    });
    await patchItem(item, { priceCents: 300 });
    expect((await restaurant.getMenu()).items).toEqual([
      { ...item, priceCents: 300 },
    ]);
  });

  test('a change is recorded with its author', async () => {
    await patchItem(await restaurant.addItem(), { priceCents: 475 });
    const events = await server.db
      .selectFrom('auditEvents')
      .select('summary')
      .where('actorUserId', '=', restaurant.manager.user.id)
      .execute();
    expect(events).toContainEqual({ summary: 'Tea: price $2.30 to $4.75' });
  });

  test('a category cannot hold two items of one name', async () => {
    await restaurant.addItem({ name: 'Tea' });
    expect((await restaurant.addItem({ name: ' TEA ' })).code).toBe(
      'duplicate_item',
    );
  });

  test.each([
    [{ name: ' ' }, /name is required/],
    [{ name: 'a\0' }, /cannot be saved/],
    [{ priceCents: -1 }, /negative/],
    [{ priceCents: 1.5 }, /whole number/],
    [{ priceCents: 100_001 }, /at most \$1,000/],
    [{ price: 5 }, /no field/],
    [{ allergens: ['pollen'] }, /allergens/],
    [{ modifierGroups: [{ ...SIZE_GROUP, min: 2 }] }, /above the maximum/],
    [
      { modifierGroups: [{ ...SIZE_GROUP, min: 3, max: 3 }] },
      /number of options/,
    ],
    [
      { modifierGroups: [{ ...SIZE_GROUP, options: [] }] },
      /at least one option/,
    ],
    [{ modifierGroups: [SIZE_GROUP, SIZE_GROUP] }, /id of its own/],
  ])(
    'invalid change %# is refused with its reason',
    async (changes, message) => {
      const response = await patchItem(await restaurant.addItem(), changes);
      expect(response.status).toBe(400);
      expect(response.body.message).toMatch(message);
    },
  );

  test.each([
    [{ soldOut: true }, 200],
    [{ soldOut: true, priceCents: 1 }, 403],
  ])('crew sending %j get %i', async (changes, status) => {
    const crew = await createSignedInStaff(server, 'crew', restaurant.id);
    expect(
      (await patchItem(await restaurant.addItem(), changes, crew)).status,
    ).toBe(status);
  });

  test('editing and deleting an item leaves past orders unchanged', async () => {
    const item = await restaurant.addItem();
    const traveler = await createSignedInUser(server);
    const order = await placeOrder(traveler, item);
    await patchItem(item, { name: 'Chai', priceCents: 900 });
    await restaurant.manager.delete(`/partner/items/${item.id}`);
    expect(await restaurant.listItemPaths()).toEqual([]);
    expect((await traveler.get(`/orders/${order.id}`)).body).toEqual(order);
  });
});

describe('options', () => {
  let item;
  beforeEach(async () => {
    item = await restaurant.addItem({ modifierGroups: [SIZE_GROUP] });
  });

  test('crew mark a single option sold out', async () => {
    await markOptionSoldOut(
      item,
      'large',
      await createSignedInStaff(server, 'crew', restaurant.id),
    );
    expect(await listOptions()).toMatchObject([
      { soldOut: false },
      { soldOut: true },
    ]);
  });

  test('concurrent changes to two options both hold', async () => {
    await Promise.all([
      markOptionSoldOut(item, 'small'),
      markOptionSoldOut(item, 'large'),
    ]);
    expect(await listOptions()).toMatchObject([
      { soldOut: true },
      { soldOut: true },
    ]);
  });

  test('an unknown option is a 404', async () => {
    expect((await markOptionSoldOut(item, 'huge')).status).toBe(404);
  });

  test('editing a group keeps the ids and states of its remaining options', async () => {
    await markOptionSoldOut(item, 'large');
    const options = [
      { name: 'small', priceCents: 0 },
      { name: 'Large', priceCents: 200 },
      { id: 'large', name: 'Medium', priceCents: 100 },
    ];
    await patchItem(item, { modifierGroups: [{ ...SIZE_GROUP, options }] });
    expect(await listOptions()).toMatchObject([
      { id: 'small', soldOut: false },
      { id: expect.stringMatching(/^[\da-f-]{36}$/), soldOut: false },
      { id: 'large', soldOut: true },
    ]);
  });
});

describe('categories and order', () => {
  let coffee;
  const buildCategoryPath = name =>
    `${restaurant.path}/categories?name=${name}`;

  beforeEach(async () => {
    await restaurant.addItem({ category: 'Drinks', name: 'Tea' });
    await restaurant.addItem({ category: 'Bakery', name: 'Bun' });
    coffee = await restaurant.addItem({ category: 'drinks', name: 'Coffee' });
  });

  test('a new item is the last of its category, whatever the case typed', async () => {
    expect(await restaurant.listItemPaths()).toEqual([
      'Drinks/Tea',
      'Drinks/Coffee',
      'Bakery/Bun',
    ]);
  });

  test('an item moves within its category', async () => {
    await restaurant.manager.post(`/partner/items/${coffee.id}/move`, {
      index: 0,
    });
    expect(await restaurant.listItemPaths()).toEqual([
      'Drinks/Coffee',
      'Drinks/Tea',
      'Bakery/Bun',
    ]);
  });

  test('an item moves to the end of another category', async () => {
    await patchItem(coffee, { category: 'Bakery' });
    expect(await restaurant.listItemPaths()).toEqual([
      'Drinks/Tea',
      'Bakery/Bun',
      'Bakery/Coffee',
    ]);
  });

  test.each([
    [{ index: 1 }, ['Bakery/Bun', 'Drinks/Tea', 'Drinks/Coffee']],
    [{ name: 'Hot' }, ['Hot/Tea', 'Hot/Coffee', 'Bakery/Bun']],
    [{ name: 'bakery' }, ['Bakery/Tea', 'Bakery/Coffee', 'Bakery/Bun']],
  ])('a category takes the change %j', async (changes, expectedPaths) => {
    await restaurant.manager.patch(buildCategoryPath('Drinks'), changes);
    expect(await restaurant.listItemPaths()).toEqual(expectedPaths);
  });

  test('a merge that would repeat a name is refused', async () => {
    await restaurant.addItem({ category: 'Bakery', name: 'Tea' });
    const response = await restaurant.manager.patch(
      buildCategoryPath('Drinks'),
      { name: 'Bakery' },
    );
    expect(response.status).toBe(409);
  });

  test('deleting a category deletes its items', async () => {
    await restaurant.manager.delete(buildCategoryPath('Drinks'));
    expect(await restaurant.listItemPaths()).toEqual(['Bakery/Bun']);
  });
});
