import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Order } from '../../../core/api/orders';
import { formatCents } from '../../../core/money';
import { isOrderActive } from '../../../core/orderStatus';
import { PAYMENT_STATE_LABELS } from '../../../core/paymentSummary';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import OrderHeading from '../../orders/OrderHeading';
import { summarizeOrderLines } from '../../orders/orderProgress';
import ReorderButton from '../../orders/ReorderButton';
import { spacing } from '../../theme';

function OrderCard({ order, now }: { order: Order; now: number }) {
  const navigation = useNavigation();
  const isActive = isOrderActive(order, now);
  const { name } = order.restaurant;

  function openOrder() {
    navigation.navigate(isActive ? 'OrderTracking' : 'Receipt', {
      orderId: order.id,
    });
  }

  return (
    <Card style={styles.card}>
      <Touchable style={styles.summary} onPress={openOrder}>
        <OrderHeading order={order} now={now} />
        <View style={styles.lines}>
          <AppText numberOfLines={2} style={styles.fill}>
            {summarizeOrderLines(order)}
          </AppText>
          <Icon name="chevron-forward" size={18} color="secondary" />
        </View>
      </Touchable>
      <Divider />
      <View style={styles.footer}>
        <View accessible>
          <AppText variant="caption">
            {isActive
              ? 'Pickup code'
              : PAYMENT_STATE_LABELS[order.payment.state]}
          </AppText>
          <AppText variant="total">
            {isActive ? order.pickupCode : formatCents(order.totalCents)}
          </AppText>
        </View>
        {isActive ? (
          <Button
            label="Track"
            aria-label={`Track ${name}`}
            icon="navigate"
            size="small"
            onPress={openOrder}
          />
        ) : (
          <ReorderButton compact order={order} />
        )}
      </View>
    </Card>
  );
}

export default memo(OrderCard);

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, marginHorizontal: spacing.gutter },
  summary: { gap: spacing.md },
  lines: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
