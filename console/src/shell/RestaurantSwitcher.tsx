import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { IoChevronDown } from 'react-icons/io5';
import { useNavigate } from 'react-router';
import { getRestaurantQuery } from '../api/restaurants';
import Icon from '../components/Icon';
import RestaurantLabel from '../components/RestaurantLabel';
import RestaurantPickerDialog from '../components/RestaurantPickerDialog';
import { buildRestaurantPath } from './paths';
import styles from './Shell.module.css';
import { useStaffAccess } from './useStaffAccess';

function CurrentRestaurantLabel({ restaurantId }: { restaurantId: string }) {
  const restaurant = useQuery(getRestaurantQuery(restaurantId)).data;
  return restaurant ? (
    <RestaurantLabel restaurant={restaurant} />
  ) : (
    <strong>Restaurant</strong>
  );
}

export default function RestaurantSwitcher({
  restaurantId,
}: {
  restaurantId: string | undefined;
}) {
  const navigate = useNavigate();
  const { isOperator, memberships } = useStaffAccess();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (restaurantId && !isOperator && memberships.length === 1) {
    return (
      <div className={styles.switcher}>
        <CurrentRestaurantLabel restaurantId={restaurantId} />
      </div>
    );
  }
  return (
    <>
      <button
        type="button"
        aria-haspopup="dialog"
        className={styles.switcher}
        onClick={() => setIsPickerOpen(true)}
      >
        {restaurantId ? (
          <>
            <CurrentRestaurantLabel restaurantId={restaurantId} />
            <span className="visually-hidden">Switch restaurant</span>
          </>
        ) : (
          <strong>Open a restaurant</strong>
        )}
        <Icon icon={IoChevronDown} size={16} />
      </button>
      {isPickerOpen && (
        <RestaurantPickerDialog
          title="Open a restaurant"
          onSelect={restaurant => navigate(buildRestaurantPath(restaurant.id))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
