import type { Order } from '../../../core/api/orders';
import Button from '../components/Button';
import { useDelayOrder } from './useOrderActions';

interface DelayButtonProps {
  order: Order;
  minutes: number;
}

export default function DelayButton({ order, minutes }: DelayButtonProps) {
  const delay = useDelayOrder(order);
  return (
    <Button
      aria-label={`Delay +${minutes} min`}
      isLoading={delay.isPending}
      onClick={() => delay.mutate(minutes)}
    >
      {!delay.isPending && `+${minutes} min`}
    </Button>
  );
}
