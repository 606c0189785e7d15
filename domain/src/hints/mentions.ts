import { type Token, tokenizeText } from './tokenizeText';
import { STOP_WORDS, SYMBOL_NAMES } from './vocabulary';

/** A range of token indexes. `end` is exclusive. */
export interface Mention {
  start: number;
  end: number;
}

function isSymbol({ kind }: Token): boolean {
  return kind === 'operator' || kind === 'punctuation';
}

/** Compares concatenated keys, so that spacing does not matter: "F = m a" matches "F=ma". */
function findByKey(tokens: Token[], phrase: Token[], getKey: (token: Token) => string): Mention[] {
  const phraseKey = phrase.map(getKey).join('');
  const keys = tokens.map(getKey);
  return keys.flatMap((firstKey, start) => {
    if (firstKey === '') return [];
    let key = firstKey;
    let end = start + 1;
    while (key !== phraseKey && phraseKey.startsWith(key) && end < keys.length) {
      key += keys[end];
      end += 1;
    }
    return key === phraseKey ? [{ start, end }] : [];
  });
}

/** Punctuation directly after a word belongs to the sentence rather than naming a symbol. */
function isSentencePunctuation(tokens: Token[], { start, end }: Mention): boolean {
  const token = tokens[start];
  const isQuoted =
    /["']/.test(tokens[start - 1]?.text ?? '') && /["']/.test(tokens[end]?.text ?? '');
  return end - start === 1 && !isQuoted && !!token?.isAttached && /[.,;:!?']/.test(token.text);
}

function findSymbol(tokens: Token[], symbol: Token[]): Mention[] {
  const names = SYMBOL_NAMES.get(symbol.map(({ text }) => text).join('')) ?? [];
  return [
    ...findByKey(tokens, symbol, ({ text }) => text).filter(
      (mention) => !isSentencePunctuation(tokens, mention),
    ),
    ...names.flatMap((name) => findPhrase(tokens, tokenizeText(name))),
  ];
}

function getStemKey(token: Token): string {
  return token.kind === 'punctuation' ? '' : token.stem;
}

function getSpellingKey(token: Token): string {
  return token.kind === 'word' ? token.text : getStemKey(token);
}

/** Finds `phrase` as whole tokens, whatever its case, diacritics, inflection and punctuation. */
export function findPhrase(tokens: Token[], phrase: Token[]): Mention[] {
  if (phrase.every(isSymbol)) return findSymbol(tokens, phrase);
  const mentions = findByKey(tokens, phrase, getStemKey);
  return mentions.length > 0 ? mentions : findByKey(tokens, phrase, getSpellingKey);
}

/** Has an operator, or a letter attached to a number as in "2x". */
function isFormula(phrase: Token[]): boolean {
  return phrase.some(
    ({ kind, text, isAttached }, index) =>
      (kind === 'operator' && !/[%°$£€]/.test(text)) ||
      (kind === 'word' && isAttached && phrase[index - 1]?.kind === 'number'),
  );
}

/** The distinct stems that carry the meaning of prose. A formula has none: its order matters. */
export function listKeywords(phrase: Token[]): string[] {
  if (isFormula(phrase)) return [];
  // After the first word a capital is significant: "vitamin A".
  const keywords = phrase.filter(
    ({ kind, text, source }, index) =>
      kind === 'number' || (kind === 'word' && !STOP_WORDS.has(index === 0 ? text : source)),
  );
  return [...new Set(keywords.map(({ stem }) => stem))];
}

/** Finds the sentences that hold at least `minFraction` of `keywords`, in any order. */
export function findKeywords(tokens: Token[], keywords: string[], minFraction: number): Mention[] {
  const matchBySentence = new Map<number, Mention & { stems: Set<string> }>();
  for (const [index, { stem, sentenceIndex }] of tokens.entries()) {
    if (!keywords.includes(stem)) continue;
    const { start = index, stems = new Set<string>() } = matchBySentence.get(sentenceIndex) ?? {};
    matchBySentence.set(sentenceIndex, { start, end: index + 1, stems: stems.add(stem) });
  }
  return [...matchBySentence.values()]
    .filter(({ stems }) => stems.size >= minFraction * keywords.length)
    .map(({ start, end }) => ({ start, end }));
}

export function hasStem(tokens: Token[], stem: string): boolean {
  return tokens.some((token) => token.stem === stem);
}
