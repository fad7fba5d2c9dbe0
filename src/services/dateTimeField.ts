/** The platform's own date or time picker. Instants are epoch milliseconds, shown in `timezone`. */
export interface DateTimeFieldProps {
  label: string;
  mode: 'date' | 'time';
  value: number;
  timezone: string;
  minimum?: number;
  maximum?: number;
  onChange(value: number): void;
}
