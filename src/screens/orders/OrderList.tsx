import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { Order } from '../../../core/api/orders';
import { isOrderActive } from '../../../core/orderStatus';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import QueryFallback from '../../components/QueryFallback';
import ScrollContent from '../../components/ScrollContent';
import SectionTitle from '../../components/SectionTitle';
import { useNow } from '../../connection/serverClock';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useActiveOrders, usePastOrders } from '../../queries/orders';
import { spacing } from '../../theme';
import OrderCard from './OrderCard';

/** A section title or an order. */
type Row = string | Order;

function buildSection(title: string, orders: Order[]): Row[] {
  return orders.length > 0 ? [title, ...orders] : [];
}

/** The two lists refresh separately, so an order that just ended can be in both. */
function buildRows(
  activeOrders: Order[],
  pastOrders: Order[],
  now: number,
): Row[] {
  const pastIds = new Set(pastOrders.map(order => order.id));
  const orders = [
    ...activeOrders.filter(order => !pastIds.has(order.id)),
    ...pastOrders,
  ];
  return [
    ...buildSection(
      'Active',
      orders.filter(order => isOrderActive(order, now)),
    ),
    ...buildSection(
      'Past',
      orders.filter(order => !isOrderActive(order, now)),
    ),
  ];
}

export default function OrderList() {
  const navigation = useNavigation();
  const now = useNow();
  const activeQuery = useActiveOrders();
  const pastQuery = usePastOrders();
  const refreshControl = usePullToRefresh(() =>
    Promise.all([activeQuery.refetch(), pastQuery.refetch()]),
  );
  useRefetchOnFocus(activeQuery.refetch);
  useRefetchOnFocus(pastQuery.refetch);

  const rows = useMemo(
    () => buildRows(activeQuery.data ?? [], pastQuery.data ?? [], now),
    [activeQuery.data, pastQuery.data, now],
  );
  const unloadedQuery = [activeQuery, pastQuery].find(query => !query.data);

  if (rows.length === 0) {
    return unloadedQuery ? (
      <QueryFallback query={unloadedQuery} />
    ) : (
      <ScrollContent refreshControl={refreshControl}>
        <EmptyState
          icon="receipt-outline"
          title="No orders yet"
          message="Your orders and receipts will be here, even when you're offline."
          action={{
            label: 'Browse restaurants',
            onPress: () => navigation.navigate('Tabs', { screen: 'Eat' }),
          }}
        />
      </ScrollContent>
    );
  }

  function loadNextPage() {
    if (pastQuery.hasNextPage && !pastQuery.isFetching) {
      void pastQuery.fetchNextPage();
    }
  }

  return (
    <List
      data={rows}
      extraData={now}
      keyExtractor={row => (typeof row === 'string' ? row : row.id)}
      getItemType={row => typeof row}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <SectionTitle title={row} style={styles.title} />
        ) : (
          <OrderCard order={row} now={now} />
        )
      }
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      ListFooterComponent={
        pastQuery.hasNextPage ? (
          <Button
            label="Show older orders"
            variant="text"
            loading={pastQuery.isFetching}
            onPress={loadNextPage}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
});
