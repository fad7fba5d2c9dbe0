import { isSameTerminal } from '../../core/plans/terminalNames';
import { parseBoardingTime } from '../../core/wayfinding/boardingTime';
import {
  findFlightGate,
  isGateNameValid,
  listGateTerminals,
  normalizeGateName,
} from '../../core/wayfinding/gates';
import { buildGate, buildPlan } from '../support/planFixtures';

describe('gates', () => {
  const terminals = ['Terminal 1', 'Terminal 4', 'Terminal 5'];
  const plan = buildPlan([
    buildGate('5', [0, 0], { terminal: 'Terminal 1' }),
    buildGate('5', [500, 0], { terminal: 'Terminal 5' }),
    buildGate('B22', [250, 0], { terminal: 'Terminal 4' }),
  ]);

  test.each(['b7', ' B 7 ', 'Gate B-7', 'gate: b07', '#B7'])(
    '"%s" is gate B7',
    text => {
      expect(normalizeGateName(text)).toBe('B7');
    },
  );

  test.each(['B', 'B22/B24', 'DL1234', 'soon'])(
    '"%s" is not a gate name',
    text => {
      expect(isGateNameValid(plan, text)).toBe(false);
    },
  );

  test('a shared gate name lists each of its terminals', () => {
    expect(listGateTerminals(plan, '5', terminals)).toEqual([
      'Terminal 1',
      'Terminal 5',
    ]);
  });

  test("the flight's terminal decides between gates of one name", () => {
    expect(
      findFlightGate(plan, { gate: '5', terminal: 'Terminal 5' }, terminals),
    ).toBe(plan.gates[1]);
  });

  test("a gate in another terminal is not the flight's gate", () => {
    expect(
      findFlightGate(plan, { gate: 'B22', terminal: 'Terminal 5' }, terminals),
    ).toBeNull();
  });

  test('a door letter resolves to its gate', () => {
    expect(
      findFlightGate(plan, { gate: 'B22A', terminal: 'Terminal 4' }, terminals),
    ).toBe(plan.gates[2]);
  });
});

test.each([
  ['Harvey Milk Terminal 1', 'Terminal 1', true],
  ['T4', 'terminal 4', true],
  ['International Terminal', 'International', true],
  ['Terminal 1', 'Terminal 11', false],
  ['North Terminal', 'South Terminal', false],
  ['Terminal 1 Concourse A', 'Terminal 2 Concourse A', false],
])('isSameTerminal("%s", "%s") is %s', (first, second, expected) => {
  expect(isSameTerminal(first, second)).toBe(expected);
});

describe('boarding times', () => {
  function parseTime(text, dayOffset = null, now = '2027-01-11T12:00-05:00') {
    const result = parseBoardingTime(
      text,
      dayOffset,
      'America/New_York',
      Date.parse(now),
    );
    return result.ok ? result.value : result.error.code;
  }

  test.each([
    '3:45 PM',
    '3:45pm',
    '345p',
    '3.45 p.m.',
    '15:45',
    '1545',
    '15h45',
    ' 3:45 ',
    '03:45 PM',
    '15:45 pm',
  ])('"%s" at noon is 3:45 PM today', text => {
    expect(parseTime(text)).toBe(Date.parse('2027-01-11T15:45-05:00'));
  });

  test.each(['', 'soon', '25:00', '3:60', '3:5', '15:45 am'])(
    '"%s" is refused',
    text => {
      expect(parseTime(text)).toBe('time_invalid');
    },
  );

  test('a leading zero means the 24-hour clock', () => {
    expect(parseTime('06:10')).toBe(Date.parse('2027-01-12T06:10-05:00'));
  });

  test('12:15 AM is just after midnight', () => {
    expect(parseTime('12:15 am')).toBe(Date.parse('2027-01-12T00:15-05:00'));
  });

  test('boarding that began 10 minutes ago is not moved 12 hours ahead', () => {
    expect(parseTime('11:50')).toBe(Date.parse('2027-01-11T11:50-05:00'));
  });

  test('a chosen day with two readings needs AM or PM', () => {
    expect(parseTime('6:10', 1)).toBe('time_ambiguous');
  });

  test('a past time on a chosen day is refused', () => {
    expect(parseTime('9:00 am', 0)).toBe('time_passed');
  });

  test('a time after the change to daylight saving keeps its clock reading', () => {
    expect(parseTime('8 am', 1, '2027-03-13T12:00-05:00')).toBe(
      Date.parse('2027-03-14T08:00-04:00'),
    );
  });
});
