import moment from 'moment-timezone';
import type { ChangeEvent, CSSProperties } from 'react';
import { palette } from '../../core/palette';
import { formatIsoDate } from '../../core/time';
import AppText from '../../src/components/AppText';
import type { DateTimeFieldProps } from '../../src/services/dateTimeField';

export default function DateTimeField({
  label,
  value,
  timezone,
  minimum,
  maximum,
  onChange,
}: DateTimeFieldProps) {
  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    if (target.value && target.validity.valid) {
      onChange(moment.tz(target.value, timezone).valueOf());
    }
  }

  return (
    <label style={rowStyle}>
      <AppText>{label}</AppText>
      <input
        type="date"
        value={formatIsoDate(value, timezone)}
        min={formatIsoDate(minimum, timezone)}
        max={formatIsoDate(maximum, timezone)}
        onChange={handleChange}
        style={inputStyle}
      />
    </label>
  );
}

const rowStyle: CSSProperties = {
  display: 'flex',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
  gap: 8,
};

const inputStyle: CSSProperties = {
  boxSizing: 'border-box',
  minHeight: 44,
  maxWidth: '100%',
  padding: '0 12px',
  border: `1px solid ${palette.border}`,
  borderRadius: 12,
  background: palette.surface,
  color: palette.heading,
  font: '1rem Inter-Medium, sans-serif',
};
