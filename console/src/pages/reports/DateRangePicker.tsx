import { useState } from 'react';
import { type DateRange, dateRangeSchema } from '../../../../core/api/reports';
import SelectField from '../../components/SelectField';
import TextField from '../../components/TextField';
import type { DateRangeState } from './useDateRange';

const PRESET_DAY_COUNTS = [1, 7, 30, 90];
const CUSTOM_OPTION = 'custom';

function CustomDateFields({ range, setSelection }: DateRangeState) {
  const [draft, setDraft] = useState(range);

  function changeDraft(changedDraft: DateRange) {
    setDraft(changedDraft);
    if (dateRangeSchema.safeParse(changedDraft).success) {
      setSelection(changedDraft);
    }
  }

  return (
    <>
      <TextField
        label="First day"
        isLabelHidden
        type="date"
        value={draft.from}
        error={dateRangeSchema.safeParse(draft).error?.issues[0]?.message}
        onChange={event => changeDraft({ ...draft, from: event.target.value })}
      />
      <TextField
        label="Last day"
        isLabelHidden
        type="date"
        value={draft.to}
        onChange={event => changeDraft({ ...draft, to: event.target.value })}
      />
    </>
  );
}

export default function DateRangePicker(state: DateRangeState) {
  const { range, selection, setSelection } = state;
  const isPreset = typeof selection === 'number';
  return (
    <>
      <SelectField
        label="Period"
        isLabelHidden
        value={isPreset ? selection : CUSTOM_OPTION}
        onChange={({ target }) =>
          setSelection(
            target.value === CUSTOM_OPTION ? range : Number(target.value),
          )
        }
      >
        {PRESET_DAY_COUNTS.map(dayCount => (
          <option key={dayCount} value={dayCount}>
            {dayCount === 1 ? 'Today' : `Last ${dayCount} days`}
          </option>
        ))}
        <option value={CUSTOM_OPTION}>Choose dates</option>
      </SelectField>
      {!isPreset && <CustomDateFields {...state} />}
    </>
  );
}
