import type { TextStyle } from 'react-native';

/** Android selects an asset font by file name, so each weight is a family and `fontWeight` stays unset. */
export const FONT_FAMILIES = {
    regular: 'Inter-Regular',
    medium: 'Inter-Medium',
    semibold: 'Inter-SemiBold',
    bold: 'Inter-Bold',
} as const;

export const TEXT_STYLES = {
    timer: { fontFamily: FONT_FAMILIES.regular, fontSize: 64, lineHeight: 72, fontVariant: ['tabular-nums'] },
    display: { fontFamily: FONT_FAMILIES.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
    title: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
    heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
    lead: { fontFamily: FONT_FAMILIES.regular, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
    body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
    rowTitle: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
    button: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
    caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
    captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
    small: { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 15 },
    overline: {
        fontFamily: FONT_FAMILIES.semibold,
        fontSize: 11,
        lineHeight: 15,
        letterSpacing: 0.8,
        textTransform: 'uppercase',
    },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
