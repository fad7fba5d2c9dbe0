import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { PAYMENT_TYPE_ICONS } from '../../components/paymentIcons';
import Sheet from '../../components/Sheet';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../theme';
import type { PaymentChoice } from './usePaymentSelection';

interface PaymentMethodSheetProps {
  choices: PaymentChoice[];
  selectedId: string | undefined;
  onSelect(choice: PaymentChoice): void;
  onClose(): void;
}

export default function PaymentMethodSheet({
  choices,
  selectedId,
  onSelect,
  onClose,
}: PaymentMethodSheetProps) {
  return (
    <Sheet title="Pay with" onClose={onClose}>
      <View role="radiogroup" aria-label="Payment method" style={styles.list}>
        {choices.map(choice => {
          const isSelected = choice.id === selectedId;
          return (
            <Touchable
              key={choice.id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(choice)}
              style={[styles.choice, isSelected && styles.selectedChoice]}
            >
              <ListRow
                icon={PAYMENT_TYPE_ICONS[choice.type]}
                tone={isSelected ? 'brand' : 'neutral'}
                title={choice.label}
                subtitle={choice.description}
                trailing={
                  <Icon
                    name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                    color={isSelected ? 'brand' : 'secondary'}
                    size={24}
                  />
                }
              />
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  choice: {
    padding: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
  selectedChoice: { borderColor: colors.brand },
});
