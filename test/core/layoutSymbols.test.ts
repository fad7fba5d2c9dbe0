import { layoutSymbols } from '../../core/plans/layoutSymbols';
import { buildPlan, buildRectangle } from '../support/planFixtures';

const plan = buildPlan([buildRectangle('hall', [0, 0], [300, 40])]);

function buildPin(id, x, overrides = {}) {
  return {
    id,
    name: id,
    level: 1,
    point: [x, 120],
    isOpen: true,
    isSelected: false,
    ...overrides,
  };
}

function listPinGroups(pins, scale) {
  return layoutSymbols({ plan, level: 1, pins }, scale)
    .flatMap(({ pinIds }) => (pinIds ? [pinIds] : []))
    .sort();
}

test('pins closer than a touch target merge', () => {
  expect(listPinGroups([buildPin('a', 100), buildPin('b', 130)], 1)).toEqual([
    ['a', 'b'],
  ]);
});

test('zooming in separates merged pins', () => {
  expect(listPinGroups([buildPin('a', 100), buildPin('b', 130)], 2)).toEqual([
    ['a'],
    ['b'],
  ]);
});

test("another level's pin is not drawn", () => {
  expect(listPinGroups([buildPin('a', 100, { level: 2 })], 1)).toEqual([]);
});

test('markup in a name stays text', () => {
  const pins = [buildPin('a', 100, { name: ']]><b>Fish&Co' })];
  const markup = layoutSymbols({ plan, level: 1, pins }, 1)
    .map(symbol => symbol.markup)
    .join('');
  expect(markup).toContain('<![CDATA[]]›‹b›Fish&Co]]>');
  expect(markup).not.toContain('<b>');
});
