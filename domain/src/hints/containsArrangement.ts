import { findKeywords, findPhrase, hasStem, listKeywords, type Mention } from './mentions';
import { joinTokens, type Token, tokenizeText } from './tokenizeText';

interface ItemMention extends Mention {
  item: string;
}

const MIN_ITEM_KEYWORD_FRACTION = 1 / 3;
/** Bounds the pairwise comparisons when a model repeats itself. */
const MAX_MENTIONS_PER_ITEM = 30;
/** The distance in tokens up to which a term and an option read as a pair. */
const MAX_PAIR_DISTANCE = 10;

const SEQUENCE_PATTERN = /\b(?:then|next|followed by|second)\b|[<>→]/;
const RELATION_PATTERN = /\b(?:before|after|than|between|middle|second|precedes|follows)\b/;

function isNestedIn(inner: Mention, outer: Mention): boolean {
  return inner.start >= outer.start && inner.end <= outer.end;
}

/** Finds each item in full, or else by the keywords that no other item has, in reply order. */
function findItems(reply: Token[], items: string[]): ItemMention[] {
  const phrases = [...new Set(items)].map((item) => ({ item, tokens: tokenizeText(item) }));
  const mentions = phrases.flatMap(({ item, tokens }) => {
    const fullMentions = findPhrase(reply, tokens);
    const keywords = listKeywords(tokens).filter((keyword) =>
      phrases.every((other) => other.item === item || !hasStem(other.tokens, keyword)),
    );
    const itemMentions =
      fullMentions.length > 0
        ? fullMentions
        : findKeywords(reply, keywords, MIN_ITEM_KEYWORD_FRACTION);
    return itemMentions
      .slice(0, MAX_MENTIONS_PER_ITEM)
      .map((mention) => ({ ...mention, item, isFull: fullMentions.length > 0 }));
  });
  // "Carbon dioxide" is not also a mention of the item "Carbon".
  return mentions
    .filter(
      (mention) =>
        !mentions.some(
          (other) => other.isFull && isNestedIn(mention, other) && !isNestedIn(other, mention),
        ),
    )
    .sort((left, right) => left.start - right.start);
}

function isMentionedInOrder(mentions: ItemMention[], order: string[]): boolean {
  let previousStart = -1;
  for (const item of order) {
    const next = mentions.find((mention) => mention.item === item && mention.start > previousStart);
    if (!next) return false;
    previousStart = next.start;
  }
  return true;
}

function removeQuestions(reply: Token[]): Token[] {
  const questionIndices = new Set(
    reply.filter(({ text }) => text === '?').map(({ sentenceIndex }) => sentenceIndex),
  );
  return reply.filter(({ sentenceIndex }) => !questionIndices.has(sentenceIndex));
}

/**
 * Whether `reply` lists `order` in either direction, relates all of its items to each other, or
 * sequences all but the last, which then has only one position left.
 */
export function containsOrder(reply: Token[], order: string[]): boolean {
  const mentions = findItems(reply, order);
  if (isMentionedInOrder(mentions, order)) return true;
  if (isMentionedInOrder(mentions, [...order].reverse())) return true;

  const statements = removeQuestions(reply);
  const statementText = joinTokens(statements);
  const statedMentions = findItems(statements, order);
  if (new Set(statedMentions.map(({ item }) => item)).size === order.length) {
    return RELATION_PATTERN.test(statementText);
  }
  const textBetweenItems = joinTokens(
    statements.slice(statedMentions[0]?.end, statedMentions.at(-1)?.start),
  );
  return (
    isMentionedInOrder(statedMentions, order.slice(0, -1)) &&
    SEQUENCE_PATTERN.test(textBetweenItems)
  );
}

function areAdjacent(left: Mention, right: Mention, mentions: Mention[]): boolean {
  const gap = { start: Math.min(left.end, right.end), end: Math.max(left.start, right.start) };
  const distance = gap.end - gap.start;
  return (
    distance >= 0 &&
    distance <= MAX_PAIR_DISTANCE &&
    !mentions.some((mention) => isNestedIn(mention, gap))
  );
}

/** Whether `reply` states every pair, or all but one, which then follows by elimination. */
export function containsPairing(reply: Token[], pairs: [string, string][]): boolean {
  const mentions = findItems(reply, pairs.flat());
  const listMentions = (item: string): Mention[] =>
    mentions.filter((mention) => mention.item === item);
  const statedPairs = pairs.filter(([term, option]) =>
    listMentions(term).some((termMention) =>
      listMentions(option).some((optionMention) =>
        areAdjacent(termMention, optionMention, mentions),
      ),
    ),
  );
  const termsThenOptions = [...pairs.map(([term]) => term), ...pairs.map(([, option]) => option)];
  return (
    statedPairs.length >= Math.max(1, pairs.length - 1) ||
    isMentionedInOrder(mentions, pairs.flat()) ||
    isMentionedInOrder(mentions, termsThenOptions)
  );
}
