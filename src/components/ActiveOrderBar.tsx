import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { Order } from '../../core/api/orders';
import { isOrderActive, ORDER_STATUS_LABELS } from '../../core/orderStatus';
import { formatRelativeDay, formatTime } from '../../core/time';
import { useNow } from '../connection/serverClock';
import {
  getMinutesUntilReady,
  STATUS_APPEARANCES,
} from '../orders/orderProgress';
import { useActiveOrders } from '../queries/orders';
import { colors, radii, shadows, spacing, tones } from '../theme';
import AppText from './AppText';
import RemoteImage from './RemoteImage';
import Touchable from './Touchable';

function describeTimeChip(order: Order, now: number) {
  if (order.status === 'ready') {
    return { caption: 'Code', value: order.pickupCode };
  }
  const minutes = getMinutesUntilReady(order, now);
  if (minutes) {
    return { caption: 'Pickup in', value: `${minutes} min` };
  }
  const { timezone } = order.restaurant;
  return {
    caption: formatRelativeDay(order.readyEstimateAt, timezone, now),
    value: formatTime(order.readyEstimateAt, timezone),
  };
}

/** The most urgent active order. It renders nothing when there is none. */
export default function ActiveOrderBar() {
  const navigation = useNavigation();
  const now = useNow();
  const orders = (useActiveOrders().data ?? []).filter(candidate =>
    isOrderActive(candidate, now),
  );
  const order = orders.find(({ status }) => status === 'ready') ?? orders[0];
  if (!order) {
    return null;
  }

  const tone = tones[order.status === 'ready' ? 'success' : 'brand'];
  const chip = describeTimeChip(order, now);
  const otherCount = orders.length - 1;
  const status =
    otherCount > 0
      ? `${ORDER_STATUS_LABELS[order.status]} · ${otherCount} more active`
      : STATUS_APPEARANCES[order.status].headline;

  return (
    <Touchable
      aria-label={`Track order from ${order.restaurant.name}. ${status}. ${chip.caption} ${chip.value}`}
      style={styles.bar}
      onPress={() =>
        navigation.navigate('OrderTracking', { orderId: order.id })
      }
    >
      <RemoteImage path={order.restaurant.imageUrl} style={styles.image} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={1}>
          {order.restaurant.name}
        </AppText>
        <AppText variant="caption" color={tone.text} numberOfLines={2}>
          {status}
        </AppText>
      </View>
      <View style={[styles.chip, { backgroundColor: colors[tone.tint] }]}>
        <AppText variant="caption" color={tone.text} align="center">
          {chip.caption}
        </AppText>
        <AppText variant="label" color={tone.text} align="center">
          {chip.value}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  image: { width: 48, height: 48, borderRadius: radii.thumbnail },
  text: { flex: 1 },
  chip: {
    maxWidth: '45%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.section,
  },
});
