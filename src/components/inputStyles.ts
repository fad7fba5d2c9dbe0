import { StyleSheet } from 'react-native';
import { colors, fonts, radii } from '../theme';

/** Shared by every text input. */
export const inputStyles = StyleSheet.create({
  base: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.section,
    backgroundColor: colors.surface,
    color: colors.heading,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  focused: {
    borderColor: colors.brand,
    outlineColor: colors.brand,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
});
