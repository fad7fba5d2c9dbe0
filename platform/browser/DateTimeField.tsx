import moment from 'moment-timezone';
import type { ChangeEvent, CSSProperties } from 'react';
import { palette } from '../../core/palette';
import AppText from '../../src/components/AppText';
import type { DateTimeFieldProps } from '../../src/services/dateTimeField';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

export default function DateTimeField({
  label,
  mode,
  value,
  timezone,
  minimum,
  maximum,
  onChange,
}: DateTimeFieldProps) {
  function formatPart(
    instant: number,
    part: DateTimeFieldProps['mode'],
  ): string {
    return moment.tz(instant, timezone).format(INPUT_FORMATS[part]);
  }

  function formatDateLimit(limit: number | undefined): string | undefined {
    return mode === 'date' && limit !== undefined
      ? formatPart(limit, 'date')
      : undefined;
  }

  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    if (!target.value || !target.validity.valid) {
      return;
    }
    const date = mode === 'date' ? target.value : formatPart(value, 'date');
    const time = mode === 'time' ? target.value : formatPart(value, 'time');
    onChange(moment.tz(`${date}T${time}`, timezone).valueOf());
  }

  return (
    <label style={rowStyle}>
      <AppText>{label}</AppText>
      <input
        type={mode}
        value={formatPart(value, mode)}
        min={formatDateLimit(minimum)}
        max={formatDateLimit(maximum)}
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
