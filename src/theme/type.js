import { colors } from './colors';

// One file a weight: Android cannot pick a custom font's weight by number.
export const fonts = {
  regular: 'Manrope-Regular',
  medium: 'Manrope-Medium',
  semiBold: 'Manrope-SemiBold',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
  // For rich text: Manrope has no italic, and iOS will not slant it.
  system: 'System',
};

function face(fontFamily, fontSize, lineHeight, color) {
  return { fontFamily, fontSize, lineHeight, color };
}

export const type = {
  display: {
    ...face(fonts.extraBold, 32, 42, colors.heading),
    fontVariant: ['tabular-nums'],
  },
  title: face(fonts.extraBold, 24, 32, colors.heading),
  dialog: face(fonts.extraBold, 20, 27, colors.heading),
  header: face(fonts.extraBold, 18, 25, colors.heading),
  cardTitle: face(fonts.extraBold, 16, 22, colors.heading),
  strong: face(fonts.bold, 15, 21, colors.heading),
  body: face(fonts.regular, 15, 22, colors.body),
  // No line height: on iOS one pushes a single-line input's text off centre.
  input: { fontFamily: fonts.regular, fontSize: 16, color: colors.heading },
  supporting: face(fonts.medium, 13, 18, colors.muted),
  label: face(fonts.bold, 13, 18, colors.body),
  caption: face(fonts.semiBold, 11, 15, colors.muted),
  overline: {
    ...face(fonts.extraBold, 11, 15, colors.muted),
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
};
