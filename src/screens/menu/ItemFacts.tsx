import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MenuItem } from '../../../core/api/menus';
import { ALLERGEN_LABELS, DIETARY_TAG_LABELS } from '../../../core/dietary';
import { formatCents } from '../../../core/money';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import QuantityStepper from '../../components/QuantityStepper';
import { spacing } from '../../theme';

function describeAllergens(allergens: MenuItem['allergens']): string {
  if (allergens === null) {
    return 'Not stated. Ask the restaurant if you have an allergy.';
  }
  if (allergens.length === 0) {
    return 'The restaurant lists none of the nine major allergens.';
  }
  const names = allergens.map(allergen =>
    ALLERGEN_LABELS[allergen].toLowerCase(),
  );
  return `Contains ${names.join(', ')}.`;
}

interface ItemFactsProps {
  item: MenuItem;
  quantity: number;
  onQuantityChange(quantity: number): void;
}

function ItemFacts({ item, quantity, onQuantityChange }: ItemFactsProps) {
  return (
    <View style={styles.facts}>
      {item.dietaryTags.length > 0 && (
        <View style={styles.row}>
          {item.dietaryTags.map(tag => (
            <Badge key={tag} label={DIETARY_TAG_LABELS[tag]} tone="success" />
          ))}
        </View>
      )}
      {item.description !== '' && <AppText>{item.description}</AppText>}
      <AppText color="secondary">
        <AppText variant="label">Allergens: </AppText>
        {describeAllergens(item.allergens)}
      </AppText>
      <View style={styles.row}>
        <AppText variant="title" style={styles.price}>
          {formatCents(item.priceCents)}
        </AppText>
        {!item.soldOut && (
          <QuantityStepper
            itemName={item.name}
            quantity={quantity}
            onChange={onQuantityChange}
          />
        )}
      </View>
    </View>
  );
}

export default memo(ItemFacts);

const styles = StyleSheet.create({
  facts: { gap: spacing.sm, marginTop: -spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  price: { flexGrow: 1 },
});
