import { describeOpenState, describeWeekHours } from '../../core/hoursText';

const TIMEZONE = 'America/New_York';
const parseJfkTime = (time: string) => Date.parse(`${time}-05:00`);
const MONDAY_EVENING = parseJfkTime('2027-01-11T20:00');

test.each([
  [{ isOpen: true, closesAt: null }, 'Open 24 hours'],
  [
    { isOpen: true, closesAt: parseJfkTime('2027-01-11T23:00') },
    'Open until 11:00 PM EST',
  ],
  [
    { isOpen: false, opensAt: parseJfkTime('2027-01-12T05:00') },
    'Closed · Opens Tue 5:00 AM EST',
  ],
  [{ isOpen: false, opensAt: null }, 'Closed'],
])('describeOpenState(%j) is "%s"', (state, expectedText) => {
  expect(describeOpenState(state, TIMEZONE, MONDAY_EVENING)).toBe(expectedText);
});

describe('describeWeekHours', () => {
  const schedule = {
    timezone: TIMEZONE,
    closedDates: [],
    hours: [
      { day: 1, open: '18:00', close: '02:00' },
      { day: 1, open: '06:30', close: '11:00' },
    ],
  };

  test("lists a day's periods in order", () => {
    expect(describeWeekHours(schedule, MONDAY_EVENING)[0]).toEqual({
      day: 'Today',
      periods: ['6:30 AM – 11:00 AM', '6:00 PM – 2:00 AM'],
    });
  });

  test('lists no period on a closed date', () => {
    const [today] = describeWeekHours(
      { ...schedule, closedDates: ['2027-01-11'] },
      MONDAY_EVENING,
    );

    expect(today.periods).toEqual([]);
  });
});
