import { convertToWallTime, DAY_MS, HOUR_MS } from '../../../core/time';

const DAY_PARTS = [
  { name: 'Overnight', startHour: 0, endHour: 5 },
  { name: 'Morning', startHour: 5, endHour: 12 },
  { name: 'Afternoon', startHour: 12, endHour: 17 },
  { name: 'Evening', startHour: 17, endHour: 24 },
];

interface SlotDay {
  dayNumber: number;
  firstSlot: number;
  slots: number[];
}

/** Days since the epoch, by the calendar of `timezone`. */
export function getDayNumber(epochMs: number, timezone: string): number {
  return Math.floor(convertToWallTime(epochMs, timezone) / DAY_MS);
}

/** `slots` must be in ascending order. */
export function groupSlotsByDay(slots: number[], timezone: string): SlotDay[] {
  const days: SlotDay[] = [];
  for (const slot of slots) {
    const dayNumber = getDayNumber(slot, timezone);
    const lastDay = days[days.length - 1];
    if (lastDay?.dayNumber === dayNumber) {
      lastDay.slots.push(slot);
    } else {
      days.push({ dayNumber, firstSlot: slot, slots: [slot] });
    }
  }
  return days;
}

/** Omits the parts of the day that have no slot. */
export function groupSlotsByDayPart(slots: number[], timezone: string) {
  return DAY_PARTS.map(({ name, startHour, endHour }) => ({
    name,
    slots: slots.filter(slot => {
      const hour = (convertToWallTime(slot, timezone) % DAY_MS) / HOUR_MS;
      return hour >= startHour && hour < endHour;
    }),
  })).filter(part => part.slots.length > 0);
}
