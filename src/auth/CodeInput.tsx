import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '../../core/limits';
import AppText from '../components/AppText';
import { colors, radii, spacing } from '../theme';

interface CodeInputProps {
  value: string;
  hasError: boolean;
  onChange(code: string): void;
}

/** One transparent input over the boxes, so that paste, autofill and screen readers see a single field. */
export default function CodeInput({
  value,
  hasError,
  onChange,
}: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const cursorIndex = Math.min(value.length, SIGN_IN_CODE_LENGTH - 1);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index < value.length && styles.filled,
              isFocused && index === cursorIndex && styles.focused,
              hasError && styles.invalid,
            ]}
          >
            <AppText variant="display">{value.charAt(index) || ' '}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        aria-label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        inputMode="numeric"
        autoComplete="one-time-code"
        // Hides the caret. `caretHidden` would also disable Android's Paste menu.
        selectionColor="transparent"
        value={value}
        // No maxLength: it would truncate a pasted code that contains spaces.
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.section,
  },
  filled: {
    borderColor: colors.brandBorder,
    backgroundColor: colors.brandTint,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.errorText },
  // iOS excludes a view from hit testing when its opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
});
