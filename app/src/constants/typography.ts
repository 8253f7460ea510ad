/** Each weight is its own font file; combining these with `fontWeight` breaks Android's look-up. */
export const fonts = {
  regular: 'Literata-Regular',
  medium: 'Literata-Medium',
  semibold: 'Literata-SemiBold',
  bold: 'Literata-Bold',
  italic: 'Literata-Italic',
} as const;

export const textVariants = {
  readout: { fontSize: 36, lineHeight: 45, fontFamily: fonts.bold },
  display: { fontSize: 28, lineHeight: 35, fontFamily: fonts.bold },
  question: { fontSize: 26, lineHeight: 34, fontFamily: fonts.bold },
  heading: { fontSize: 22, lineHeight: 28, fontFamily: fonts.bold },
  title: { fontSize: 18, lineHeight: 24, fontFamily: fonts.bold },
  rowTitle: { fontSize: 15, lineHeight: 20, fontFamily: fonts.semibold },
  body: { fontSize: 15, lineHeight: 21, fontFamily: fonts.regular },
  label: { fontSize: 13, lineHeight: 18, fontFamily: fonts.bold },
  detail: { fontSize: 13, lineHeight: 18, fontFamily: fonts.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fonts.regular },
} as const;

export type TextVariant = keyof typeof textVariants;

/** WCAG 1.4.4 requires text to scale to 200%. */
export const MAX_FONT_SCALE = 2;
/** For text inside a shape of fixed size, such as the calorie ring or the tab bar. */
export const MAX_FIXED_FONT_SCALE = 1.2;
