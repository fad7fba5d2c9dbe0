import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import ChoiceRow from '../../components/ChoiceRow';
import { spacing } from '../../theme';
import type { PaymentSelection } from './usePaymentSelection';

export default function SaveMethodCard({
  selection,
}: {
  selection: PaymentSelection;
}) {
  const isCard = selection.selectedChoice?.type === 'card';
  return (
    <Card style={styles.card}>
      <ChoiceRow
        role="checkbox"
        label={isCard ? 'Save my card' : 'Save my PayPal account'}
        description="Pay with one tap next time"
        checked={selection.saveMethod}
        onPress={selection.toggleSaveMethod}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
