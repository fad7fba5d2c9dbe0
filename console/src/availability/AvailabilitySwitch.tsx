import type { MenuItem } from '../../../core/api/menus';
import { useUpdateItem } from '../api/menu';
import Switch from '../components/Switch';
import { showErrorToast } from '../components/toasts';

/** Shows the new state at once, and reverts if the save fails. */
export default function AvailabilitySwitch({ item }: { item: MenuItem }) {
  const update = useUpdateItem(item.restaurantId);
  const isSoldOut = update.isPending
    ? update.variables.changes.soldOut
    : item.soldOut;
  return (
    <Switch
      label={isSoldOut ? 'Sold out' : 'Available'}
      aria-label={`${item.name} available`}
      isChecked={!isSoldOut}
      onChange={isAvailable =>
        update.mutate(
          { itemId: item.id, changes: { soldOut: !isAvailable } },
          { onError: showErrorToast },
        )
      }
    />
  );
}
