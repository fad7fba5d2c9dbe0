import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { formatCents } from '../../core/money';
import { calculateSubtotalCents } from '../../core/pricing';
import { formatCount } from '../../core/text';
import { countItems, useCartStore } from '../store/cartStore';
import { colors, radii, shadows, spacing } from '../theme';
import AppText from './AppText';
import RemoteImage from './RemoteImage';
import Touchable from './Touchable';

/** Renders nothing while the cart is empty. */
export default function CartBar() {
  const navigation = useNavigation();
  const restaurant = useCartStore(state => state.restaurant);
  const lines = useCartStore(state => state.lines);
  if (!restaurant) {
    return null;
  }
  const itemCount = formatCount(countItems(lines), 'item');
  const subtotal = formatCents(calculateSubtotalCents(lines));

  return (
    <Touchable
      aria-label={`View cart: ${itemCount} from ${restaurant.name}, ${subtotal}`}
      onPress={() => navigation.navigate('Cart', undefined, { pop: true })}
      style={styles.bar}
    >
      <RemoteImage path={restaurant.imageUrl} style={styles.image} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={1}>
          {restaurant.name}
        </AppText>
        <AppText variant="caption">{`${itemCount} · ${subtotal}`}</AppText>
      </View>
      <View style={styles.action}>
        <AppText variant="label" color="onFill" align="center">
          View cart
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  image: { width: 48, height: 48, borderRadius: radii.thumbnail },
  text: { flex: 1 },
  action: {
    justifyContent: 'center',
    minHeight: 48,
    maxWidth: '38%',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.section,
    backgroundColor: colors.brandFill,
  },
});
