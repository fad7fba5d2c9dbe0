import {
  listRepeatableOrders,
  planReorder,
  suggestReorderPickup,
} from '../../core/reorder';
import { buildFakeOrder } from '../../dev/app/fakeApiData';
import { getSampleMenu } from '../../dev/sampleData';

const OAT_MILK = {
  id: 'oat',
  name: 'Oat milk',
  priceCents: 50,
  soldOut: false,
};
const MILK_GROUP = {
  id: 'milk',
  name: 'Milk',
  required: false,
  min: 0,
  max: 1,
  options: [OAT_MILK],
};
const LATTE = {
  ...getSampleMenu('Curbside Coffee').items[0],
  id: 'latte',
  name: 'Latte',
  priceCents: 400,
  soldOut: false,
  modifierGroups: [MILK_GROUP],
};
const PAST_LINE = {
  itemId: 'latte',
  name: 'Latte',
  optionIds: ['oat'],
  optionNames: ['Oat milk'],
  quantity: 2,
  unitCents: 450,
  note: 'Extra hot',
};

describe('planReorder', () => {
  test('keeps an unchanged line as it was ordered', () => {
    expect(planReorder([PAST_LINE], [LATTE])).toEqual({
      lines: [PAST_LINE],
      droppedMessages: [],
      hasPriceChanges: false,
    });
  });

  test('uses the current price and reports the change', () => {
    expect(
      planReorder([PAST_LINE], [{ ...LATTE, priceCents: 500 }]),
    ).toMatchObject({ lines: [{ unitCents: 550 }], hasPriceChanges: true });
  });

  test.each([
    ['Latte is no longer on the menu.', { id: 'other' }],
    ['Latte is sold out.', { soldOut: true }],
    [
      'An option you chose for Latte is no longer on the menu.',
      { modifierGroups: [] },
    ],
    [
      'Oat milk for Latte is sold out.',
      {
        modifierGroups: [
          { ...MILK_GROUP, options: [{ ...OAT_MILK, soldOut: true }] },
        ],
      },
    ],
    [
      'The choices for Latte have changed. Add it from the menu.',
      {
        modifierGroups: [
          MILK_GROUP,
          { ...MILK_GROUP, id: 'size', required: true, min: 1, options: [] },
        ],
      },
    ],
  ])('drops a line and says "%s"', (message, changes) => {
    expect(planReorder([PAST_LINE], [{ ...LATTE, ...changes }])).toMatchObject({
      lines: [],
      droppedMessages: [message],
    });
  });
});

describe('suggestReorderPickup', () => {
  // Open 05:00 to 14:00 in New York, with 15 minutes of prep.
  const { restaurant } = getSampleMenu('First Flight Diner');

  test.each([
    [
      'repeats a scheduled time on the next day',
      'scheduled',
      '2027-01-11T05:30-05:00',
      '2027-01-11T23:00-05:00',
      '2027-01-12T10:30:00.000Z',
    ],
    [
      'repeats a scheduled time later today',
      'scheduled',
      '2027-01-10T12:00-05:00',
      '2027-01-11T09:00-05:00',
      '2027-01-11T17:00:00.000Z',
    ],
    [
      'keeps the local time across a daylight-saving change',
      'scheduled',
      '2027-03-13T05:30-05:00',
      '2027-03-13T23:00-05:00',
      '2027-03-14T09:30:00.000Z',
    ],
    [
      'keeps ASAP while the restaurant is open',
      'asap',
      '2027-01-10T06:22-05:00',
      '2027-01-11T09:00-05:00',
      null,
    ],
    [
      "schedules an ASAP order's time while the restaurant is closed",
      'asap',
      '2027-01-11T06:22-05:00',
      '2027-01-11T23:00-05:00',
      '2027-01-12T11:15:00.000Z',
    ],
    [
      'suggests no slot for a time outside the current hours',
      'scheduled',
      '2027-01-10T18:00-05:00',
      '2027-01-11T23:00-05:00',
      null,
    ],
  ] as const)('%s', (_title, pickupType, pickupAt, now, expectedPickup) => {
    expect(
      suggestReorderPickup(
        { pickupType, pickupAt },
        restaurant,
        Date.parse(now),
      ),
    ).toBe(expectedPickup);
  });
});

describe('listRepeatableOrders', () => {
  test('lists identical orders once, keeping the newest', () => {
    const orders = ['newer', 'older'].map(id =>
      buildFakeOrder({ id, status: 'collected' }),
    );
    expect(listRepeatableOrders(orders)).toEqual([orders[0]]);
  });

  test('omits cancelled and rejected orders', () => {
    expect(
      listRepeatableOrders([
        buildFakeOrder({ status: 'cancelled' }),
        buildFakeOrder({ status: 'rejected' }),
      ]),
    ).toEqual([]);
  });
});
