import { MINUTE_MS } from '../../core/time';
import {
  assessFlightFit,
  findEarliestPickup,
  findWalkToGate,
} from '../../core/wayfinding/walkToGate';
import {
  buildGate,
  buildPlan,
  buildPoint,
  buildRectangle,
  buildWalkway,
  getCoordinates,
} from '../support/planFixtures';

/** The walk from a counter at `meters` to the plan's first gate. */
function findWalk(features, meters, overrides = {}) {
  const plan = buildPlan(features);
  const counter = {
    terminal: 'Terminal 1',
    pickupZone: 'after_security',
    floor: 1,
    pinPlaced: true,
    ...getCoordinates(meters),
    ...overrides,
  };
  return findWalkToGate(counter, {
    plan,
    terminal: 'Terminal 1',
    gate: plan.gates[0],
  });
}

const CORRIDOR = [buildWalkway(1, [0, 0], [360, 0]), buildGate('A1', [360, 0])];

describe('walk times', () => {
  test('360 m of corridor takes 5 minutes', () => {
    expect(findWalk(CORRIDOR, [0, 0]).route).toMatchObject({
      meters: 360,
      minutes: 5,
    });
  });

  test('a part of a minute counts as a whole one', () => {
    expect(findWalk(CORRIDOR, [280, 0]).route).toMatchObject({
      meters: 80,
      minutes: 2,
    });
  });

  test('a counter at the gate is 1 minute away', () => {
    expect(findWalk(CORRIDOR, [360, 0]).route.minutes).toBe(1);
  });

  test('the route follows a corner instead of the 500 m diagonal', () => {
    const features = [
      buildWalkway(1, [0, 0], [300, 0], [300, 400]),
      buildGate('A1', [300, 400]),
    ];
    expect(findWalk(features, [0, 0]).route).toMatchObject({
      meters: 700,
      minutes: 10,
    });
  });

  test('the steps onto and off the walkway count', () => {
    const features = [
      buildWalkway(1, [0, 0], [500, 0]),
      buildGate('A1', [300, -20]),
    ];
    expect(findWalk(features, [200, 10]).route.meters).toBe(10 + 100 + 20);
  });

  test('the shorter side of a loop is taken', () => {
    const features = [
      buildWalkway(1, [0, 0], [300, 0], [300, 100], [0, 100], [0, 0]),
      buildGate('A1', [100, 100]),
    ];
    expect(findWalk(features, [50, 0]).route.meters).toBe(50 + 100 + 100);
  });

  test('a walkway that ends a meter from the middle of another joins it', () => {
    const features = [
      buildWalkway(1, [0, 0], [400, 0]),
      buildWalkway(1, [150, 1], [150, 200]),
      buildGate('A1', [150, 200]),
    ];
    expect(findWalk(features, [0, 0]).route.meters).toBe(350);
  });
});

describe('another floor', () => {
  const floors = [
    buildWalkway(1, [0, 0], [144, 0]),
    buildWalkway(2, [100, 0], [144, 0]),
    buildWalkway(3, [0, 0], [144, 0]),
    buildGate('A1', [0, 0], { level: 3 }),
  ];
  const elevator = buildPoint('elevator', [144, 0], { levels: [1, 2, 3] });

  test('the walk goes by the link and adds a minute a level', () => {
    expect(findWalk([...floors, elevator], [0, 0]).route).toMatchObject({
      meters: 288,
      minutes: 4 + 2,
    });
  });

  test('the route has no leg on a level that the elevator only passes', () => {
    const { legs } = findWalk([...floors, elevator], [0, 0]).route;
    expect(legs.map(leg => leg.level)).toEqual([1, 3]);
  });

  test('without a link the gate overhead is unreachable', () => {
    expect(findWalk(floors, [0, 0]).route).toBeNull();
  });
});

describe('no walk time is given', () => {
  test('for a gate on a disconnected walkway', () => {
    const features = [
      buildWalkway(1, [0, 0], [100, 0]),
      buildWalkway(1, [110, 0], [300, 0]),
      buildGate('A1', [300, 0]),
    ];
    expect(findWalk(features, [0, 0]).route).toBeNull();
  });

  test('for a plan without walkways', () => {
    const features = [
      buildRectangle('hall', [0, 0], [100, 40]),
      buildGate('A1', [100, 20]),
    ];
    expect(findWalk(features, [10, 20]).route).toBeNull();
  });

  test('for a pin that has not been placed', () => {
    expect(findWalk(CORRIDOR, [0, 0], { pinPlaced: false }).route).toBeNull();
  });

  test('for a counter over 60 m from every walkway', () => {
    expect(findWalk(CORRIDOR, [100, 61]).route).toBeNull();
  });
});

describe('security', () => {
  const checkpoint = buildPoint('checkpoint', [100, 0]);

  test('a checkpoint on the way is reported and adds no minutes', () => {
    expect(findWalk([...CORRIDOR, checkpoint], [0, 0])).toMatchObject({
      passesSecurity: true,
      route: { minutes: 5 },
    });
  });

  test('a longer way around a checkpoint is preferred', () => {
    const detour = buildWalkway(1, [0, 0], [0, 200], [360, 200], [360, 0]);
    expect(findWalk([...CORRIDOR, checkpoint, detour], [0, 0])).toMatchObject({
      passesSecurity: false,
      route: { meters: 760 },
    });
  });

  test('a counter before security passes it whatever the plan shows', () => {
    expect(
      findWalk(CORRIDOR, [0, 0], { pickupZone: 'before_security' })
        .passesSecurity,
    ).toBe(true);
  });
});

describe('verdicts', () => {
  const getVerdict = (overrides, minutesToBoarding) =>
    assessFlightFit(
      findWalk(CORRIDOR, [0, 0], overrides),
      0,
      minutesToBoarding * MINUTE_MS,
    ).verdict;

  test.each([
    [15, 'comfortable'],
    [14.9, 'tight'],
    [5, 'tight'],
    [4.9, 'too_late'],
  ])(
    'a 5 minute walk with boarding %d minutes after pickup is %s',
    (minutes, expected) => {
      expect(getVerdict({}, minutes)).toBe(expected);
    },
  );

  test('an unknown walk is never called comfortable', () => {
    expect(getVerdict({ pinPlaced: false }, 120)).toBeNull();
  });

  test('a walk through security is never called comfortable', () => {
    expect(getVerdict({ pickupZone: 'before_security' }, 120)).toBeNull();
  });

  test('a pickup after boarding is too late even with an unknown walk', () => {
    expect(getVerdict({ pinPlaced: false }, -1)).toBe('too_late');
  });
});

test("a closed restaurant's earliest pickup is its opening plus prep time", () => {
  const restaurant = {
    timezone: 'America/New_York',
    hours: [{ day: 1, open: '17:00', close: '22:00' }],
    closedDates: [],
    prepMinutes: 10,
    extraPrepMinutes: 5,
  };
  expect(
    findEarliestPickup(restaurant, Date.parse('2027-01-11T12:00-05:00')),
  ).toBe(Date.parse('2027-01-11T17:15-05:00'));
});
