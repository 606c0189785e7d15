/**
 * The code point of the digit zero in the Arabic, Persian, N'Ko, Indic, Thai, Lao, Tibetan, Myanmar,
 * Khmer, Mongolian and Ol Chiki scripts. The other nine digits follow it.
 */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0,
  0xf20, 0x1040, 0x17e0, 0x1810, 0x1c50,
];

/** Letters that Unicode does not decompose into a base letter and a diacritic. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

function convertDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? digit : String(codePoint - zeroCodePoint);
}

/** Maps variants of spaces, quotes, dashes, digits and exponents to ASCII, and keeps the case. */
export function normalizeTypography(text: string): string {
  return (
    text
      // NFKC alone would turn 10³ into 103, 1½ into 11⁄2 and ´ into a combining mark.
      .replace(/[⁰¹²³⁴-⁹⁺⁻ⁿˣ]+/g, '^$&')
      .replace(/[¼-¾⅐-⅞]/g, ' $&')
      .replace(/[‘’‚‛ʼ′´]/g, "'")
      .normalize('NFKC')
      .replace(/[\p{Cf}\ufe0f]/gu, '')
      .replace(/[“”„«»]/g, '"')
      .replace(/[\u2010-\u2015\u2212\u02d7\u2052\u2796]/g, '-')
      .replace(/[\u2044\u2215]/g, '/')
      .replace(/[×·⋅∙∗]/g, '*')
      .replace(/[\u0660-\u1c59]/g, convertDigit)
      // The Arabic decimal and thousands separators.
      .replace(/\u066b/g, '.')
      .replace(/\u066c/g, ',')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

export function normalizeText(text: string): string {
  return normalizeTypography(text).toLowerCase();
}

/** Keeps the combining stroke U+0338, which distinguishes ≠ from =. */
export function removeDiacritics(lowerCaseText: string): string {
  return lowerCaseText
    .normalize('NFD')
    .replace(/[\u0300-\u0337\u0339-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[ßæœøłđı]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}
