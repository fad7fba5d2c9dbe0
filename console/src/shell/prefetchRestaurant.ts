import type { LoaderFunctionArgs } from 'react-router';
import { queryClient } from '../api/queryClient';
import { getRestaurantQuery } from '../api/restaurants';
import { staffAccessQuery } from '../api/staff';
import { useSessionStore } from '../session/sessionStore';

/** Starts together the requests that nested layouts would send in sequence. The layouts show any error. */
export function prefetchRestaurant({ params }: LoaderFunctionArgs): void {
  if (params.restaurantId && useSessionStore.getState().session) {
    void Promise.allSettled([
      queryClient.query(staffAccessQuery),
      queryClient.query(getRestaurantQuery(params.restaurantId)),
    ]);
  }
}
