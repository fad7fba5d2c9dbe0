import { parseAirportPlan, parsePlan } from '../../core/plans/parsePlan';
import { MAX_PLAN_FEATURES } from '../../core/plans/planLimits';
import { reviewPlan } from '../../core/plans/reviewPlan';
import {
  buildFeature,
  buildGate,
  buildGeoJson,
  buildPlan,
  buildRectangle,
  buildWalkway,
} from '../support/planFixtures';

const GATE = buildGate('A1', [50, 40]);
const buildGateAt = coordinates =>
  buildFeature({ kind: 'gate', name: 'A2', level: 1 }, 'Point', coordinates);

describe('a file with parent references and no zones', () => {
  const plan = buildPlan([
    buildRectangle('terminal', [0, 0], [300, 100], {
      id: 1,
      name: 'Terminal 1',
      level: -1,
    }),
    buildRectangle('boardingarea', [200, 0], [300, 100], {
      id: 2,
      parent: 1,
      level: 2,
    }),
    buildRectangle('commonarea', [100, 0], [200, 100], {
      name: 'Departures (Post-Security)',
      level: 2,
    }),
    buildRectangle('commonarea', [0, 0], [100, 100], { name: 'Arrivals' }),
    buildGate('B1', [302, 50], { parent: 2, level: 2 }),
    buildGate('B2', [250, 50], { parent: 999, level: 2 }),
  ]);

  test("a terminal's level is not a floor", () => {
    expect(plan.levels.map(({ level }) => level)).toEqual([1, 2]);
  });

  test('the level with the gates opens first', () => {
    expect(plan.defaultLevel).toBe(2);
  });

  test('zones follow from kinds and names', () => {
    expect(plan.halls.map(hall => hall.zone)).toEqual([
      'after_security',
      'after_security',
      'before_security',
    ]);
  });

  test("a gate's terminal comes from its parents", () => {
    expect(plan.gates[0].terminal).toBe('Terminal 1');
  });

  test('a gate with a missing parent belongs to the footprint around it', () => {
    expect(plan.gates[1].terminal).toBe('Terminal 1');
  });

  test('a gate on the east wall faces east', () => {
    expect(plan.gates[0].direction).toEqual([1, 0]);
  });
});

describe('files as GIS tools save them', () => {
  test('a byte-order mark is skipped', () => {
    expect(parsePlan(`\uFEFF${buildGeoJson([GATE])}`).ok).toBe(true);
  });

  test('a numeric name, a text level and a capitalized kind are read', () => {
    const { gates } = buildPlan([
      buildGate(12, [0, 0], { kind: 'Gate', level: '2' }),
    ]);
    expect(gates).toMatchObject([{ name: '12', level: 2 }]);
  });

  test('an altitude is ignored', () => {
    expect(buildPlan([buildGateAt([-73.78, 40.64, 12])]).gates).toHaveLength(1);
  });

  test('an unknown kind is left out with a warning', () => {
    const result = parsePlan(
      buildGeoJson([GATE, buildRectangle('garage', [0, 0], [9, 9])]),
    );
    expect(result.warnings).toEqual([
      'Features of the unknown kind "garage" are left out.',
    ]);
  });

  test('a cycle of parents ends', () => {
    expect(
      buildPlan([buildGate('A1', [0, 0], { id: 1, parent: 1 })]).gates[0]
        .terminal,
    ).toBeNull();
  });
});

test.each([
  ['broken JSON', '{"type":', /not valid JSON/],
  [
    'a single feature',
    JSON.stringify(GATE),
    /must be a GeoJSON FeatureCollection/,
  ],
  [
    'Windows-1252 text',
    Buffer.from(buildGeoJson([buildGate('É1', [0, 0])]), 'latin1').toString(),
    /not UTF-8/,
  ],
  ['no features', buildGeoJson([]), /no halls or gates/],
  [
    'a feature without a kind',
    buildGeoJson([GATE, { ...GATE, properties: null }]),
    /^Feature 2 has no "kind"/,
  ],
  [
    'a gate without a level',
    buildGeoJson([buildGate('A1', [0, 0], { level: null })]),
    /^Feature 1 \(gate "A1"\): "level" must/,
  ],
  [
    'a gate without a name',
    buildGeoJson([buildGate(' ', [0, 0])]),
    /"name" is required/,
  ],
  [
    'a NUL in a name',
    buildGeoJson([buildGate('A\0', [0, 0])]),
    /cannot be saved/,
  ],
  [
    'a gate drawn as an area',
    buildGeoJson([buildRectangle('gate', [0, 0], [9, 9], { name: 'A1' })]),
    /must be a Point/,
  ],
  [
    'an open ring',
    buildGeoJson([
      buildFeature({ kind: 'hall', level: 1 }, 'Polygon', [
        [
          [0, 0],
          [1, 0],
          [1, 1],
          [0, 1],
        ],
      ]),
    ]),
    /must end at its first position/,
  ],
  [
    'projected coordinates',
    buildGeoJson([buildGateAt([603_000, 4_500_000])]),
    /\[longitude, latitude\] in degrees/,
  ],
  [
    'a stray feature',
    buildGeoJson([GATE, buildGateAt([0, 0])]),
    /m across; the limit is 8000 m/,
  ],
  [
    'too many features',
    buildGeoJson(Array(MAX_PLAN_FEATURES + 1).fill(GATE)),
    /3001 features; the limit is 3000/,
  ],
  [
    'too many levels',
    buildGeoJson(
      Array.from({ length: 9 }, (_, level) =>
        buildGate('A1', [0, 0], { level }),
      ),
    ),
    /9 levels; the limit is 8/,
  ],
])('a file with %s is refused with the cause', (_title, text, expected) => {
  expect(parsePlan(text).problems).toEqual([expect.stringMatching(expected)]);
});

test("another airport's plan is refused", () => {
  const result = parseAirportPlan(buildGeoJson([GATE]), {
    code: 'LGA',
    lat: 40.7769,
    lng: -73.874,
  });
  expect(result.problems).toEqual([
    expect.stringMatching(/lies 17 km from LGA/),
  ]);
});

describe('the review before publishing', () => {
  const walkway = buildWalkway(1, [0, 30], [100, 30]);

  test.each([
    ['missing walkways', [GATE], /no walkways/],
    [
      'a gate far from the walkways',
      [walkway, GATE, buildGate('A9', [500, 0])],
      /get no walk time: A9\./,
    ],
    ['a repeated gate', [walkway, GATE, GATE], /twice in a terminal.*A1\./],
    [
      'an unknown terminal',
      [walkway, buildGate('A1', [0, 30], { terminal: 'Annex' })],
      /not in the airport's list.*Annex\./,
    ],
  ])('warns of %s', (_title, features, expected) => {
    expect(reviewPlan(buildPlan(features), ['Terminal 1'])).toEqual([
      expect.stringMatching(expected),
    ]);
  });
});
