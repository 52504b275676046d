import type { TextStyle } from 'react-native';

/** Colours by role. Saturated colours are reserved for rods: see `ROD_COLOURS`. */
export const colors = {
  background: '#0A1214',
  card: '#111D20',
  raised: '#1F3034',
  /** Behind depth contours where a photo would be. */
  water: '#1E3A3E',
  scrim: 'rgba(3, 7, 8, 0.72)',
  transparent: 'transparent',

  border: '#24363A',
  fieldBorder: '#3C5358',
  chartBar: '#5C7277',

  // Each text colour has a contrast of at least 4.8:1 on background, card and raised.
  textPrimary: '#F4F1E8',
  textSecondary: '#A9B9BA',
  textMuted: '#8A9DA0',

  accent: '#DCCBA0',
  /** Text and icons on an accent or rod-colour fill. */
  onAccent: '#0A1214',
  accentTint: '#343B35',
  accentSurface: '#1B211F',
  accentBorder: '#6B6955',

  error: '#E9988A',
  errorSurface: '#261F20',
  errorBorder: '#6B4C47',

  // The scale for fish activity and ratings.
  low: '#5C7277',
  fair: '#7C989B',
  good: '#9FD3B4',
  goodTint: '#243834',
} as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { field: 12, photo: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  border: 1,
  progressBar: 6,
  rodDot: 12,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconHero: 48,
  /** The minimum width and height of anything pressable. */
  touchTarget: 44,
  /** The height of a field, and of a full-size button. */
  control: 52,
  row: 60,
  thumbnail: 64,
} as const;

/** Each weight is a family of its own, because Android ignores `fontWeight` for loaded fonts. */
export const fontFamilies = {
  medium: 'Manrope-Medium',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
} as const;

const { medium, bold, extraBold } = fontFamilies;

export const typography = {
  display: { fontFamily: extraBold, fontSize: 56, lineHeight: 68, letterSpacing: -1.5 },
  countdown: { fontFamily: extraBold, fontSize: 42, lineHeight: 50, letterSpacing: -1 },
  title: { fontFamily: extraBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  figure: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  axis: { fontFamily: medium, fontSize: 11, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

/** Returns `hexColor` (#RRGGBB) with an alpha channel. `opacity` is between 0 and 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
