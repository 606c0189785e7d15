import { joinTokens, type Token } from './tokenizeText';

const POSITION =
  '(?:first|second|third|fourth|fifth|sixth|last|final|top|bottom|middle|[1-6] (?:st|nd|rd|th))';
const CLAUSE_END = '(?= [.,;!)]|$)';
/** The letter a counts only where it cannot be the article. */
const LABEL = `(?:[b-f1-6]\\b|(?:a|one|two|three|four)(?:${CLAUSE_END}|(?= is\\b)))`;
const CHOICE_CUE = "(?:choose|pick|select|tap|go with|it's|it is|(?:answer|option|choice|one) is)";

const POSITION_PATTERN = new RegExp(
  [
    `\\b(?:the |^|[.!:] )${POSITION} (?:option|choice|answer|button)\\b`,
    `\\b(?:option|choice|answer) (?:number |[#(] )?${LABEL}`,
    `\\b${CHOICE_CUE} the ${POSITION}(?: one)?${CLAUSE_END}`,
    `\\b${POSITION}(?: one)? is (?:the )?(?:correct|right|answer)\\b`,
    `\\b(?:choose|pick|select|tap|answer is|answer :) (?:\\( )?(?:[a-d]|number [1-6])${CLAUSE_END}`,
    `^(?:the )?${POSITION} one${CLAUSE_END}`,
  ].join('|'),
);

/** Options are shuffled on the device, so any position that a reply names may be the answer's. */
export function containsOptionPosition(reply: Token[]): boolean {
  return POSITION_PATTERN.test(joinTokens(reply));
}
