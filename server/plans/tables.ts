import type { GeneratedAlways, JSONColumnType } from 'kysely';
import type { Plan } from '../../core/plans/plan';

export interface PlanTables {
  airportPlans: {
    version: GeneratedAlways<number>;
    airportId: string;
    source: string;
    plan: JSONColumnType<Plan>;
  };
  planOverlays: {
    planVersion: number;
    level: number;
    png: Buffer;
  };
}
