import { useState } from 'react';
import { IoAdd, IoBanOutline, IoRemove } from 'react-icons/io5';
import type { RestaurantChanges } from '../../../../core/api/restaurantSettings';
import { getPrepMinutes } from '../../../../core/pickup';
import { useUpdateRestaurant } from '../../api/menu';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Switch from '../../components/Switch';
import { showErrorToast } from '../../components/toasts';
import { useCurrentRestaurant } from '../../shell/useCurrentRestaurant';
import styles from './Board.module.css';
import SoldOutDialog from './SoldOutDialog';

const PREP_STEP_MINUTES = 5;

export default function RushControls() {
  const savedRestaurant = useCurrentRestaurant().restaurant;
  const restaurantUpdate = useUpdateRestaurant(savedRestaurant.id);
  const [isSoldOutOpen, setIsSoldOutOpen] = useState(false);
  const restaurant = restaurantUpdate.isPending
    ? { ...savedRestaurant, ...restaurantUpdate.variables }
    : savedRestaurant;
  const { extraPrepMinutes } = restaurant;

  function saveChanges(changes: RestaurantChanges) {
    restaurantUpdate.mutate(changes, { onError: showErrorToast });
  }

  function addPrepMinutes(minutes: number) {
    saveChanges({ extraPrepMinutes: Math.max(0, extraPrepMinutes + minutes) });
  }

  return (
    <>
      <div className={styles.control}>
        <Switch
          label="Taking orders"
          isChecked={restaurant.acceptingOrders}
          onChange={acceptingOrders => saveChanges({ acceptingOrders })}
        />
      </div>
      <div
        role="group"
        aria-label="Prep time"
        className={styles.control}
        data-active={extraPrepMinutes > 0}
      >
        <IconButton
          icon={IoRemove}
          label={`Remove ${PREP_STEP_MINUTES} minutes of prep time`}
          disabled={extraPrepMinutes === 0}
          onClick={() => addPrepMinutes(-PREP_STEP_MINUTES)}
        />
        <output>
          Prep {getPrepMinutes(restaurant)} min
          {extraPrepMinutes > 0 && <small>{extraPrepMinutes} min extra</small>}
        </output>
        <IconButton
          icon={IoAdd}
          label={`Add ${PREP_STEP_MINUTES} minutes of prep time`}
          onClick={() => addPrepMinutes(PREP_STEP_MINUTES)}
        />
      </div>
      <Button icon={IoBanOutline} onClick={() => setIsSoldOutOpen(true)}>
        Sold out
      </Button>
      {isSoldOutOpen && (
        <SoldOutDialog
          restaurantId={restaurant.id}
          onClose={() => setIsSoldOutOpen(false)}
        />
      )}
    </>
  );
}
