import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_DAYS_AHEAD } from '../../../core/pickup';
import { formatRelativeDay, formatZoneLabel } from '../../../core/time';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import EmptyState from '../../components/EmptyState';
import { useNow } from '../../connection/serverClock';
import { useServices } from '../../context/ServicesContext';
import { returnToHome } from '../../navigation/navigationRef';
import { colors, spacing } from '../../theme';
import SlotButton from './SlotButton';
import {
  getDayNumber,
  groupSlotsByDay,
  groupSlotsByDayPart,
} from './slotGroups';
import { useInitialSlotScroll } from './useInitialSlotScroll';

const DAY_ROW_INDEX = 1;

interface SlotPickerProps {
  timezone: string;
  slots: number[];
  selectedSlot: number | null;
  isTooLate(slot: number): boolean;
  onSelect(slot: number): void;
}

export default function SlotPicker({
  timezone,
  slots,
  selectedSlot,
  isTooLate,
  onSelect,
}: SlotPickerProps) {
  const { DateTimeField } = useServices();
  const now = useNow();
  /** Any instant of the day that the user selected. */
  const [selectedDate, setSelectedDate] = useState<number | null>(null);
  const days = useMemo(
    () => groupSlotsByDay(slots, timezone),
    [slots, timezone],
  );
  const { scrollRef, handleSectionLayout } = useInitialSlotScroll(selectedSlot);
  const [firstSlot] = slots;
  if (firstSlot === undefined) {
    return (
      <EmptyState
        icon="calendar-outline"
        title="No pickup times"
        message={`This restaurant has no open times in the next ${MAX_DAYS_AHEAD} days.`}
        action={{ label: 'Browse restaurants', onPress: returnToHome }}
      />
    );
  }

  const date = selectedDate ?? selectedSlot ?? firstSlot;
  const dayNumber = getDayNumber(date, timezone);
  const daySlots = days.find(day => day.dayNumber === dayNumber)?.slots ?? [];
  const hasZoneChange =
    formatZoneLabel(daySlots[0] ?? date, timezone) !==
    formatZoneLabel(daySlots[daySlots.length - 1] ?? date, timezone);

  return (
    <ScrollView
      ref={scrollRef}
      stickyHeaderIndices={[DAY_ROW_INDEX]}
      contentContainerStyle={styles.content}
    >
      <View style={styles.section}>
        <DateTimeField
          label="Pickup day"
          value={date}
          timezone={timezone}
          minimum={firstSlot}
          maximum={slots[slots.length - 1] ?? firstSlot}
          onChange={setSelectedDate}
        />
      </View>
      <View style={styles.dayRow}>
        <ChipRow role="radiogroup" aria-label="Days with pickup times">
          {days.map(day => (
            <Chip
              key={day.dayNumber}
              role="radio"
              label={formatRelativeDay(day.firstSlot, timezone, now)}
              selected={day.dayNumber === dayNumber}
              onPress={() => setSelectedDate(day.firstSlot)}
            />
          ))}
        </ChipRow>
      </View>
      {daySlots.length === 0 && (
        <EmptyState
          icon="calendar-outline"
          title="No times on this day"
          message="Choose another day."
        />
      )}
      {groupSlotsByDayPart(daySlots, timezone).map(part => (
        <View
          key={part.name}
          onLayout={event =>
            handleSectionLayout(part.slots, event.nativeEvent.layout)
          }
          style={styles.section}
        >
          <AppText role="heading" aria-level={2} variant="subheading">
            {part.name}
          </AppText>
          <View role="radiogroup" aria-label={part.name} style={styles.grid}>
            {part.slots.map(slot => (
              <SlotButton
                key={slot}
                slot={slot}
                timezone={timezone}
                showsZone={hasZoneChange}
                isSelected={slot === selectedSlot}
                isTooLate={isTooLate(slot)}
                onSelect={onSelect}
              />
            ))}
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingVertical: spacing.md },
  dayRow: { paddingVertical: spacing.xs, backgroundColor: colors.page },
  section: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.xs,
  },
});
