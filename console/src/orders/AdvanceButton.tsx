import type { KeyboardEvent, MouseEvent } from 'react';
import type { Order } from '../../../core/api/orders';
import Button, { type ButtonProps } from '../components/Button';
import { useAdvanceOrder } from './useOrderActions';

const ACTION_LABELS = {
  accepted: 'Accept',
  preparing: 'Start',
  ready: 'Mark ready',
  collected: 'Hand over',
};

export type ForwardStatus = keyof typeof ACTION_LABELS;

interface AdvanceButtonProps {
  order: Order;
  status: ForwardStatus;
  variant?: ButtonProps['variant'];
  isLoading?: boolean;
  onSuccess?: () => void;
}

/** The focus passes to the next card's button, so a held Enter would advance every order. */
function ignoreRepeatedEnter(event: KeyboardEvent): void {
  if (event.key === 'Enter' && event.repeat) {
    event.preventDefault();
  }
}

export default function AdvanceButton({
  order,
  status,
  variant = 'primary',
  isLoading,
  onSuccess,
}: AdvanceButtonProps) {
  const statusChange = useAdvanceOrder(order, onSuccess);

  function handleClick(event: MouseEvent) {
    // The second click of a double-click lands on the card that has just moved under the pointer.
    if (event.detail !== 2) {
      statusChange.mutate(status);
    }
  }

  return (
    <Button
      variant={variant}
      isLoading={isLoading || statusChange.isPending}
      aria-busy={statusChange.isPending}
      onClick={handleClick}
      onKeyDown={ignoreRepeatedEnter}
    >
      {ACTION_LABELS[status]}
    </Button>
  );
}
