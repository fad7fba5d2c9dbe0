import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getLinesSignature, listRepeatableOrders } from '../../core/reorder';
import { useDeferredTail } from '../hooks/useDeferredTail';
import OrderAgainCard from '../orders/OrderAgainCard';
import { useRestaurants } from '../queries/catalog';
import { useActiveOrders, usePastOrders } from '../queries/orders';
import { spacing } from '../theme';
import SectionTitle from './SectionTitle';

const MAX_CARD_COUNT = 5;
const VISIBLE_CARD_COUNT = 2;

/** Recent distinct orders at this airport, each one tap from Checkout. */
export default function OrderAgainRail({ airportId }: { airportId: string }) {
  const { data: pastOrders } = usePastOrders();
  const { data: activeOrders } = useActiveOrders();
  const { data: restaurants } = useRestaurants(airportId);

  const suggestions = useMemo(() => {
    // Suggesting an order that is already active would invite a duplicate.
    const activeSignatures = new Set(
      activeOrders?.map(order => getLinesSignature(order.lines)),
    );
    return listRepeatableOrders(pastOrders ?? [])
      .filter(order => !activeSignatures.has(getLinesSignature(order.lines)))
      .flatMap(order => {
        const restaurant = restaurants?.find(
          ({ id }) => id === order.restaurantId,
        );
        return restaurant ? [{ order, restaurant }] : [];
      })
      .slice(0, MAX_CARD_COUNT);
  }, [activeOrders, pastOrders, restaurants]);
  const renderedSuggestions = useDeferredTail(suggestions, VISIBLE_CARD_COUNT);
  if (suggestions.length === 0) {
    return null;
  }

  const isSingleCard = suggestions.length === 1;
  return (
    <View>
      <SectionTitle title="Order again" style={styles.title} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEnabled={!isSingleCard}
        contentContainerStyle={[styles.cards, isSingleCard && styles.fill]}
      >
        {renderedSuggestions.map(suggestion => (
          <OrderAgainCard
            key={suggestion.order.id}
            {...suggestion}
            style={isSingleCard ? styles.fill : styles.card}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.gutter },
  cards: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  card: { width: 288 },
  fill: { flex: 1 },
});
