import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { MenuItem } from '../../../core/api/menus';
import type { Restaurant } from '../../../core/api/restaurants';
import { DIETARY_TAG_LABELS } from '../../../core/dietary';
import { formatCents } from '../../../core/money';
import { buildOrderLine } from '../../../core/orderLines';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import IconButton from '../../components/IconButton';
import QuantityStepper from '../../components/QuantityStepper';
import RemoteImage from '../../components/RemoteImage';
import Touchable from '../../components/Touchable';
import { useAddToCart } from '../../hooks/useAddToCart';
import {
  countItems,
  setCartLineQuantity,
  useCartStore,
} from '../../store/cartStore';
import { colors, MIN_TARGET_SIZE, radii, spacing } from '../../theme';

interface MenuItemRowProps {
  restaurant: Restaurant;
  item: MenuItem;
  onOpen(itemId: string): void;
}

function MenuItemRow({ restaurant, item, onOpen }: MenuItemRowProps) {
  const addToCart = useAddToCart();
  const cartLines = useCartStore(
    useShallow(state => state.lines.filter(line => line.itemId === item.id)),
  );
  const hasOptions = item.modifierGroups.length > 0;
  // An item with options keeps its add button, so that the next one can differ.
  const stepperLine =
    !hasOptions && !item.soldOut && cartLines.length === 1
      ? cartLines[0]
      : undefined;

  function addItem() {
    const line = buildOrderLine(item, { optionIds: [], quantity: 1 });
    if (line.ok && !hasOptions) {
      void addToCart(restaurant, [line.value]);
    } else {
      onOpen(item.id);
    }
  }

  return (
    <View style={styles.row}>
      <Touchable onPress={() => onOpen(item.id)} style={styles.summary}>
        <RemoteImage
          path={item.imageUrl}
          width={480}
          style={[styles.image, item.soldOut && styles.soldOutImage]}
        />
        <View style={styles.text}>
          <AppText
            variant="subheading"
            color={item.soldOut ? 'secondary' : 'heading'}
          >
            {item.name}
          </AppText>
          {item.description !== '' && (
            <AppText color="secondary" numberOfLines={2}>
              {item.description}
            </AppText>
          )}
          {item.dietaryTags.length > 0 && (
            <AppText variant="caption" color="successText">
              {item.dietaryTags.map(tag => DIETARY_TAG_LABELS[tag]).join(' · ')}
            </AppText>
          )}
          <View style={styles.priceRow}>
            <AppText variant="subheading">
              {formatCents(item.priceCents)}
            </AppText>
            {item.soldOut && (
              <Badge label="Sold out" tone="error" style={styles.badge} />
            )}
            {!stepperLine && cartLines.length > 0 && (
              <Badge
                label={`${countItems(cartLines)} in cart`}
                tone="brand"
                style={styles.badge}
              />
            )}
          </View>
        </View>
      </Touchable>
      <View style={styles.control}>
        {stepperLine && (
          <QuantityStepper
            itemName={item.name}
            quantity={stepperLine.quantity}
            minQuantity={0}
            onChange={quantity => setCartLineQuantity(stepperLine.id, quantity)}
          />
        )}
        {!stepperLine && !item.soldOut && (
          <IconButton
            icon="add"
            label={`Add ${item.name}`}
            color="brandText"
            onPress={addItem}
            style={styles.addButton}
          />
        )}
      </View>
    </View>
  );
}

export default memo(MenuItemRow);

const styles = StyleSheet.create({
  row: {
    marginHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  summary: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  image: {
    width: '26%',
    aspectRatio: 1,
    alignSelf: 'flex-start',
    borderRadius: radii.section,
  },
  soldOutImage: { opacity: 0.45 },
  text: { flex: 1, gap: 2 },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    marginTop: 'auto',
    paddingRight: MIN_TARGET_SIZE,
  },
  badge: { alignSelf: 'center' },
  // A sibling of the summary, since nested buttons are unreachable for screen readers.
  control: { position: 'absolute', right: 0, bottom: spacing.sm },
  addButton: { backgroundColor: colors.brandTint },
});
