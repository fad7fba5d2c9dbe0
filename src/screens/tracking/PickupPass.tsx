import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Order } from '../../../core/api/orders';
import { canReschedule } from '../../../core/orderStatus';
import { formatDayAndTime } from '../../../core/time';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { useIsOffline } from '../../connection/connectionState';
import { colors, fonts, radii, shadows, spacing } from '../../theme';
import QrCode from './QrCode';

/** Below this window width, the code and the QR code shrink to share one row. */
const REGULAR_MIN_WIDTH = 375;

function PassField({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.field}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="label">{value}</AppText>
    </View>
  );
}

/** What the traveler shows at the counter. It turns green when the order is ready. */
export default function PickupPass({ order }: { order: Order }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isCompact = useWindowDimensions().width < REGULAR_MIN_WIDTH;
  const isReady = order.status === 'ready';
  const { name, gateNear, pickupPoint, timezone } = order.restaurant;

  return (
    <View style={styles.pass}>
      <View style={[styles.top, isReady && styles.readyTop]}>
        <View>
          <AppText variant="label" color="onFill">
            {isReady ? 'Ready now' : 'Pickup code'}
          </AppText>
          <AppText
            role="heading"
            aria-level={2}
            // Spaces make a screen reader spell the code.
            aria-label={`Pickup code ${[...order.pickupCode].join(' ')}`}
            maxFontSizeMultiplier={1.5}
            color="onFill"
            style={[styles.code, isCompact && styles.compactCode]}
          >
            {order.pickupCode}
          </AppText>
          <AppText variant="caption" color="onFill">
            Show at the counter
          </AppText>
        </View>
        <QrCode
          text={order.pickupCode}
          label="QR code for pickup"
          size={isCompact ? 96 : 116}
        />
      </View>
      <View style={styles.bottom}>
        <View style={styles.row}>
          <PassField
            label="Pickup time"
            value={formatDayAndTime(order.pickupAt, timezone)}
          />
          {canReschedule(order.status) && (
            <Button
              label="Change"
              aria-label="Change pickup time"
              variant="secondary"
              size="small"
              disabled={isOffline}
              onPress={() =>
                navigation.navigate('PickupTime', {
                  restaurantId: order.restaurantId,
                  orderId: order.id,
                })
              }
            />
          )}
        </View>
        {isReady && (
          <View style={styles.row}>
            <PassField
              label={gateNear ? `Pick up near gate ${gateNear}` : 'Pick up at'}
              value={pickupPoint || name}
            />
            <Button
              label="Map"
              aria-label="Map to the counter"
              variant="secondary"
              size="small"
              onPress={() =>
                navigation.navigate('Map', { restaurantId: order.restaurantId })
              }
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pass: {
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: radii.pill,
    borderTopRightRadius: radii.pill,
    backgroundColor: colors.brandFill,
  },
  readyTop: { backgroundColor: colors.successText },
  code: {
    fontFamily: fonts.extraBold,
    fontSize: 32,
    lineHeight: 42,
    letterSpacing: 1,
  },
  compactCode: { fontSize: 26, lineHeight: 36 },
  bottom: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  field: { flexGrow: 1, flexBasis: 150, gap: 2 },
});
