import type { Order } from '../../core/api/orders';
import Button from '../components/Button';
import { useReorder } from './useReorder';

export default function ReorderButton({
  order,
  compact = false,
}: {
  order: Order;
  compact?: boolean;
}) {
  const reorder = useReorder('Cart');
  return (
    <Button
      label="Reorder"
      aria-label={`Reorder from ${order.restaurant.name}`}
      icon="repeat"
      size={compact ? 'small' : 'regular'}
      variant={compact ? 'secondary' : 'primary'}
      // A recycled list row keeps this mutation while it shows another order.
      loading={reorder.isPending && reorder.variables.id === order.id}
      onPress={() => reorder.mutate(order)}
    />
  );
}
