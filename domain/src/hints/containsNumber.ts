import { getContext, isAsserted } from './assertion';
import { findPhrase, hasStem } from './mentions';
import { type Token, tokenizeText } from './tokenizeText';
import { isWithinTolerance } from '../grading';

export interface Quantity {
  value: number;
  unit?: string;
  tolerance?: number;
}

const NON_NOUN_PATTERN = /^(?:is|when|if|because|here|this)$/;
const DETERMINER_PATTERN = /\b(?:the|these|those|all|first|last|other)$/;

/** The 2 of "x²", "H₂O" or "step 2". */
function isLabel(reply: Token[], index: number): boolean {
  const previous = reply[index - 1];
  if (previous?.text === 'step' || previous?.text === '^') return true;
  return previous?.kind === 'word' && reply[index]?.isAttached === true;
}

/** "Which one", "the two forces" or "two at a time". */
function isIdiomatic(reply: Token[], { text }: Token, index: number): boolean {
  const { before, after } = getContext(reply, { start: index, end: index + 1 });
  if (/\d/.test(text)) return false;
  return text === 'one' || DETERMINER_PATTERN.test(before) || after.startsWith('at a time');
}

/** Compares magnitudes, because "273 below zero" reveals -273. */
export function containsNumber(
  reply: Token[],
  { value, unit = '', tolerance }: Quantity,
  prompt: Token[],
): boolean {
  const unitTokens = tokenizeText(unit);
  // A unit such as "million years" scales the number that a reply would state.
  const magnitudes = [1, unitTokens[0]?.value ?? 1].map((factor) => Math.abs(value * factor));
  const unitMentions = findPhrase(reply, unitTokens);

  return reply.some((token, index) => {
    const { value: actual } = token;
    if (actual === undefined || isLabel(reply, index)) return false;
    if (!magnitudes.some((expected) => isWithinTolerance(actual, expected, tolerance)))
      return false;

    // "times" is tokenised as `*`, which a mention does not include.
    const unitStart = index + (reply[index + 1]?.text === '*' ? 2 : 1);
    const unitMention = unitMentions.find(({ start }) => start === unitStart);
    const mention = { start: index, end: unitMention?.end ?? index + 1 };
    if (!unitMention && isIdiomatic(reply, token, index)) {
      // "Pick one side" counts a noun, whereas "pick one." states the number.
      const next = reply[index + 1];
      return (
        (next?.kind !== 'word' || NON_NOUN_PATTERN.test(next.text)) && isAsserted(reply, mention)
      );
    }
    return !hasStem(prompt, token.stem) || isAsserted(reply, mention);
  });
}
