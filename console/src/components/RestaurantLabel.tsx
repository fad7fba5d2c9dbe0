import type { RestaurantSummary } from '../../../core/api/staff';
import styles from './RestaurantPicker.module.css';

export default function RestaurantLabel({
  restaurant,
}: {
  restaurant: RestaurantSummary;
}) {
  return (
    <span className={styles.label}>
      <strong>{restaurant.name}</strong>
      <small>
        {restaurant.airportCode} · {restaurant.terminal}
      </small>
    </span>
  );
}
