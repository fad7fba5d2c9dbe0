import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCents } from '../../core/money';
import { calculateSubtotalCents } from '../../core/pricing';
import { formatCount } from '../../core/text';
import { countItems, useCartStore } from '../store/cartStore';
import { colors, radii, spacing } from '../theme';
import AppText from './AppText';
import RestaurantBar from './RestaurantBar';

/** Renders nothing while the cart is empty. */
function CartBar() {
  const navigation = useNavigation();
  const restaurant = useCartStore(state => state.restaurant);
  const lines = useCartStore(state => state.lines);
  if (!restaurant) {
    return null;
  }
  const itemCount = formatCount(countItems(lines), 'item');
  const subtotal = formatCents(calculateSubtotalCents(lines));

  return (
    <RestaurantBar
      restaurant={restaurant}
      caption={`${itemCount} · ${subtotal}`}
      label={`View cart: ${itemCount} from ${restaurant.name}, ${subtotal}`}
      onPress={() => navigation.navigate('Cart', undefined, { pop: true })}
    >
      <View style={styles.action}>
        <AppText variant="label" color="onFill" align="center">
          View cart
        </AppText>
      </View>
    </RestaurantBar>
  );
}

export default memo(CartBar);

const styles = StyleSheet.create({
  action: {
    justifyContent: 'center',
    minHeight: 48,
    maxWidth: '38%',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.section,
    backgroundColor: colors.brandFill,
  },
});
