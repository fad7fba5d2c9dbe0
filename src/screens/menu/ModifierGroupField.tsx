import { memo } from 'react';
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
import { countSelectedOptions, isRadioGroup } from './optionSelection';

interface ModifierGroupFieldProps {
  group: ModifierGroup;
  /** The selected options of every group of the item. */
  optionIds: string[];
  onToggle(group: ModifierGroup, optionId: string): void;
}

interface OptionRowProps extends Omit<ModifierGroupFieldProps, 'optionIds'> {
  option: ModifierOption;
  isChecked: boolean;
  isGroupFull: boolean;
}

function describeOptionPrice({ soldOut, priceCents }: ModifierOption) {
  if (soldOut) {
    return 'Sold out';
  }
  return priceCents > 0 ? `+${formatCents(priceCents)}` : undefined;
}

const OptionRow = memo(
  ({ group, option, isChecked, isGroupFull, onToggle }: OptionRowProps) => (
    <ChoiceRow
      role={isRadioGroup(group) ? 'radio' : 'checkbox'}
      label={option.name}
      detail={describeOptionPrice(option)}
      checked={isChecked}
      disabled={option.soldOut || (isGroupFull && !isChecked)}
      onPress={() => onToggle(group, option.id)}
    />
  ),
);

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

const GroupHeader = memo(
  ({ group, isValid }: { group: ModifierGroup; isValid: boolean }) => (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" aria-level={2} variant="subheading">
          {group.name}
        </AppText>
        <AppText color="secondary">{describeSelectionRule(group)}</AppText>
      </View>
      <RequirementBadge isRequired={group.required} isValid={isValid} />
    </View>
  ),
);

export default function ModifierGroupField({
  group,
  optionIds,
  onToggle,
}: ModifierGroupFieldProps) {
  const selectedCount = countSelectedOptions(group, optionIds);
  const isFull = group.max > 1 && selectedCount >= group.max;

  return (
    <View style={styles.group}>
      <GroupHeader
        group={group}
        isValid={isSelectionCountValid(group, selectedCount)}
      />
      <View
        role={isRadioGroup(group) ? 'radiogroup' : 'group'}
        aria-label={group.name}
      >
        {group.options.map(option => (
          <OptionRow
            key={option.id}
            group={group}
            option={option}
            isChecked={optionIds.includes(option.id)}
            isGroupFull={isFull}
            onToggle={onToggle}
          />
        ))}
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
