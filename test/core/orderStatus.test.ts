import {
  canTravelerCancel,
  getTransitionPath,
  isOrderActive,
  ORDER_STATUSES,
} from '../../core/orderStatus';

function listReachableStatuses(from, actor) {
  return ORDER_STATUSES.filter(to => getTransitionPath(from, to, actor));
}

test('a forward jump passes through each status between', () => {
  expect(getTransitionPath('placed', 'ready', 'crew')).toEqual([
    'accepted',
    'preparing',
    'ready',
  ]);
});

test.each([
  ['placed', 'traveler', ['cancelled']],
  [
    'placed',
    'crew',
    ['accepted', 'preparing', 'ready', 'collected', 'rejected'],
  ],
  ['preparing', 'crew', ['ready', 'collected']],
  ['preparing', 'manager', ['ready', 'collected', 'cancelled']],
  ['collected', 'manager', []],
  ['cancelled', 'manager', []],
  ['rejected', 'manager', []],
])('from %s a %s can reach %j', (from, actor, expected) => {
  expect(listReachableStatuses(from, actor)).toEqual(expected);
});

test('a traveler can cancel only a placed order', () => {
  expect(ORDER_STATUSES.filter(canTravelerCancel)).toEqual(['placed']);
});

test.each([
  ['2027-01-09T15:59:00Z', true],
  ['2027-01-09T16:00:00Z', false],
])('at %s a ready order due at noon has active = %s', (now, expected) => {
  expect(
    isOrderActive(
      { status: 'ready', pickupAt: '2027-01-09T12:00:00Z' },
      Date.parse(now),
    ),
  ).toBe(expected);
});
