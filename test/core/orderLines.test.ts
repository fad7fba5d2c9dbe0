import { buildOrderLine } from '../../core/orderLines';

const OPTION_IDS = ['a', 'b', 'c', 'd', 'e'];

function buildItem(
  rule = { required: false, min: 0, max: 5 },
  soldOutOptionId = '',
) {
  const options = OPTION_IDS.map(id => ({
    id,
    name: id.toUpperCase(),
    priceCents: 50,
    soldOut: id === soldOutOptionId,
  }));
  return {
    id: 'item',
    name: 'Bowl',
    priceCents: 900,
    soldOut: false,
    modifierGroups: [{ id: 'group', name: 'Toppings', ...rule, options }],
  };
}

function getErrorCode(item, optionIds) {
  return buildOrderLine(item, { optionIds, quantity: 1 }).error?.code;
}

function listValidCounts(rule) {
  return [0, 1, 2, 3, 4, 5].filter(
    count => !getErrorCode(buildItem(rule), OPTION_IDS.slice(0, count)),
  );
}

test('a line is priced with its options in menu order', () => {
  expect(
    buildOrderLine(buildItem(), {
      optionIds: ['c', 'a'],
      quantity: 2,
      note: '',
    }).value,
  ).toEqual({
    itemId: 'item',
    name: 'Bowl',
    optionIds: ['a', 'c'],
    optionNames: ['A', 'C'],
    quantity: 2,
    unitCents: 1000,
    note: null,
  });
});

test('a required single choice takes exactly one option', () => {
  expect(listValidCounts({ required: true, min: 1, max: 1 })).toEqual([1]);
});

test('a required group with a minimum of zero still needs a choice', () => {
  expect(listValidCounts({ required: true, min: 0, max: 2 })).toEqual([1, 2]);
});

test('an optional group takes nothing or at least its minimum', () => {
  expect(listValidCounts({ required: false, min: 3, max: 4 })).toEqual([
    0, 3, 4,
  ]);
});

test.each([
  ['a removed item', undefined, [], 'item_unavailable'],
  ['a sold-out item', { ...buildItem(), soldOut: true }, [], 'item_sold_out'],
  ['an unknown option', buildItem(), ['z'], 'option_unavailable'],
  ['a sold-out option', buildItem(undefined, 'b'), ['b'], 'option_sold_out'],
  ['a repeated option', buildItem(), ['a', 'a'], 'invalid_selection'],
])('%s is refused', (_name, item, optionIds, expectedCode) => {
  expect(getErrorCode(item, optionIds)).toBe(expectedCode);
});
