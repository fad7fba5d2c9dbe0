import { queryOptions } from '@tanstack/react-query';
import type { Airport } from '../../../core/api/airports';
import { PLAN_CONTENT_TYPE, type UploadedPlan } from '../../../core/api/plans';
import {
  hasBundledPlan,
  loadBundledPlan,
} from '../../../core/plans/bundledPlans';
import type { Plan } from '../../../core/plans/plan';
import { client } from '../api/client';

/** The server draws every level before it answers. */
const UPLOAD_TIMEOUT_MS = 90_000;

async function loadPlan({
  id,
  code,
  planVersion,
}: Airport): Promise<Plan | null> {
  if (planVersion !== null) {
    return (await client.get<UploadedPlan>(`/airports/${id}/plan`)).data.plan;
  }
  return hasBundledPlan(code) ? loadBundledPlan(code) : null;
}

/** The airport's uploaded plan, else its bundled one, else null. */
export function getPlanQuery(airport: Airport) {
  return queryOptions({
    queryKey: ['plan', airport.id, airport.planVersion],
    queryFn: () => loadPlan(airport),
    staleTime: Infinity,
  });
}

export async function uploadPlan(airportId: string, file: File): Promise<void> {
  await client.put(`/operator/airports/${airportId}/plan`, file, {
    headers: { 'Content-Type': PLAN_CONTENT_TYPE },
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

export async function deletePlan(airportId: string): Promise<void> {
  await client.delete(`/operator/airports/${airportId}/plan`);
}
