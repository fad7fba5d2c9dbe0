import { StyleSheet, View } from 'react-native';
import type { Order } from '../../core/api/orders';
import { formatDayAndTime } from '../../core/time';
import AppText from '../components/AppText';
import Badge from '../components/Badge';
import RemoteImage from '../components/RemoteImage';
import { radii, spacing } from '../theme';
import { describeOrderProgress } from './orderProgress';

/** An order's restaurant, pickup time and status. */
export default function OrderHeading({
  order,
  now,
}: {
  order: Order;
  now: number;
}) {
  const { imageUrl, name, airportCode, timezone } = order.restaurant;
  const { icon, label, tone } = describeOrderProgress(order, now);
  return (
    <View style={styles.row}>
      <RemoteImage path={imageUrl} style={styles.image} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="subheading" style={styles.name}>
            {name}
          </AppText>
          <Badge icon={icon} label={label} tone={tone} />
        </View>
        <AppText variant="caption">{`${airportCode} · ${formatDayAndTime(
          order.pickupAt,
          timezone,
        )}`}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: {
    alignSelf: 'flex-start',
    width: 52,
    height: 52,
    borderRadius: radii.section,
  },
  text: { flex: 1, gap: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
});
