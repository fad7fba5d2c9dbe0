import { memo, useMemo } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { Order } from '../../core/api/orders';
import type { Restaurant } from '../../core/api/restaurants';
import { getPrepMinutes, resolveAsapPickup } from '../../core/pickup';
import { suggestReorderPickup } from '../../core/reorder';
import { formatRelativeDay, formatTime } from '../../core/time';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import RemoteImage from '../components/RemoteImage';
import Touchable from '../components/Touchable';
import { useNow } from '../connection/serverClock';
import { colors, radii, shadows, spacing } from '../theme';
import { summarizeOrderLines } from './orderProgress';
import { useReorder } from './useReorder';

interface OrderAgainCardProps {
  order: Order;
  /** The restaurant as it is now. */
  restaurant: Restaurant;
  style: StyleProp<ViewStyle>;
}

function describeNextPickup(
  order: Order,
  restaurant: Restaurant,
  now: number,
): string {
  const { timezone } = restaurant;
  if (!restaurant.acceptingOrders) {
    return 'Not taking orders';
  }
  const pickupAt = suggestReorderPickup(order, restaurant, now);
  if (pickupAt) {
    return `${formatRelativeDay(pickupAt, timezone, now)}, ${formatTime(
      pickupAt,
      timezone,
    )}`;
  }
  return resolveAsapPickup(restaurant, now).ok
    ? `ASAP, about ${getPrepMinutes(restaurant)} min`
    : 'Choose a pickup time';
}

function OrderAgainCard({ order, restaurant, style }: OrderAgainCardProps) {
  const now = useNow();
  const reorder = useReorder('Checkout');
  const pickup = useMemo(
    () => describeNextPickup(order, restaurant, now),
    [order, restaurant, now],
  );
  const summary = summarizeOrderLines(order);

  return (
    <Touchable
      aria-label={`Order again: ${summary} from ${restaurant.name}. ${pickup}`}
      aria-busy={reorder.isPending}
      disabled={reorder.isPending}
      style={[styles.card, style]}
      onPress={() => reorder.mutate(order)}
    >
      <RemoteImage path={restaurant.imageUrl} style={styles.image} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {summary}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {restaurant.name}
        </AppText>
        <AppText variant="captionStrong" color="brandText">
          {pickup}
        </AppText>
      </View>
      <View style={styles.action}>
        {reorder.isPending ? (
          <ActivityIndicator aria-hidden color={colors.onFill} />
        ) : (
          <Icon name="repeat" color="onFill" />
        )}
      </View>
    </Touchable>
  );
}

export default memo(OrderAgainCard);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  image: { width: 56, height: 56, borderRadius: radii.section },
  text: { flex: 1, gap: 2 },
  action: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.brandFill,
  },
});
