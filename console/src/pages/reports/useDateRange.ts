import { useState } from 'react';
import type { DateRange } from '../../../../core/api/reports';
import { addDays } from '../../../../core/dates';
import { formatIsoDate } from '../../../../core/time';
import { useClock } from '../../hooks/useClock';
import { useCurrentRestaurant } from '../../shell/useCurrentRestaurant';

/** A count of days that ends today, or fixed dates. */
export type PeriodSelection = number | DateRange;

export interface DateRangeState {
  range: DateRange;
  selection: PeriodSelection;
  setSelection: (selection: PeriodSelection) => void;
}

/** "Today" is the airport's date on the server's clock, and moves on at midnight. */
export function useDateRange(initialDayCount: number): DateRangeState {
  const { timezone } = useCurrentRestaurant().restaurant;
  const today = useClock(now => formatIsoDate(now, timezone));
  const [selection, setSelection] = useState<PeriodSelection>(initialDayCount);
  const range =
    typeof selection === 'number'
      ? { from: addDays(today, 1 - selection), to: today }
      : selection;
  return { range, selection, setSelection };
}
