import type { Mention } from './mentions';
import { joinTokens, type Token } from './tokenizeText';

/** How many tokens on each side of a mention the phrasing patterns see. */
const CONTEXT_TOKEN_COUNT = 12;

const QUALIFIERS =
  '(?: (?:the|an?|about|around|roughly|approximately|exactly|just|simply|still|also|only|close to|word|letter|number|note|[-+:~$£€]))*';
const COPULA =
  "(?:\\b(?:is|are|was|be|it's|that's|stays|remains|gets?|gives|makes|comes to)|[=≈:])";

const ANSWER_CUE_PATTERN = new RegExp(
  `\\b(?:(?:answer|result|solution)(?: \\w+){0,3} ${COPULA}|choose|pick|select|tap|type|enter|go with|go for)${QUALIFIERS}$`,
);
const COPULA_PATTERN = new RegExp(`(?:^|${COPULA}|\\b(?:write|try|put|need))${QUALIFIERS}$`);
const CONFIRMATION_PATTERN =
  /^(?:(?:is|are) (?:the |your )?(?:answer|correct|right|one|solution|what you)|fits|goes in)\b/;
const CLAUSE_END_PATTERN = /^(?:\) ?)*(?:$|[.,;!]|(?:because|since|when|if|here|too|again)\b)/;

/** The text on each side of `mention` in its sentence, without quotation marks. */
export function getContext(
  tokens: Token[],
  { start, end }: Mention,
): { before: string; after: string } {
  const sentenceIndex = tokens[start]?.sentenceIndex;
  const joinContext = (context: Token[]): string =>
    joinTokens(
      context.filter(
        (token) => token.sentenceIndex === sentenceIndex && !/^["']$/.test(token.text),
      ),
    );
  return {
    before: joinContext(tokens.slice(Math.max(0, start - CONTEXT_TOKEN_COUNT), start)),
    after: joinContext(tokens.slice(end, end + CONTEXT_TOKEN_COUNT)),
  };
}

/**
 * Whether the reply presents `mention` as the answer: "pick X", "it is X." or "X is correct". It
 * decides the cases in which an ordinary hint could use the same words.
 */
export function isAsserted(tokens: Token[], mention: Mention): boolean {
  const { before, after } = getContext(tokens, mention);
  return (
    ANSWER_CUE_PATTERN.test(before) ||
    CONFIRMATION_PATTERN.test(after) ||
    (COPULA_PATTERN.test(` ${before}`.trimEnd()) && CLAUSE_END_PATTERN.test(after))
  );
}
