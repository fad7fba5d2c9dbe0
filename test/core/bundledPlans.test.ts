import { readFileSync } from 'node:fs';
import path from 'node:path';
import { loadBundledPlan } from '../../core/plans/bundledPlans';
import { areBoxesOverlapping } from '../../core/plans/geometry';
import { layoutSymbols } from '../../core/plans/layoutSymbols';
import { parseAirportPlan } from '../../core/plans/parsePlan';
import { reviewPlan } from '../../core/plans/reviewPlan';
import { findRoute } from '../../core/wayfinding/route';
import { sampleAirports } from '../../dev/sampleData';

describe.each(['JFK', 'LAX', 'ORD'])('the bundled %s plan', code => {
  const airport = sampleAirports.find(candidate => candidate.code === code);
  let plan;
  beforeAll(async () => {
    plan = await loadBundledPlan(code);
  });

  test('is what `npm run render:plans` makes of its GeoJSON', () => {
    const source = readFileSync(
      path.join(__dirname, `../../assets/plans/${code}.geojson`),
      'utf8',
    );
    expect(parseAirportPlan(source, airport)).toEqual({
      ok: true,
      plan,
      warnings: [],
    });
  });

  test('is marked as a schematic', () => {
    expect(plan.isSchematic).toBe(true);
  });

  test('passes the review of an upload', () => {
    expect(reviewPlan(plan, airport.terminals)).toEqual([]);
  });

  test('leads from baggage claim through security to every gate', () => {
    const unreachableGates = plan.gates.filter(gate => {
      const hall = plan.halls.find(
        ({ name, terminal }) =>
          name === 'Baggage claim' && terminal === gate.terminal,
      );
      return !findRoute(
        plan.network,
        { level: hall.level, point: hall.labelPoint },
        gate,
      )?.passesCheckpoint;
    });
    expect(unreachableGates.map(gate => gate.name)).toEqual([]);
  });

  test('has no overlapping labels at the zoom of one terminal', () => {
    const scale = 0.5;
    const boxes = layoutSymbols(
      { plan, level: plan.defaultLevel, pins: [] },
      scale,
    ).map(({ point, box }) => ({
      ...box,
      left: box.left + point[0] * scale,
      top: box.top + point[1] * scale,
    }));
    expect(boxes.length).toBeGreaterThan(50);
    expect(
      boxes.filter(box =>
        boxes.some(other => other !== box && areBoxesOverlapping(box, other)),
      ),
    ).toEqual([]);
  });

  test('names every gate when zoomed in', () => {
    const symbols = layoutSymbols(
      { plan, level: plan.defaultLevel, pins: [] },
      2,
    );
    expect(symbols.filter(({ key }) => key.startsWith('gate:'))).toHaveLength(
      plan.gates.length,
    );
  });
});
