import { createContext, useContext } from 'react';
import type { Restaurant } from '../../../core/api/restaurants';
import type { StaffRole } from '../../../core/api/staff';

interface CurrentRestaurant {
  restaurant: Restaurant;
  role: StaffRole;
}

export const CurrentRestaurantContext = createContext<CurrentRestaurant | null>(
  null,
);

export function useCurrentRestaurant(): CurrentRestaurant {
  const currentRestaurant = useContext(CurrentRestaurantContext);
  if (!currentRestaurant) {
    throw new Error(
      'useCurrentRestaurant requires a RestaurantLayout ancestor',
    );
  }
  return currentRestaurant;
}
