import fc from 'fast-check';
import moment from 'moment-timezone';
import {
  calculateAcceptDeadline,
  listPickupSlots,
  resolveAsapPickup,
  resolveScheduledPickup,
} from '../../core/pickup';
import { DAY_MS, MINUTE_MS } from '../../core/time';
import {
  buildDailyRestaurant,
  buildRestaurant,
  formatLocalTime,
  parseLocalTime,
  TIMEZONE,
} from './scheduleFixtures';

fc.configureGlobal({ seed: 20270108, numRuns: 100 });

const restaurant = buildDailyRestaurant('06:00', '23:00');

function listLocalSlots(rules, now) {
  return listPickupSlots(rules, parseLocalTime(now)).map(formatLocalTime);
}

describe('slots', () => {
  test('a period starts at opening + prep time, then follows quarter hours', () => {
    expect(
      listLocalSlots(
        { ...restaurant, prepMinutes: 12 },
        '2027-01-09 03:00',
      ).slice(0, 3),
    ).toEqual(['2027-01-09 06:12', '2027-01-09 06:15', '2027-01-09 06:30']);
  });

  test('while open, the first is the quarter hour at or after now + prep time', () => {
    expect(listLocalSlots(restaurant, '2027-01-09 12:01')[0]).toBe(
      '2027-01-09 12:30',
    );
  });

  test('closing time is the last slot of a period', () => {
    expect(listLocalSlots(restaurant, '2027-01-09 22:45').slice(0, 2)).toEqual([
      '2027-01-09 23:00',
      '2027-01-10 06:15',
    ]);
  });

  test('the last is at most 7 days ahead', () => {
    expect(listLocalSlots(restaurant, '2027-01-09 12:10').at(-1)).toBe(
      '2027-01-16 12:00',
    );
  });

  test('an all-day restaurant has no gap at midnight', () => {
    const allDay = buildDailyRestaurant('00:00', '00:00', { prepMinutes: 20 });
    expect(listLocalSlots(allDay, '2027-01-09 23:20').slice(0, 4)).toEqual([
      '2027-01-09 23:45',
      '2027-01-10 00:00',
      '2027-01-10 00:15',
      '2027-01-10 00:30',
    ]);
  });
});

describe('slots of any schedule', () => {
  const timeOfDay = fc
    .nat(287)
    .map(index => moment.utc(index * 5 * MINUTE_MS).format('HH:mm'));
  const anyRestaurant = fc
    .tuple(
      fc.array(
        fc.record({ day: fc.nat(6), open: timeOfDay, close: timeOfDay }),
      ),
      fc.integer({ min: 1, max: 90 }),
    )
    .map(([hours, prepMinutes]) => buildRestaurant(hours, { prepMinutes }));
  const anyTime = fc.integer({
    min: Date.parse('2027-01-01'),
    max: Date.parse('2028-01-01'),
  });
  const winterTime = fc.integer({
    min: Date.parse('2027-01-01'),
    max: Date.parse('2027-03-01'),
  });

  // An independent reading of the hours, by wall-clock comparison.
  function isWithinHours(hours, epochMs) {
    const local = moment.tz(epochMs, TIMEZONE);
    const time = local.format('HH:mm');
    return hours.some(({ day, open, close }) =>
      close > open
        ? local.day() === day && time >= open && time < close
        : (local.day() === day && time >= open) ||
          (local.day() === (day + 1) % 7 && time < close),
    );
  }

  test('they are strictly increasing', () => {
    fc.assert(
      fc.property(anyRestaurant, anyTime, (rules, now) => {
        const slots = listPickupSlots(rules, now);
        expect(slots).toEqual([...new Set(slots)].sort((a, b) => a - b));
      }),
    );
  });

  test('they lie between now + prep time and 7 days ahead', () => {
    fc.assert(
      fc.property(anyRestaurant, anyTime, (rules, now) => {
        const earliest = now + rules.prepMinutes * MINUTE_MS;
        expect(
          listPickupSlots(rules, now).filter(
            slot => slot < earliest || slot > now + 7 * DAY_MS,
          ),
        ).toEqual([]);
      }),
    );
  });

  test('the kitchen is open when preparation starts and ends', () => {
    fc.assert(
      fc.property(anyRestaurant, winterTime, (rules, now) => {
        const instants = listPickupSlots(rules, now).flatMap(slot => [
          slot - rules.prepMinutes * MINUTE_MS,
          slot - 1,
        ]);
        expect(
          instants.filter(instant => !isWithinHours(rules.hours, instant)),
        ).toEqual([]);
      }),
    );
  });
});

describe('ASAP', () => {
  test('it is now + prep time, rush minutes included', () => {
    const result = resolveAsapPickup(
      { ...restaurant, extraPrepMinutes: 10 },
      parseLocalTime('2027-01-09 12:07'),
    );
    expect(formatLocalTime(result.value)).toBe('2027-01-09 12:32');
  });

  test.each([
    ['05:59', false],
    ['22:30', true],
    ['22:37', false],
  ])('with 30 minutes of prep, availability at %s is %s', (time, expected) => {
    expect(
      resolveAsapPickup(
        { ...restaurant, prepMinutes: 30 },
        parseLocalTime(`2027-01-09 ${time}`),
      ).ok,
    ).toBe(expected);
  });
});

test.each([
  ['2027-01-09 22:45', 'slot_passed'],
  ['2027-01-10 03:00', 'slot_unavailable'],
  ['2027-01-10 12:07', 'slot_unavailable'],
  ['2027-01-17 12:00', 'slot_unavailable'],
])('at 22:31 a pickup at %s is refused as %s', (pickupAt, expectedCode) => {
  expect(
    resolveScheduledPickup(
      restaurant,
      parseLocalTime(pickupAt),
      parseLocalTime('2027-01-09 22:31'),
    ).error.code,
  ).toBe(expectedCode);
});

test.each([
  ['2027-01-09 12:00', '2027-01-09 12:10'],
  ['2027-01-09 23:30', '2027-01-10 06:10'],
])('an order placed at %s must be accepted by %s', (now, expected) => {
  expect(
    formatLocalTime(calculateAcceptDeadline(restaurant, parseLocalTime(now))),
  ).toBe(expected);
});
