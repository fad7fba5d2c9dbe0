import { StyleSheet, View } from 'react-native';
import type { Order } from '../../../core/api/orders';
import { isOrderActive } from '../../../core/orderStatus';
import { describePaymentState } from '../../../core/paymentSummary';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Notice from '../../components/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  describeOrderProgress,
  formatOrderTime,
} from '../../orders/orderProgress';
import { spacing } from '../../theme';
import StartWalkingHint from '../../wayfinding/StartWalkingHint';
import StatusStepper from './StatusStepper';

interface StatusCardProps {
  order: Order;
  now: number;
  /** When the server last confirmed this status, by the server's clock. */
  updatedAt: number;
}

export default function StatusCard({ order, now, updatedAt }: StatusCardProps) {
  const { headline, detail, icon, tone } = describeOrderProgress(order, now);
  const isFulfillable =
    order.status !== 'cancelled' && order.status !== 'rejected';
  const updateTime = formatOrderTime(order, updatedAt, now);
  useAnnouncement(headline);

  return (
    <Card>
      {!isOrderActive(order, now) && (
        <IconTile round icon={icon} tone={tone} size={56} />
      )}
      <View style={styles.summary}>
        <View role="status" style={styles.summary}>
          <AppText role="heading" aria-level={2} variant="title">
            {headline}
          </AppText>
          <AppText color="secondary">{detail}</AppText>
        </View>
        <AppText variant="caption">{`Last updated ${updateTime}`}</AppText>
      </View>
      <StartWalkingHint order={order} />
      {isFulfillable ? (
        <StatusStepper order={order} now={now} />
      ) : (
        <Notice tone="success" message={describePaymentState(order)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
});
