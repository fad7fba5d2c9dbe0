import { StyleSheet, View } from 'react-native';
import { MAX_LINE_QUANTITY } from '../../core/limits';
import { useServices } from '../context/ServicesContext';
import { announceMessage } from '../hooks/useAnnouncement';
import { colors, radii } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';

interface QuantityStepperProps {
  itemName: string;
  quantity: number;
  /** With 0, the last step removes the item. */
  minQuantity?: 0 | 1;
  onChange(quantity: number): void;
}

export default function QuantityStepper({
  itemName,
  quantity,
  minQuantity = 1,
  onChange,
}: QuantityStepperProps) {
  const { haptics } = useServices();
  const isRemoveStep = minQuantity === 0 && quantity === 1;

  function changeQuantity(delta: number) {
    haptics.playEffect('selection');
    onChange(quantity + delta);
    announceMessage(`Quantity ${quantity + delta}`);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={isRemoveStep ? 'trash-outline' : 'remove'}
        label={
          isRemoveStep
            ? `Remove ${itemName}`
            : `Decrease quantity of ${itemName}`
        }
        color="brandText"
        disabled={quantity <= minQuantity}
        onPress={() => changeQuantity(-1)}
      />
      <AppText
        role="status"
        aria-label={`Quantity ${quantity}`}
        variant="subheading"
        align="center"
        style={styles.quantity}
      >
        {quantity}
      </AppText>
      <IconButton
        icon="add"
        label={`Increase quantity of ${itemName}`}
        color="brandText"
        disabled={quantity >= MAX_LINE_QUANTITY}
        onPress={() => changeQuantity(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.brandTint,
  },
  quantity: { minWidth: 22 },
});
