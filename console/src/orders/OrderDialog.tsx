import { useState } from 'react';
import { IoPrintOutline } from 'react-icons/io5';
import type { Order } from '../../../core/api/orders';
import { getTransitionPath, type OrderStatus } from '../../../core/orderStatus';
import Button from '../components/Button';
import Dialog from '../components/Dialog';
import Notice from '../components/Notice';
import Row from '../components/Row';
import { useKitchen } from '../kitchen/useKitchen';
import { useCurrentRestaurant } from '../shell/useCurrentRestaurant';
import AdvanceButton, { type ForwardStatus } from './AdvanceButton';
import DelayButton from './DelayButton';
import EndOrderDialog from './EndOrderDialog';
import OrderDetails from './OrderDetails';
import styles from './OrderDialog.module.css';
import OrderStatusBadge from './OrderStatusBadge';
import OrderTicket from './OrderTicket';

const DELAY_OPTIONS_MINUTES = [5, 10, 20];
const NEXT_STATUSES: Partial<Record<OrderStatus, ForwardStatus>> = {
  placed: 'accepted',
  accepted: 'preparing',
  preparing: 'ready',
  ready: 'collected',
};

/** The newest version of `initialOrder` seen so far. It outlives the order's removal from the board. */
function useLatestOrder(initialOrder: Order): Order {
  const [order, setOrder] = useState(initialOrder);
  const liveOrder = useKitchen(state => state.ordersById.get(initialOrder.id));
  if (liveOrder && liveOrder.version > order.version) {
    setOrder(liveOrder);
  }
  return order;
}

interface OrderDialogProps {
  initialOrder: Order;
  /** True when the traveler is at the counter with the pickup code. */
  isHandOver?: boolean;
  onClose: () => void;
}

export default function OrderDialog({
  initialOrder,
  isHandOver,
  onClose,
}: OrderDialogProps) {
  const order = useLatestOrder(initialOrder);
  const { role } = useCurrentRestaurant();
  const [isEnding, setIsEnding] = useState(false);
  const nextStatus = NEXT_STATUSES[order.status];
  const endStatus = order.status === 'placed' ? 'rejected' : 'cancelled';
  const canEnd =
    getTransitionPath(
      order.status,
      endStatus,
      role === 'crew' ? 'crew' : 'manager',
    ) !== null;
  const canDelay = order.status === 'accepted' || order.status === 'preparing';

  return (
    <>
      <Dialog
        title={`Order ${order.pickupCode}`}
        description={<OrderStatusBadge order={order} />}
        size="large"
        onClose={onClose}
        footer={
          <>
            <Button
              icon={IoPrintOutline}
              className={styles.printButton}
              onClick={() => window.print()}
            >
              Print ticket
            </Button>
            {canEnd && (
              <Button onClick={() => setIsEnding(true)}>
                {endStatus === 'rejected' ? 'Reject' : 'Cancel and refund'}
              </Button>
            )}
            {nextStatus && (
              <AdvanceButton
                order={order}
                status={isHandOver ? 'collected' : nextStatus}
                onSuccess={onClose}
              />
            )}
          </>
        }
      >
        {isHandOver && nextStatus && order.status !== 'ready' && (
          <Notice tone="warning">
            This order is not marked ready. Hand it over only if it is complete.
          </Notice>
        )}
        {order.statusReason && (
          <Notice tone="info" title="Reason given to the traveler">
            {order.statusReason}
          </Notice>
        )}
        <OrderDetails order={order} />
        {canDelay && (
          <Row>
            <strong className={styles.delayLabel}>
              Running late? Tell the traveler.
            </strong>
            {DELAY_OPTIONS_MINUTES.map(minutes => (
              <DelayButton key={minutes} order={order} minutes={minutes} />
            ))}
          </Row>
        )}
      </Dialog>
      <OrderTicket order={order} />
      {isEnding && (
        <EndOrderDialog order={order} onClose={() => setIsEnding(false)} />
      )}
    </>
  );
}
