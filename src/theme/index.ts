import { Platform, type TextStyle, type ViewStyle } from 'react-native';
import { palette } from '../../core/palette';

export const colors = palette;
export type ColorName = keyof typeof colors;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  gutter: 16,
} as const;

export const radii = {
  badge: 6,
  thumbnail: 8,
  section: 12,
  card: 16,
  pill: 20,
  sheet: 24,
  round: 999,
} as const;

export const MIN_TARGET_SIZE = 44;
export const ANIMATION_DURATION_MS = 250;

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.06)' },
  floating: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.18)' },
} satisfies Record<string, ViewStyle>;

// Without a fallback, a browser draws missing glyphs in a serif font.
const FONT_FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

/** Each weight is its own family, so set `fontFamily` and never `fontWeight`. */
export const fonts = {
  regular: `Inter-Regular${FONT_FALLBACK}`,
  medium: `Inter-Medium${FONT_FALLBACK}`,
  semiBold: `Inter-SemiBold${FONT_FALLBACK}`,
  bold: `Inter-Bold${FONT_FALLBACK}`,
  extraBold: `Inter-ExtraBold${FONT_FALLBACK}`,
} as const;

function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  color: string,
) {
  return { fontFamily, fontSize, lineHeight, color } satisfies TextStyle;
}

export const typography = {
  display: createTextStyle(fonts.extraBold, 24, 30, colors.heading),
  title: createTextStyle(fonts.bold, 20, 26, colors.heading),
  heading: createTextStyle(fonts.bold, 18, 24, colors.heading),
  total: createTextStyle(fonts.extraBold, 16, 22, colors.heading),
  subheading: createTextStyle(fonts.semiBold, 16, 22, colors.heading),
  bodyLarge: createTextStyle(fonts.regular, 16, 24, colors.body),
  body: createTextStyle(fonts.regular, 14, 20, colors.body),
  label: createTextStyle(fonts.semiBold, 14, 20, colors.heading),
  caption: createTextStyle(fonts.medium, 12, 16, colors.secondary),
  captionStrong: createTextStyle(fonts.semiBold, 12, 16, colors.heading),
};
export type TextVariant = keyof typeof typography;

/** Pairs of a text color and its tint, each with a contrast of at least 4.5. */
export const tones = {
  neutral: { text: 'body', tint: 'divider' },
  brand: { text: 'brandText', tint: 'brandTint' },
  success: { text: 'successText', tint: 'successTint' },
  warning: { text: 'warningText', tint: 'warningTint' },
  error: { text: 'errorText', tint: 'errorTint' },
  info: { text: 'infoText', tint: 'infoTint' },
} satisfies Record<string, { text: ColorName; tint: ColorName }>;
export type Tone = keyof typeof tones;
