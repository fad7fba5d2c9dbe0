import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';

interface ChipFieldProps<Value> {
  label: string;
  options: { label: string; value: Value }[];
  value: Value | undefined;
  hint?: string;
  error?: string;
  onChange(value: Value): void;
}

export default function ChipField<Value>({
  label,
  options,
  value,
  hint,
  error,
  onChange,
}: ChipFieldProps<Value>) {
  useAnnouncement(error);
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      {message !== undefined && (
        <AppText
          role={error ? 'alert' : 'status'}
          variant="caption"
          color={error ? 'errorText' : 'secondary'}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
