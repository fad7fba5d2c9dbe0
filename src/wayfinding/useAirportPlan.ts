import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { hasBundledPlan, loadBundledPlan } from '../../core/plans/bundledPlans';
import type { Plan } from '../../core/plans/plan';
import { useServices } from '../context/ServicesContext';
import { queryKeys } from '../queries/queryKeys';
import type { OverlaySource } from '../services/indoorMap';

export interface AirportPlan {
  /** Differs between plans, whose coordinates and levels are not interchangeable. */
  id: string;
  plan: Plan;
  overlays: OverlaySource;
}

/** Reads the cached airport list. Unlike useAirports it does not refetch on mount, so every card may call it. */
function useAirportQuery(airportId: string | undefined) {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.airports,
    queryFn: () => api.airports.listAirports(),
    select: airports => airports.find(({ id }) => id === airportId),
    enabled: airportId !== undefined,
    staleTime: Infinity,
  });
}

/** The operator's upload, else the bundled schematic. `data` is null when the airport has neither, and undefined until known. */
export function useAirportPlan(airportId: string | undefined) {
  const { api } = useServices();
  const airportQuery = useAirportQuery(airportId);
  const airport = airportQuery.data;
  const mappedAirport = airport?.indoorMapAvailable ? airport : undefined;
  const planVersion = mappedAirport?.planVersion ?? null;
  const bundledCode =
    mappedAirport && planVersion === null && hasBundledPlan(mappedAirport.code)
      ? mappedAirport.code
      : null;

  // The key has no version, so an older upload stays usable offline.
  const uploadQuery = useQuery({
    queryKey: ['plan', airportId],
    queryFn:
      airportId && planVersion !== null
        ? () => api.plans.getPlan(airportId)
        : skipToken,
    staleTime: ({ state }) =>
      state.data?.version === planVersion ? Infinity : 0,
    refetchOnReconnect: true,
  });
  const bundleQuery = useQuery({
    queryKey: ['bundledPlan', bundledCode],
    queryFn: bundledCode ? () => loadBundledPlan(bundledCode) : skipToken,
    staleTime: 'static',
  });
  const upload = planVersion === null ? undefined : uploadQuery.data;
  const bundledPlan = bundleQuery.data;

  const airportPlan = useMemo((): AirportPlan | undefined => {
    if (airportId && upload) {
      const { plan, version } = upload;
      const downloads = plan.levels.map(({ level }) => ({
        level,
        url: api.plans.buildOverlayUrl(airportId, version, level),
      }));
      return {
        id: `upload-${version}`,
        plan,
        overlays: { kind: 'uploaded', airportId, version, downloads },
      };
    }
    return bundledCode && bundledPlan
      ? {
          id: bundledCode,
          plan: bundledPlan,
          overlays: { kind: 'bundled', airportCode: bundledCode },
        }
      : undefined;
  }, [api, airportId, upload, bundledCode, bundledPlan]);

  const isAirportKnown = airport !== undefined || airportQuery.isSuccess;
  const hasNoPlan = isAirportKnown && planVersion === null && !bundledCode;
  const planQuery = bundledCode ? bundleQuery : uploadQuery;
  const { error, refetch } = airport ? planQuery : airportQuery;
  return { airport, data: hasNoPlan ? null : airportPlan, error, refetch };
}

/** useAirportPlan, with `data` held back until the map can draw the plan offline. */
export function useDrawablePlan(airportId: string | undefined) {
  const { prepareIndoorMap } = useServices();
  const planQuery = useAirportPlan(airportId);
  const overlays = planQuery.data?.overlays;
  const { isSuccess, error, refetch } = useQuery({
    queryKey: ['planOverlays', overlays],
    queryFn: overlays
      ? () => prepareIndoorMap(overlays).then(() => true)
      : skipToken,
    staleTime: Infinity,
    refetchOnReconnect: true,
  });
  return overlays && !isSuccess
    ? { ...planQuery, data: undefined, error, refetch }
    : planQuery;
}
