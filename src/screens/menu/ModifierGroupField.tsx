import { StyleSheet, View } from 'react-native';
import type { ModifierGroup, ModifierOption } from '../../../core/api/menus';
import {
  describeSelectionRule,
  isSelectionCountValid,
} from '../../../core/modifiers';
import { formatCents } from '../../../core/money';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import ChoiceRow from '../../components/ChoiceRow';
import { colors, spacing } from '../../theme';
import {
  countSelectedOptions,
  isRadioGroup,
  toggleOption,
} from './optionSelection';

interface ModifierGroupFieldProps {
  group: ModifierGroup;
  /** The selected options of every group of the item. */
  optionIds: string[];
  onChange(optionIds: string[]): void;
}

function describeOptionPrice({ soldOut, priceCents }: ModifierOption) {
  if (soldOut) {
    return 'Sold out';
  }
  return priceCents > 0 ? `+${formatCents(priceCents)}` : undefined;
}

function RequirementBadge({
  isRequired,
  isValid,
}: {
  isRequired: boolean;
  isValid: boolean;
}) {
  if (!isValid) {
    return (
      <Badge label={isRequired ? 'Required' : 'Incomplete'} tone="warning" />
    );
  }
  return isRequired ? (
    <Badge label="Required" tone="success" icon="checkmark" />
  ) : (
    <Badge label="Optional" />
  );
}

export default function ModifierGroupField({
  group,
  optionIds,
  onChange,
}: ModifierGroupFieldProps) {
  const selectedCount = countSelectedOptions(group, optionIds);
  const isFull = group.max > 1 && selectedCount >= group.max;
  const isRadio = isRadioGroup(group);

  return (
    <View style={styles.group}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" aria-level={2} variant="subheading">
            {group.name}
          </AppText>
          <AppText color="secondary">{describeSelectionRule(group)}</AppText>
        </View>
        <RequirementBadge
          isRequired={group.required}
          isValid={isSelectionCountValid(group, selectedCount)}
        />
      </View>
      <View role={isRadio ? 'radiogroup' : 'group'} aria-label={group.name}>
        {group.options.map(option => {
          const isChecked = optionIds.includes(option.id);
          return (
            <ChoiceRow
              key={option.id}
              role={isRadio ? 'radio' : 'checkbox'}
              label={option.name}
              detail={describeOptionPrice(option)}
              checked={isChecked}
              disabled={option.soldOut || (isFull && !isChecked)}
              onPress={() =>
                onChange(toggleOption(optionIds, group, option.id))
              }
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    gap: spacing.xs,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  header: { flexDirection: 'row', gap: spacing.sm },
  titles: { flex: 1 },
});
