import { useMemo } from 'react';
import {
  IoBagCheckOutline,
  IoCalendarOutline,
  IoFlameOutline,
  IoNotificationsOutline,
} from 'react-icons/io5';
import Icon from '../../components/Icon';
import IncrementalList from '../../components/IncrementalList';
import Skeleton from '../../components/Skeleton';
import { useClock } from '../../hooks/useClock';
import {
  BOARD_COLUMNS,
  groupOrdersByColumn,
  sortByUrgency,
} from '../../kitchen/boardColumns';
import { useKitchen } from '../../kitchen/useKitchen';
import styles from './Board.module.css';
import OrderCard, { type OrderSelection } from './OrderCard';

const PAGE_SIZE = 3;

const COLUMN_CONTENT = {
  new: {
    title: 'New',
    icon: IoNotificationsOutline,
    emptyHint: 'New orders appear here and ring until you answer.',
  },
  scheduled: {
    title: 'Scheduled',
    icon: IoCalendarOutline,
    emptyHint: 'Orders for later wait here until it is time to start.',
  },
  preparing: {
    title: 'Preparing',
    icon: IoFlameOutline,
    emptyHint: 'Accepted orders move here when it is time to cook.',
  },
  ready: {
    title: 'Ready',
    icon: IoBagCheckOutline,
    emptyHint: 'Finished orders wait here for their travelers.',
  },
};

interface BoardColumnsProps {
  onSelect: (selection: OrderSelection) => void;
}

export default function BoardColumns({ onSelect }: BoardColumnsProps) {
  const now = useClock(time => time);
  const hasLoaded = useKitchen(state => state.hasLoaded);
  const ordersById = useKitchen(state => state.ordersById);
  const sortedOrders = useMemo(
    () => sortByUrgency(ordersById.values()),
    [ordersById],
  );
  const ordersByColumn = groupOrdersByColumn(sortedOrders, now);

  return (
    <div className={styles.columns}>
      {BOARD_COLUMNS.map(column => {
        const { title, icon, emptyHint } = COLUMN_CONTENT[column];
        const orders = ordersByColumn[column];
        return (
          <section
            key={column}
            aria-label={title}
            className={styles.column}
            data-column={column}
            data-empty={orders.length === 0}
          >
            <h2 className={styles.columnTitle}>
              <Icon icon={icon} />
              {title}
              {hasLoaded && (
                <span className={styles.orderCount}>{orders.length}</span>
              )}
            </h2>
            <div className={styles.cards}>
              <IncrementalList items={orders} pageSize={PAGE_SIZE}>
                {visibleOrders =>
                  visibleOrders.map(order => (
                    <OrderCard
                      key={order.id}
                      order={order}
                      column={column}
                      onSelect={onSelect}
                    />
                  ))
                }
              </IncrementalList>
              {!hasLoaded && <Skeleton />}
              {hasLoaded && orders.length === 0 && (
                <p className={styles.emptyHint}>{emptyHint}</p>
              )}
            </div>
          </section>
        );
      })}
    </div>
  );
}
