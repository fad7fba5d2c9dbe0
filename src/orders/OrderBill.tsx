import { StyleSheet, View } from 'react-native';
import type { Order, OrderLine } from '../../core/api/orders';
import { formatCents } from '../../core/money';
import {
  describePaymentMethod,
  describePaymentState,
} from '../../core/paymentSummary';
import { calculateSubtotalCents } from '../../core/pricing';
import AppText from '../components/AppText';
import BillCard from '../components/BillCard';
import Card from '../components/Card';
import ListRow from '../components/ListRow';
import { colors, radii, spacing } from '../theme';

function OrderLineRow({ line }: { line: OrderLine }) {
  return (
    <View accessible style={styles.line}>
      <AppText variant="label" color="brandText">{`${line.quantity}×`}</AppText>
      <View style={styles.details}>
        <AppText variant="label">{line.name}</AppText>
        {line.optionNames.length > 0 && (
          <AppText variant="caption">{line.optionNames.join(', ')}</AppText>
        )}
        {Boolean(line.note) && (
          <AppText variant="caption">{`“${line.note}”`}</AppText>
        )}
      </View>
      <AppText variant="label">
        {formatCents(calculateSubtotalCents([line]))}
      </AppText>
    </View>
  );
}

/** An order's lines, notes, amounts and payment, as at purchase. */
export default function OrderBill({ order }: { order: Order }) {
  return (
    <>
      <BillCard title="Your order" totals={order} couponCode={order.couponCode}>
        {order.lines.map((line, index) => (
          <OrderLineRow key={index} line={line} />
        ))}
        {Boolean(order.note) && (
          <View accessible style={styles.note}>
            <AppText variant="caption">Note to the kitchen</AppText>
            <AppText>{order.note}</AppText>
          </View>
        )}
      </BillCard>
      <Card>
        <ListRow
          icon={
            order.payment.type === 'card' ? 'card-outline' : 'wallet-outline'
          }
          title={describePaymentMethod(order.payment)}
          subtitle={describePaymentState(order)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
  details: { flex: 1, gap: 2 },
  note: {
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.section,
    backgroundColor: colors.page,
  },
});
