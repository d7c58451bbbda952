import type { TextStyle } from 'react-native';

/** PostScript names. Adding a `fontWeight` makes Android fall back to the system font. */
export const FONTS = {
  regular: 'IBMPlexSans-Regular',
  medium: 'IBMPlexSans-Medium',
  semiBold: 'IBMPlexSans-SemiBold',
  mono: 'IBMPlexMono-Regular',
  monoSemiBold: 'IBMPlexMono-SemiBold',
} as const;

export const TEXT_STYLES = {
  title: { fontFamily: FONTS.semiBold, fontSize: 32, lineHeight: 40, letterSpacing: -0.5 },
  headline: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
  mono: { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 18 },
  monoStrong: { fontFamily: FONTS.monoSemiBold, fontSize: 15, lineHeight: 21 },
  monoHeadline: { fontFamily: FONTS.monoSemiBold, fontSize: 22, lineHeight: 28 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Limits system text scaling in bars and titles, which cannot grow without displacing content. */
export const MAX_BAR_FONT_SCALE = 1.3;
