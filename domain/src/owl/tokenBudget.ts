/** English averages over four. */
const LETTERS_PER_TOKEN = 3;
/** A byte-level tokenizer spends at most one token on each UTF-8 byte. */
const TOKENS_PER_NON_ASCII_CODE_UNIT = 3;

/** The on-device tokenizer is not available, so this estimate errs on the high side. */
export function estimateTokenCount(text: string): number {
  const symbols = text.replace(/[a-z ]+/gi, '');
  const nonAsciiCount = symbols.replace(/[\n!-~]+/g, '').length;
  return (
    Math.ceil((text.length - symbols.length) / LETTERS_PER_TOKEN) +
    (symbols.length - nonAsciiCount) +
    nonAsciiCount * TOKENS_PER_NON_ASCII_CODE_UNIT
  );
}

export function truncateToTokenCount(text: string, maxTokenCount: number): string {
  if (maxTokenCount <= 0) return '';

  const tokenCount = estimateTokenCount(text);
  if (tokenCount <= maxTokenCount) return text;

  const characters = [...text];
  const length = Math.floor((characters.length * maxTokenCount) / tokenCount);
  return truncateToTokenCount(characters.slice(0, length).join(''), maxTokenCount);
}
