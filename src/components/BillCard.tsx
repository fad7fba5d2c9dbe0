import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCents } from '../../core/money';
import type { OrderTotals } from '../../core/pricing';
import { spacing, type ColorName, type TextVariant } from '../theme';
import AppText from './AppText';
import Card from './Card';
import Divider from './Divider';

interface BillRowProps {
  label: string;
  cents: number;
  variant?: TextVariant;
  amountColor?: ColorName;
}

function BillRow({ label, cents, variant, amountColor }: BillRowProps) {
  return (
    <View accessible role="listitem" style={styles.row}>
      <AppText variant={variant} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={variant ?? 'label'} color={amountColor}>
        {formatCents(cents)}
      </AppText>
    </View>
  );
}

interface BillCardProps {
  totals: OrderTotals;
  couponCode?: string | null;
  title?: string;
  /** Shown above the amounts, such as an order's lines. */
  children?: ReactNode;
}

export default function BillCard({
  totals,
  couponCode,
  title = 'Bill',
  children,
}: BillCardProps) {
  return (
    <Card title={title}>
      {children}
      {Boolean(children) && <Divider />}
      <View role="list" style={styles.rows}>
        <BillRow label="Subtotal" cents={totals.subtotalCents} />
        {totals.discountCents > 0 && (
          <BillRow
            label={couponCode ? `Discount (${couponCode})` : 'Discount'}
            cents={-totals.discountCents}
            amountColor="successText"
          />
        )}
        <BillRow label="Tax" cents={totals.taxCents} />
        <Divider />
        <BillRow
          label="Total"
          cents={totals.totalCents}
          variant="total"
          amountColor="brandText"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});
