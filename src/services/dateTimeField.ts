/** The platform's own date picker. Instants are epoch milliseconds, shown in `timezone`. */
export interface DateTimeFieldProps {
  label: string;
  value: number;
  timezone: string;
  minimum: number;
  maximum: number;
  onChange(value: number): void;
}
