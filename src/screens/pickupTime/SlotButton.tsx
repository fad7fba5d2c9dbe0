import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatClockTime, formatTime } from '../../../core/time';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../theme';

interface SlotButtonProps {
  slot: number;
  timezone: string;
  /** On the day that daylight saving ends, only the zone label tells two slots apart. */
  showsZone: boolean;
  isSelected: boolean;
  isTooLate: boolean;
  onSelect(slot: number): void;
}

function SlotButton({
  slot,
  timezone,
  showsZone,
  isSelected,
  isTooLate,
  onSelect,
}: SlotButtonProps) {
  const timeWithZone = formatTime(slot, timezone);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={
        isTooLate ? `${timeWithZone}, too late for your flight` : timeWithZone
      }
      onPress={() => onSelect(slot)}
      style={[
        styles.slot,
        isTooLate && styles.tooLate,
        isSelected && styles.selected,
      ]}
    >
      <AppText
        align="center"
        variant="label"
        color={isSelected ? 'onFill' : 'heading'}
      >
        {showsZone ? timeWithZone : formatClockTime(slot, timezone)}
      </AppText>
      {isTooLate && (
        <AppText
          align="center"
          variant="caption"
          color={isSelected ? 'onFill' : 'secondary'}
        >
          Too late
        </AppText>
      )}
    </Touchable>
  );
}

export default memo(SlotButton);

const styles = StyleSheet.create({
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 48,
    width: '31.3%',
    margin: '1%',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.section,
    backgroundColor: colors.surface,
  },
  tooLate: { borderColor: colors.divider, backgroundColor: colors.divider },
  selected: {
    borderColor: colors.brandFill,
    backgroundColor: colors.brandFill,
  },
});
