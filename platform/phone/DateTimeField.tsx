import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { palette } from '../../core/palette';
import { formatWeekdayAndDate } from '../../core/time';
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
  const pickerProps = {
    value: new Date(value),
    timeZoneName: timezone,
    minimumDate: new Date(minimum),
    maximumDate: new Date(maximum),
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  };
  const formattedValue = formatWeekdayAndDate(value, timezone);

  return (
    <View style={styles.row}>
      <AppText>{label}</AppText>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          {...pickerProps}
          display="compact"
          themeVariant="light"
          accentColor={palette.brandFill}
          accessibilityLabel={label}
        />
      ) : (
        <Pressable
          role="button"
          aria-label={`${label}: ${formattedValue}`}
          android_ripple={{ color: palette.brandBorder }}
          onPress={() => DateTimePickerAndroid.open(pickerProps)}
          style={styles.button}
        >
          <AppText>{formattedValue}</AppText>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    minHeight: 44,
  },
  button: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
});
