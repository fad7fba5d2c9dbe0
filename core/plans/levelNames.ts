import type { Plan } from './plan';

/** Such as "Level 2: Gates". */
export function describeLevel(plan: Plan, level: number): string {
  const name = plan.levels.find(entry => entry.level === level)?.name;
  return name ? `Level ${level}: ${name}` : `Level ${level}`;
}
