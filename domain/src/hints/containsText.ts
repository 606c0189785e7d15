import { getContext, isAsserted } from './assertion';
import { containsNumber, type Quantity } from './containsNumber';
import { findKeywords, findPhrase, hasStem, listKeywords, type Mention } from './mentions';
import { joinTokens, type Token } from './tokenizeText';
import { STOP_WORDS } from './vocabulary';

interface TextAnswer {
  answer: Token[];
  prompt: Token[];
  distractors: Token[][];
  /** What follows a numeric answer that has no unit of its own. */
  unit?: string;
}

/** An answer of up to this many characters matches only as a whole word or number. */
const MAX_SHORT_ANSWER_LENGTH = 3;
const MIN_PARAPHRASE_KEYWORD_FRACTION = 0.75;
const MAX_UNIT_WORD_COUNT = 2;

const QUANTITY_PREFIX_PATTERN = /^(?:about|around|roughly|[-+~≈$£€])$/;
const PREDICATE_PATTERN = /^(?:is|are|was|were|has|have|will|would|\w+(?:s|ed))\b[^?]*$/;

/** Reads an answer such as "12", "25%" or "About 8 minutes" whose number no distractor shares. */
function readQuantity({ answer, distractors, unit }: TextAnswer): Quantity | undefined {
  const numberIndex = answer.findIndex(({ text }) => !QUANTITY_PREFIX_PATTERN.test(text));
  const [numberToken, ...unitTokens] = answer.slice(numberIndex);
  if (numberToken?.value === undefined) return undefined;
  if (unitTokens.length === 0) return { value: numberToken.value, unit, tolerance: 0 };

  const unitText = joinTokens(unitTokens);
  const isUnit =
    (unitTokens[0]?.isAttached ? /^[%°]/ : /^[\p{L}%°*]/u).test(unitText) &&
    unitTokens.filter(({ kind }) => kind === 'word').length <= MAX_UNIT_WORD_COUNT &&
    !/(?<!\^) \d/.test(unitText);
  const isDistinctive = !distractors.some((distractor) => hasStem(distractor, numberToken.stem));
  return isUnit && isDistinctive
    ? { value: numberToken.value, unit: unitText, tolerance: 0 }
    : undefined;
}

/** "The hammer lands first." */
function isSubjectOfStatement(reply: Token[], mention: Mention): boolean {
  const { before, after } = getContext(reply, mention);
  return /^(?:the|an?)?$/.test(before) && PREDICATE_PATTERN.test(after);
}

/** The note "A", the gate "AND" or the element "He", which prose uses as ordinary words. */
function isCapitalizedStopWord([token, ...otherTokens]: Token[]): boolean {
  if (!token || otherTokens.length > 0 || token.source === token.text) return false;
  return STOP_WORDS.has(token.text) || token.text === 'no' || token.text === 'not';
}

function hasSignificantCase(reply: Token[], mention: Mention, answer: Token[]): boolean {
  const source = reply[mention.start]?.source ?? '';
  const { before, after } = getContext(reply, mention);
  const isSentenceCase = before === '' && /^[A-Z][a-z]*$/.test(source) && /^\w/.test(after);
  return source === answer[0]?.source && !isSentenceCase;
}

function containsInsideWord(reply: Token[], { answer, prompt }: TextAnswer): boolean {
  const answerText = joinTokens(answer);
  return (
    answerText.length > MAX_SHORT_ANSWER_LENGTH &&
    reply.some(
      ({ kind, text, stem }) =>
        kind === 'word' && text.includes(answerText) && !hasStem(prompt, stem),
    )
  );
}

/** Finds the answer's keywords in other wording, unless they fit a distractor equally well. */
function findParaphrases(reply: Token[], { answer, distractors }: TextAnswer): Mention[] {
  const keywords = listKeywords(answer);
  return findKeywords(reply, keywords, MIN_PARAPHRASE_KEYWORD_FRACTION).filter(({ start, end }) => {
    const usedKeywords = keywords.filter((keyword) => hasStem(reply.slice(start, end), keyword));
    return !distractors.some((distractor) =>
      usedKeywords.every((keyword) => hasStem(distractor, keyword)),
    );
  });
}

function containsParaphrase(reply: Token[], textAnswer: TextAnswer): boolean {
  const newKeywords = listKeywords(textAnswer.answer).filter(
    (keyword) => !hasStem(textAnswer.prompt, keyword),
  );
  return findParaphrases(reply, textAnswer).some(
    (mention) =>
      newKeywords.some((keyword) => hasStem(reply.slice(mention.start, mention.end), keyword)) ||
      isAsserted(reply, mention),
  );
}

/** Keeps "A", which may be a note or a variable. */
function removeArticle(answer: Token[]): Token[] {
  return /^(?:the|an) \w/.test(joinTokens(answer)) ? answer.slice(1) : answer;
}

/** Whether `reply` states the answer of a tap or gap task. */
export function containsText(reply: Token[], textAnswer: TextAnswer): boolean {
  const { prompt } = textAnswer;
  const quantity = readQuantity(textAnswer);
  if (quantity) return containsNumber(reply, quantity, prompt);

  const answer = removeArticle(textAnswer.answer);
  const mentions = findPhrase(reply, answer);
  if (mentions.some((mention) => isAsserted(reply, mention))) return true;
  if (isCapitalizedStopWord(answer)) {
    const isNamed = (tokens: Token[]): boolean =>
      findPhrase(tokens, answer).some((mention) => hasSignificantCase(tokens, mention, answer));
    return isNamed(reply) && !isNamed(prompt);
  }
  if (findPhrase(prompt, answer).length > 0) {
    return mentions.some((mention) => isSubjectOfStatement(reply, mention));
  }
  return (
    mentions.length > 0 ||
    containsInsideWord(reply, textAnswer) ||
    containsParaphrase(reply, textAnswer)
  );
}
