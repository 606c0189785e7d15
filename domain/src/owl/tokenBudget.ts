/** English averages over four letters a token. */
const TOKENS_PER_LETTER = 1 / 3;
/** A byte-level tokenizer spends at most one token on each UTF-8 byte. */
const TOKENS_PER_NON_ASCII_CODE_UNIT = 3;

function estimateCharacterTokens(character: string): number {
  if (/[a-z ]/i.test(character)) return TOKENS_PER_LETTER;
  return character <= '~' ? 1 : character.length * TOKENS_PER_NON_ASCII_CODE_UNIT;
}

/** The on-device tokenizer is not available, so this estimate errs on the high side. */
export function estimateTokenCount(text: string): number {
  return Math.ceil(
    [...text].reduce((sum, character) => sum + estimateCharacterTokens(character), 0),
  );
}

export function truncateToTokenCount(text: string, maxTokenCount: number): string {
  let tokenCount = 0;
  let length = 0;
  for (const character of text) {
    tokenCount += estimateCharacterTokens(character);
    if (tokenCount > maxTokenCount) break;
    length += character.length;
  }
  return text.slice(0, length);
}
