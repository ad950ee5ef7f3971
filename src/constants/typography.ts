/** One family per weight: on Android, `fontWeight` replaces a loaded font with the system's. */
export const FONT_FAMILIES = {
  regular: 'Barlow_400Regular',
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  condensedSemiBold: 'BarlowSemiCondensed_600SemiBold',
  condensedBold: 'BarlowSemiCondensed_700Bold',
} as const;

interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  /** Text that starts large grows less with the system's text size, as the platforms' own does. */
  maxScale: number;
}

const { regular, medium, semiBold, condensedSemiBold, condensedBold } = FONT_FAMILIES;

export const TYPE_STYLES = {
  largeTitle: { fontFamily: condensedBold, fontSize: 32, lineHeight: 40, maxScale: 1.3 },
  title: { fontFamily: condensedSemiBold, fontSize: 20, lineHeight: 26, maxScale: 1.8 },
  heading: { fontFamily: semiBold, fontSize: 17, lineHeight: 22, maxScale: 2 },
  label: { fontFamily: medium, fontSize: 17, lineHeight: 22, maxScale: 2 },
  body: { fontFamily: regular, fontSize: 17, lineHeight: 24, maxScale: 2 },
  secondary: { fontFamily: regular, fontSize: 15, lineHeight: 20, maxScale: 2 },
  secondaryStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 20, maxScale: 2 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 17, maxScale: 2 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 17, maxScale: 2 },
  figureSmall: { fontFamily: condensedSemiBold, fontSize: 17, lineHeight: 22, maxScale: 2 },
  figure: { fontFamily: condensedSemiBold, fontSize: 24, lineHeight: 30, maxScale: 1.7 },
  figureLarge: { fontFamily: condensedSemiBold, fontSize: 32, lineHeight: 40, maxScale: 1.5 },
  figureHero: { fontFamily: condensedBold, fontSize: 56, lineHeight: 68, maxScale: 1.2 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_STYLES;
