import type { StaffRole } from '../../../../core/api/staff';
import { canManageRole } from '../../../../core/staffRoles';
import { useCurrentRestaurant } from '../../shell/useCurrentRestaurant';
import StaffList from './StaffList';

const RESTAURANT_ROLES: StaffRole[] = ['crew', 'manager'];

export default function StaffPage() {
  const { restaurant, role: ownRole } = useCurrentRestaurant();
  return (
    <StaffList
      title="Staff"
      description={`Who can sign in for ${restaurant.name}.`}
      restaurantId={restaurant.id}
      managedRoles={RESTAURANT_ROLES.filter(role =>
        canManageRole(ownRole, role),
      )}
    />
  );
}
