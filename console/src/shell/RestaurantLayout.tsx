import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useParams } from 'react-router';
import type { StaffRole } from '../../../core/api/staff';
import { getRestaurantQuery } from '../api/restaurants';
import PendingPage from '../components/PendingPage';
import KitchenAlerts from '../kitchen/KitchenAlerts';
import KitchenProvider from '../kitchen/KitchenProvider';
import { setLastRestaurantId } from '../session/sessionStore';
import { ForbiddenPage } from './MessagePages';
import ScrollingOutlet from './ScrollingOutlet';
import { CurrentRestaurantContext } from './useCurrentRestaurant';
import { useRestaurantRole } from './useStaffAccess';

interface RestaurantWorkspaceProps {
  restaurantId: string;
  role: StaffRole;
}

function RestaurantWorkspace({ restaurantId, role }: RestaurantWorkspaceProps) {
  const restaurantQuery = useQuery(getRestaurantQuery(restaurantId));
  const restaurant = restaurantQuery.data;
  const currentRestaurant = useMemo(
    () => restaurant && { restaurant, role },
    [restaurant, role],
  );

  useEffect(() => {
    if (restaurant) {
      setLastRestaurantId(restaurant.id);
    }
  }, [restaurant]);

  if (!currentRestaurant) {
    return <PendingPage title="Restaurant" query={restaurantQuery} />;
  }
  // Orders are followed here, above the pages, so the alarm also sounds while someone edits the menu.
  return (
    <CurrentRestaurantContext value={currentRestaurant}>
      <KitchenProvider restaurantId={restaurantId}>
        <KitchenAlerts />
        <ScrollingOutlet />
      </KitchenProvider>
    </CurrentRestaurantContext>
  );
}

export default function RestaurantLayout() {
  const { restaurantId } = useParams();
  const role = useRestaurantRole(restaurantId);
  if (!restaurantId || !role) {
    return <ForbiddenPage />;
  }
  return (
    <RestaurantWorkspace
      key={restaurantId}
      restaurantId={restaurantId}
      role={role}
    />
  );
}
