import smartquotes from 'smartquotes';

export const CODE_SPAN_PATTERN = /`[^`]*`/g;

/** smartquotes recognises only ASCII words, so it is given ASCII letters in place of these. */
const MASKED_TEXT_PATTERNS = {
  codeSpan: CODE_SPAN_PATTERN,
  repeatedPrime: /''+/g,
  letter: /[\p{L}\p{M}]/gu,
  firstQuotedCharacter: /(?<=(?:^|[\s(])\**["']+)[^\s"']/g,
  lastQuotedDigit: /\d(?=")(?<=(?:^|[\s(])\**"[^"]*)/g,
};
/** smartquotes treats a double quote that no letter follows as a closing one. */
const NESTED_OPENING_PATTERN = /(?<=(?:^|[\s(])\**)"(?=')/g;
const SENTENCE_BOUNDARY_PATTERN = /(?<=[.!?])(?<!\b(?:\p{L}|St|Dr|Mrs?|Mt|vs)\.)\s+(?=\p{Lu})/u;

/** Converts straight quotes outside code spans to typographic ones. */
export function convertQuotes(text: string): string {
  if (!/["']/.test(text)) {
    return text;
  }
  const maskedText = Object.values(MASKED_TEXT_PATTERNS).reduce(
    (result, pattern) => result.replace(pattern, (match) => 'x'.repeat(match.length)),
    text,
  );
  const convertedText = smartquotes(maskedText.replace(NESTED_OPENING_PATTERN, '“'));
  return text.replace(/["']/g, (quote, index: number) =>
    maskedText[index] === quote ? convertedText.charAt(index) : quote,
  );
}

/** Counts the space-separated tokens that hold a letter or a digit. */
export function countWords(text: string): number {
  return text.split(/\s+/).filter((token) => /[\p{L}\p{N}]/u.test(token)).length;
}

/** Does not split after an initial or a short abbreviation, as in "J. S. Bach" or "St. Paul". */
export function splitSentences(text: string): string[] {
  return text.split(SENTENCE_BOUNDARY_PATTERN);
}
