import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OrderLine } from '../../core/api/orders';
import { formatCents } from '../../core/money';
import { calculateSubtotalCents, type OrderTotals } from '../../core/pricing';
import AppText from '../components/AppText';
import BillCard from '../components/BillCard';
import { useDeferredTail } from '../hooks/useDeferredTail';
import { colors, radii, spacing } from '../theme';

const VISIBLE_LINE_COUNT = 10;

const OrderLineRow = memo(({ line }: { line: OrderLine }) => (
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
));

interface ItemizedBillProps {
  lines: OrderLine[];
  note: string | null;
  totals: OrderTotals;
  couponCode?: string | null;
}

export default function ItemizedBill({
  lines,
  note,
  totals,
  couponCode,
}: ItemizedBillProps) {
  const renderedLines = useDeferredTail(lines, VISIBLE_LINE_COUNT);
  return (
    <BillCard title="Your order" totals={totals} couponCode={couponCode}>
      {renderedLines.map((line, index) => (
        <OrderLineRow key={index} line={line} />
      ))}
      {Boolean(note) && (
        <View accessible style={styles.note}>
          <AppText variant="caption">Note to the kitchen</AppText>
          <AppText>{note}</AppText>
        </View>
      )}
    </BillCard>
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
