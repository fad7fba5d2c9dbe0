import type { RestaurantListing } from '../../../../core/api/staff';
import { useSetRestaurantListed } from '../../api/restaurants';
import Switch from '../../components/Switch';
import { showErrorToast } from '../../components/toasts';

export default function ListingSwitch({
  restaurant,
}: {
  restaurant: RestaurantListing;
}) {
  const setListed = useSetRestaurantListed(restaurant.id);
  return (
    <Switch
      label="Listed"
      aria-label={`Listed: ${restaurant.name}`}
      isChecked={setListed.isPending ? setListed.variables : restaurant.listed}
      onChange={listed => setListed.mutate(listed, { onError: showErrorToast })}
    />
  );
}
