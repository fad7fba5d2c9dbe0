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
import { colors, radii, spacing, tones } from '../theme';
import AppText from './AppText';
import RestaurantBar from './RestaurantBar';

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
    <RestaurantBar
      restaurant={order.restaurant}
      caption={status}
      captionColor={tone.text}
      label={`Track order from ${order.restaurant.name}. ${status}. ${chip.caption} ${chip.value}`}
      onPress={() =>
        navigation.navigate('OrderTracking', { orderId: order.id })
      }
    >
      <View style={[styles.chip, { backgroundColor: colors[tone.tint] }]}>
        <AppText variant="caption" color={tone.text} align="center">
          {chip.caption}
        </AppText>
        <AppText variant="label" color={tone.text} align="center">
          {chip.value}
        </AppText>
      </View>
    </RestaurantBar>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '45%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.section,
  },
});
