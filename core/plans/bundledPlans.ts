import type { Plan } from './plan';

// Each plan is a separate chunk in the browser builds.
const PLAN_IMPORTS = {
  JFK: () => import('../../assets/plans/generated/JFK.json'),
  LAX: () => import('../../assets/plans/generated/LAX.json'),
  ORD: () => import('../../assets/plans/generated/ORD.json'),
};

export type BundledAirportCode = keyof typeof PLAN_IMPORTS;

export function hasBundledPlan(code: string): code is BundledAirportCode {
  return code in PLAN_IMPORTS;
}

export async function loadBundledPlan(code: BundledAirportCode): Promise<Plan> {
  // TypeScript infers no tuples or unions from JSON. The file is parsePlan's output.
  const planModule: { default: unknown } = await PLAN_IMPORTS[code]();
  return planModule.default as Plan;
}
