import { useState } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MAX_SEARCH_QUERY_LENGTH } from '../../core/limits';
import { colors, MIN_TARGET_SIZE, spacing } from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import { inputStyles } from './inputStyles';

interface SearchFieldProps {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText(text: string): void;
  style?: StyleProp<ViewStyle>;
}

export default function SearchField({
  label,
  style,
  ...inputProps
}: SearchFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const hasText = inputProps.value !== '';
  return (
    <View style={[styles.field, style]}>
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.brand}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          inputStyles.base,
          styles.input,
          hasText && styles.clearable,
          isFocused && inputStyles.focused,
        ]}
      />
      <Icon name="search" color="secondary" style={styles.icon} />
      {hasText && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="secondary"
          onPress={() => inputProps.onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: 48,
    paddingVertical: spacing.sm,
    paddingLeft: MIN_TARGET_SIZE,
    paddingRight: spacing.sm,
  },
  clearable: { paddingRight: MIN_TARGET_SIZE },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 2 },
});
