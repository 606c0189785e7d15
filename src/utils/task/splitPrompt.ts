import { stripInlineMarkup } from '@tawny/domain/text';

/** The complete sentences before the first "?". A capital letter marks the next sentence. */
const LEADING_SENTENCES_PATTERN = /^[^?]*[.!] (?=\p{Lu})/u;

/** Splits before the first question, or else before the last sentence, but never inside markup. */
export function splitPrompt(text: string): [premise: string, question: string] {
  const premise = LEADING_SENTENCES_PATTERN.exec(text)?.[0] ?? '';
  const isInsideMarkup = !stripInlineMarkup(text).startsWith(stripInlineMarkup(premise));
  return isInsideMarkup ? ['', text] : [premise, text.slice(premise.length)];
}
