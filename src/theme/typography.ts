export const fonts = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
  display: 'Fraunces_500Medium',
} as const;

interface TextVariantStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  /** Text that is already large grows less, so that it still fits a 320 pt screen. */
  maxScale: number;
}

export const textVariants = {
  timer: { fontFamily: fonts.display, fontSize: 84, lineHeight: 94, maxScale: 1 },
  hero: { fontFamily: fonts.display, fontSize: 64, lineHeight: 72, maxScale: 1.15 },
  figure: { fontFamily: fonts.display, fontSize: 44, lineHeight: 52, maxScale: 1.3 },
  title: { fontFamily: fonts.display, fontSize: 30, lineHeight: 38, maxScale: 1.2 },
  heading: { fontFamily: fonts.display, fontSize: 24, lineHeight: 31, maxScale: 1.35 },
  subheading: { fontFamily: fonts.display, fontSize: 20, lineHeight: 27, maxScale: 1.6 },
  value: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 27, maxScale: 1.6 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, maxScale: 2 },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20, maxScale: 2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23, maxScale: 2 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19, maxScale: 2 },
  overline: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18, maxScale: 2 },
} as const satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof textVariants;

export function getScaledTextStyle(variant: TextVariant, textScale: number) {
  const { fontFamily, fontSize, lineHeight, maxScale } = textVariants[variant];
  const scale = Math.min(textScale, maxScale);
  return { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}
