import type { TextStyle } from 'react-native';

import { FONT_FAMILY } from './fonts';

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILY.extraBold, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: FONT_FAMILY.extraBold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONT_FAMILY.extraBold, fontSize: 19, lineHeight: 25 },
  label: { fontFamily: FONT_FAMILY.bold, fontSize: 16, lineHeight: 22 },
  smallLabel: { fontFamily: FONT_FAMILY.bold, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 19 },
  overline: {
    fontFamily: FONT_FAMILY.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  prose: { fontFamily: FONT_FAMILY.prose, fontSize: 18, lineHeight: 27 },
  smallProse: { fontFamily: FONT_FAMILY.prose, fontSize: 16, lineHeight: 22 },
  code: { fontFamily: FONT_FAMILY.code, fontSize: 14, lineHeight: 21 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Enlarges a reading column on a tablet, which is held farther away than a phone. */
export const TABLET_TEXT_SCALE = 1.2;

/** Layouts are designed for text of up to twice the default size. */
export const MAX_FONT_SCALE = 2;

/** Text in headers and tab bars does not scroll, so it grows less and leaves room for content. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** Buttons and chips also sit in footers, where a wrapped label would leave no room for content. */
export const MAX_CONTROL_FONT_SCALE = 1.5;
