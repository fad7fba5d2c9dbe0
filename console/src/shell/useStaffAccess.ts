import { createContext, useContext } from 'react';
import type { StaffAccess, StaffRole } from '../../../core/api/staff';

export const StaffAccessContext = createContext<StaffAccess>({
  isOperator: false,
  memberships: [],
});

export function useStaffAccess(): StaffAccess {
  return useContext(StaffAccessContext);
}

export function useRestaurantRole(
  restaurantId: string | undefined,
): StaffRole | undefined {
  const { isOperator, memberships } = useStaffAccess();
  return isOperator
    ? 'operator'
    : memberships.find(membership => membership.restaurantId === restaurantId)
        ?.role;
}
