import jfkPlan from '../../assets/plans/generated/JFK.json';
import laxPlan from '../../assets/plans/generated/LAX.json';
import ordPlan from '../../assets/plans/generated/ORD.json';
import type { Restaurant } from '../../core/api/restaurants';
import { movePoint } from '../../core/plans/geometry';
import type { Plan, PlanPosition } from '../../core/plans/plan';
import { unprojectPoint } from '../../core/plans/projection';

const PLANS: Record<string, unknown> = {
  JFK: jfkPlan,
  LAX: laxPlan,
  ORD: ordPlan,
};
const COUNTER_TO_GATE_METERS = 14;

type CounterLocation = Pick<
  Restaurant,
  'airportCode' | 'terminal' | 'gateNear' | 'pickupZone'
>;

function findPlanPosition(
  plan: Plan,
  { terminal, gateNear, pickupZone }: CounterLocation,
): PlanPosition | undefined {
  if (pickupZone === 'before_security') {
    const checkInHall = plan.halls.find(
      hall => hall.terminal === terminal && hall.name === 'Check-in',
    );
    return (
      checkInHall && { level: checkInHall.level, point: checkInHall.labelPoint }
    );
  }
  const nearGate = plan.gates.find(
    gate => gate.terminal === terminal && gate.name === gateNear,
  );
  return (
    nearGate && {
      level: nearGate.level,
      point: movePoint(
        nearGate.point,
        nearGate.direction ?? [0, 0],
        -COUNTER_TO_GATE_METERS,
      ),
    }
  );
}

/** Where a sample restaurant stands on its airport's bundled plan; null when there is no such plan. */
export function findCounterPosition(
  location: CounterLocation,
): Pick<Restaurant, 'floor' | 'lat' | 'lng'> | null {
  const plan = PLANS[location.airportCode] as Plan | undefined;
  if (!plan) {
    return null;
  }
  const position = findPlanPosition(plan, location);
  if (!position) {
    throw new Error(
      `The ${location.airportCode} plan has no gate "${location.gateNear}" in terminal "${location.terminal}"`,
    );
  }
  return {
    floor: position.level,
    ...unprojectPoint(plan.bounds, position.point),
  };
}
