import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '../../../core/time';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenHeader from '../../components/ScreenHeader';
import { useNow } from '../../connection/serverClock';
import OrderBill from '../../orders/OrderBill';
import OrderFallbackScreen from '../../orders/OrderFallbackScreen';
import OrderHeading from '../../orders/OrderHeading';
import ReorderButton from '../../orders/ReorderButton';
import { useOrder } from '../../queries/orders';
import { spacing } from '../../theme';
import type { RootScreenProps } from '../../types/navigation';

function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.row}>
      <AppText color="secondary">{label}</AppText>
      <AppText variant="label" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

export default function ReceiptScreen({
  navigation,
  route,
}: RootScreenProps<'Receipt'>) {
  const { orderId } = route.params;
  const query = useOrder(orderId);
  const now = useNow();
  const order = query.data;
  if (!order) {
    return <OrderFallbackScreen title="Receipt" query={query} />;
  }

  const { airportCode, terminal, timezone } = order.restaurant;
  return (
    <Screen
      scroll
      header={<ScreenHeader title="Receipt" />}
      footer={
        <ScreenFooter>
          <ReorderButton order={order} />
        </ScreenFooter>
      }
    >
      <Card>
        <OrderHeading order={order} now={now} />
        {order.statusReason !== null && (
          <Notice tone="neutral" message={order.statusReason} />
        )}
        <Divider />
        <DetailRow
          label="Ordered"
          value={formatDateTime(order.createdAt, timezone)}
        />
        <DetailRow label="Location" value={`${airportCode} ${terminal}`} />
        <DetailRow label="Pickup code" value={order.pickupCode} />
      </Card>
      <OrderBill order={order} />
      <Card>
        <ListRow
          icon="document-text-outline"
          title="PDF receipt"
          subtitle="Save or share it for expenses"
          onPress={() => navigation.navigate('ReceiptPdf', { orderId })}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { flexShrink: 1 },
});
