import {
  IoCloudOffline,
  IoNotifications,
  IoPauseCircle,
  IoVolumeMute,
} from 'react-icons/io5';
import { useMatch, useNavigate } from 'react-router';
import { formatCount } from '../../../core/text';
import { useUpdateRestaurant } from '../api/menu';
import Button from '../components/Button';
import { showErrorToast } from '../components/toasts';
import { buildRestaurantPath } from '../shell/paths';
import { useCurrentRestaurant } from '../shell/useCurrentRestaurant';
import AnnouncementBanners from './AnnouncementBanners';
import Banner from './Banner';
import { isAwaitingAnswer } from './boardColumns';
import { unmuteSound, useIsSoundOn } from './sound';
import { useKitchen } from './useKitchen';
import { useKitchenSounds } from './useKitchenSounds';

/** The banners and sounds that staff must notice, on every page of a restaurant. */
export default function KitchenAlerts() {
  const navigate = useNavigate();
  const { restaurant } = useCurrentRestaurant();
  const restaurantUpdate = useUpdateRestaurant(restaurant.id);
  const boardPath = buildRestaurantPath(restaurant.id);
  const isBoardOpen = useMatch(boardPath) !== null;
  const isSoundOn = useIsSoundOn();
  const isConnectionLost = useKitchen(
    state => state.isSocketDown || state.hasSyncFailed,
  );
  const newOrderCount = useKitchen(
    state => [...state.ordersById.values()].filter(isAwaitingAnswer).length,
  );
  const hasNewOrders = newOrderCount > 0;
  const newOrderText = formatCount(newOrderCount, 'new order');

  useKitchenSounds({ hasNewOrders, isConnectionLost });

  function resumeOrders() {
    restaurantUpdate.mutate(
      { acceptingOrders: true },
      { onError: showErrorToast },
    );
  }

  return (
    <div>
      {isConnectionLost && (
        <Banner
          variant="disconnected"
          icon={IoCloudOffline}
          title="Connection lost"
          detail="New orders may not show here. Check the Wi-Fi; we keep trying to reconnect."
        />
      )}
      {!isSoundOn && (
        <Banner
          variant="muted"
          icon={IoVolumeMute}
          title="Sound is off"
          detail="You will not hear new orders."
          action={<Button onClick={unmuteSound}>Turn sound on</Button>}
        />
      )}
      {!restaurant.acceptingOrders && (
        <Banner
          variant="paused"
          icon={IoPauseCircle}
          title="Orders are paused"
          detail="Travelers cannot order until you resume."
          action={
            <Button
              isLoading={restaurantUpdate.isPending}
              onClick={resumeOrders}
            >
              Resume orders
            </Button>
          }
        />
      )}
      {hasNewOrders && !isBoardOpen && (
        <Banner
          variant="newOrder"
          icon={IoNotifications}
          title={newOrderText}
          detail="Accept or reject before the time runs out."
          action={
            <Button onClick={() => navigate(boardPath)}>Open the board</Button>
          }
        />
      )}
      <p role="status" className="visually-hidden">
        {hasNewOrders && isBoardOpen && newOrderText}
      </p>
      <AnnouncementBanners />
    </div>
  );
}
