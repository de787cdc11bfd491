import type { TextStyle } from 'react-native';

export const font = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

export const typeScale = {
  hero: { fontFamily: font.heavy, fontSize: 42, lineHeight: 50, letterSpacing: -1.2 },
  title: { fontFamily: font.heavy, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  figure: { fontFamily: font.heavy, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  cardTitle: { fontFamily: font.heavy, fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
  heading: { fontFamily: font.bold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: font.bold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: font.semibold, fontSize: 14, lineHeight: 18 },
  body: { fontFamily: font.regular, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: font.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: font.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;
