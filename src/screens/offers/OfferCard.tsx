import { StyleSheet, View } from 'react-native';
import type { Coupon } from '../../../core/api/coupons';
import type { Restaurant } from '../../../core/api/restaurants';
import { formatCents } from '../../../core/money';
import { formatDateTime } from '../../../core/time';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { showFlash } from '../../components/FlashMessageHost';
import Icon, { type IconName } from '../../components/Icon';
import IconTile from '../../components/IconTile';
import { showErrorFlash } from '../../components/showErrorFlash';
import Touchable from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { setCartCoupon, useCartStore } from '../../store/cartStore';
import { colors, MIN_TARGET_SIZE, radii, spacing } from '../../theme';

interface OfferCardProps {
  coupon: Coupon;
  /** The airport's restaurants, to name those that the coupon is limited to. */
  restaurants: Restaurant[];
  timezone: string;
}

function describeRestaurantLimit(
  restaurantIds: string[],
  restaurants: Restaurant[],
): string {
  const names = restaurants
    .filter(({ id }) => restaurantIds.includes(id))
    .map(({ name }) => name);
  return `Only at ${names.join(', ') || 'selected restaurants'}`;
}

function Condition({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.condition}>
      <Icon name={icon} size={16} color="secondary" />
      <AppText variant="caption" style={styles.fill}>
        {text}
      </AppText>
    </View>
  );
}

export default function OfferCard({
  coupon,
  restaurants,
  timezone,
}: OfferCardProps) {
  const { haptics, sharing } = useServices();
  const isApplied = useCartStore(cart => cart.coupon?.code === coupon.code);
  const amount =
    coupon.kind === 'percent' ? `${coupon.value}%` : formatCents(coupon.value);

  function applyCoupon() {
    setCartCoupon(coupon);
    haptics.playEffect('success');
    showFlash(`${coupon.code} is in your cart`);
  }

  async function copyCode() {
    await sharing.copyText(coupon.code);
    showFlash(`Copied ${coupon.code}`);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile
          icon={coupon.firstOrderOnly ? 'gift' : 'pricetag'}
          size={52}
        />
        <View style={styles.fill}>
          <AppText
            role="heading"
            aria-level={2}
            variant="title"
          >{`${amount} off`}</AppText>
          {coupon.description !== '' && <AppText>{coupon.description}</AppText>}
        </View>
      </View>
      <View style={styles.conditions}>
        <Condition
          icon="basket-outline"
          text={
            coupon.minSubtotalCents > 0
              ? `Minimum spend ${formatCents(coupon.minSubtotalCents)}`
              : 'No minimum spend'
          }
        />
        {coupon.firstOrderOnly && (
          <Condition icon="sparkles-outline" text="First order only" />
        )}
        {coupon.restaurantIds && (
          <Condition
            icon="storefront-outline"
            text={describeRestaurantLimit(coupon.restaurantIds, restaurants)}
          />
        )}
        <Condition
          icon="time-outline"
          text={`Expires ${formatDateTime(coupon.expiresAt, timezone)}`}
        />
      </View>
      <View style={styles.actions}>
        <Touchable
          aria-label={`Copy ${coupon.code}`}
          style={styles.code}
          onPress={() => copyCode().catch(showErrorFlash)}
        >
          <AppText variant="total" color="brandText" style={styles.codeText}>
            {coupon.code}
          </AppText>
          <Icon name="copy-outline" size={18} color="brandText" />
        </Touchable>
        <Button
          label={isApplied ? 'In cart' : 'Apply'}
          aria-label={
            isApplied ? `${coupon.code} in cart` : `Apply ${coupon.code}`
          }
          icon={isApplied ? 'checkmark' : undefined}
          size="small"
          disabled={isApplied}
          style={styles.apply}
          onPress={applyCoupon}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, marginHorizontal: spacing.gutter },
  fill: { flex: 1 },
  heading: { flexDirection: 'row', gap: spacing.md },
  conditions: { gap: 6 },
  condition: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  code: {
    flexGrow: 100,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    borderRadius: radii.section,
    backgroundColor: colors.brandTint,
  },
  codeText: { flexShrink: 1, minWidth: 0 },
  apply: { flexGrow: 1, minWidth: 104 },
});
