import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCents } from '../../../core/money';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import QuantityStepper from '../../components/QuantityStepper';
import RemoteImage from '../../components/RemoteImage';
import type { RepricedLine } from '../../hooks/useCartSummary';
import { removeCartLine, setCartLineQuantity } from '../../store/cartStore';
import { colors, radii, spacing } from '../../theme';

interface CartLineRowProps {
  line: RepricedLine;
  onEdit(lineId: string): void;
}

function CartLineRow({ line, onEdit }: CartLineRowProps) {
  const isEditable = line.item !== undefined && !line.item.soldOut;
  return (
    <View style={styles.line}>
      <View style={styles.summary}>
        <RemoteImage path={line.item?.imageUrl ?? null} style={styles.image} />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="subheading" style={styles.name}>
              {line.name}
            </AppText>
            <AppText variant="subheading">
              {formatCents(line.unitCents * line.quantity)}
            </AppText>
          </View>
          {line.optionNames.length > 0 && (
            <AppText color="secondary">{line.optionNames.join(', ')}</AppText>
          )}
          {line.note !== null && (
            <AppText color="secondary">{`Note: ${line.note}`}</AppText>
          )}
        </View>
      </View>
      {line.problem && <Notice tone="error" message={line.problem.message} />}
      {line.previousUnitCents !== null && (
        <Notice
          tone="warning"
          message={`The price changed from ${formatCents(
            line.previousUnitCents,
          )} to ${formatCents(line.unitCents)}.`}
        />
      )}
      <View style={styles.actions}>
        {isEditable && (
          <Button
            variant="text"
            size="small"
            label="Edit"
            aria-label={`Edit ${line.name}`}
            onPress={() => onEdit(line.id)}
          />
        )}
        <Button
          variant="text"
          size="small"
          label="Remove"
          aria-label={`Remove ${line.name}`}
          onPress={() => removeCartLine(line.id)}
          style={styles.removeButton}
        />
        {!line.problem && (
          <QuantityStepper
            itemName={line.name}
            quantity={line.quantity}
            onChange={quantity => setCartLineQuantity(line.id, quantity)}
          />
        )}
      </View>
    </View>
  );
}

export default memo(CartLineRow);

const styles = StyleSheet.create({
  line: {
    gap: spacing.sm,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  summary: { flexDirection: 'row', gap: spacing.md },
  image: { width: 48, height: 48, borderRadius: radii.thumbnail },
  text: { flex: 1, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -spacing.sm },
  removeButton: { marginRight: 'auto' },
});
