import { getOpenState } from '../../core/hours';
import { formatDayAndTime, formatRelativeDay } from '../../core/time';
import {
  buildDailyRestaurant,
  buildRestaurant,
  parseLocalTime,
  TIMEZONE,
} from './scheduleFixtures';

const saturdayNight = buildRestaurant([
  { day: 6, open: '18:00', close: '02:00' },
]);

test.each([
  ['2027-01-09 01:00', false],
  ['2027-01-09 18:00', true],
  ['2027-01-10 01:00', true],
  ['2027-01-10 02:00', false],
])('with Saturday 18:00-02:00, open at %s is %s', (time, expected) => {
  expect(getOpenState(saturdayNight, parseLocalTime(time)).isOpen).toBe(
    expected,
  );
});

test('00:00-00:00 on every day never closes', () => {
  expect(
    getOpenState(
      buildDailyRestaurant('00:00', '00:00'),
      parseLocalTime('2027-01-09 23:59'),
    ),
  ).toEqual({ isOpen: true, closesAt: null });
});

test('periods that touch are one period', () => {
  const restaurant = buildRestaurant([
    { day: 6, open: '11:00', close: '15:00' },
    { day: 6, open: '06:00', close: '11:00' },
  ]);
  expect(
    getOpenState(restaurant, parseLocalTime('2027-01-09 10:00')).closesAt,
  ).toBe(parseLocalTime('2027-01-09 15:00'));
});

test('a closed date moves the next opening to the day after', () => {
  const restaurant = buildDailyRestaurant('06:00', '22:00', {
    closedDates: ['2027-01-09'],
  });
  expect(getOpenState(restaurant, parseLocalTime('2027-01-09 12:00'))).toEqual({
    isOpen: false,
    opensAt: parseLocalTime('2027-01-10 06:00'),
  });
});

test('a restaurant with no hours has no next opening', () => {
  expect(
    getOpenState(buildRestaurant([]), parseLocalTime('2027-01-09 12:00')),
  ).toEqual({ isOpen: false, opensAt: null });
});

test.each([
  ['2027-03-13 23:00', '2027-03-14T10:00:00Z'],
  ['2027-11-06 23:00', '2027-11-07T11:00:00Z'],
  ['2035-07-01 23:00', '2035-07-02T10:00:00Z'],
])('the 06:00 opening after %s follows daylight saving', (now, expected) => {
  expect(
    getOpenState(buildDailyRestaurant('06:00', '22:00'), parseLocalTime(now))
      .opensAt,
  ).toBe(Date.parse(expected));
});

test('an instant is formatted in airport time with its label', () => {
  expect(formatDayAndTime('2027-01-09T04:30:00Z', TIMEZONE)).toBe(
    'Fri, Jan 8, 11:30 PM EST',
  );
});

test("tomorrow follows the airport's calendar", () => {
  expect(
    formatRelativeDay(
      parseLocalTime('2027-01-10 05:30'),
      TIMEZONE,
      parseLocalTime('2027-01-09 23:00'),
    ),
  ).toBe('Tomorrow');
});
