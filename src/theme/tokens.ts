export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const corner = { sm: 8, md: 12, lg: 16, panel: 22, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Keeps text at a readable measure on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 680;

export const fontFamily = {
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  script: 'CourierPrime_400Regular',
  scriptBold: 'CourierPrime_700Bold',
} as const;

export const typeScale = {
  display: { fontFamily: fontFamily.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fontFamily.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fontFamily.semibold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: fontFamily.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamily.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
  captionBold: {
    fontFamily: fontFamily.semibold,
    fontSize: 13,
    lineHeight: 18,
  },
  micro: { fontFamily: fontFamily.semibold, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: fontFamily.semibold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  dialogue: { fontFamily: fontFamily.regular, fontSize: 17, lineHeight: 24 },
  currentLine: { fontFamily: fontFamily.regular, fontSize: 24, lineHeight: 34 },
  speaker: {
    fontFamily: fontFamily.scriptBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  direction: { fontFamily: fontFamily.script, fontSize: 15, lineHeight: 20 },
} as const;

export type TextVariant = keyof typeof typeScale;
