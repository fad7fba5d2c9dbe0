import {
  useId,
  useState,
  type ComponentType,
  type ReactNode,
  type Ref,
} from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, spacing } from '../theme';
import AppText from './AppText';
import { inputStyles } from './inputStyles';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  error?: string | null;
  /** Shown beside the input, such as an Apply button. */
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  InputComponent?: ComponentType<TextInputProps>;
}

/** A multiline field with `maxLength` also shows a character count. */
export default function TextField({
  label,
  hint,
  error,
  trailing,
  containerStyle,
  InputComponent = TextInput,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const messageId = useId();
  const { multiline, maxLength, value = '' } = inputProps;
  const hasError = Boolean(error);
  const message = error || hint;
  useAnnouncement(error);

  return (
    <View style={[styles.field, containerStyle]}>
      <View style={styles.row}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {multiline && maxLength !== undefined && (
          <AppText variant="caption">{`${value.length}/${maxLength}`}</AppText>
        )}
      </View>
      <View style={styles.row}>
        <InputComponent
          aria-label={label}
          aria-invalid={hasError}
          aria-describedby={message ? messageId : undefined}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.brand}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            inputStyles.base,
            styles.input,
            multiline && styles.multiline,
            isFocused && inputStyles.focused,
            hasError && styles.invalid,
            style,
          ]}
        />
        {trailing}
      </View>
      {Boolean(message) && (
        <AppText
          id={messageId}
          role={hasError ? 'alert' : undefined}
          variant="caption"
          color={hasError ? 'errorText' : 'secondary'}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
  invalid: { borderColor: colors.errorText, outlineColor: colors.errorText },
});
