import { getGapUnit, listGapAnswers } from './gapTask';
import type { Grade } from './grade';
import { CONTENT_LOCALE, parseNumber } from './parseNumber';
import { isWithinTolerance } from './tolerance';
import type { GapTask } from '../content';
import { normalizeText, removeDiacritics, stripInlineMarkup } from '../text';

/** Leading zeros make an answer a digit string, such as the bits `0101`, rather than a number. */
const DIGIT_STRING_PATTERN = /^0\d/;

/** Ignores a final full stop, hyphens between words, and spaces around symbols. */
function normalizeGapText(text: string): string {
  return normalizeText(text)
    .replace(/(\p{L})\.$/u, '$1')
    .replace(/(\p{L})-(?=\p{L}{2})/gu, '$1 ')
    .replace(/(\p{L})\^/gu, '$1')
    .replace(/ ?([^\p{L}\p{M}\d ]) ?/gu, '$1');
}

function gradeAsNumber(task: GapTask, answers: string[], input: string, locale: string): Grade {
  const expectedValues = answers
    .filter((answer) => !DIGIT_STRING_PATTERN.test(answer))
    .map((answer) => parseNumber(answer, CONTENT_LOCALE))
    .flatMap((parsed) => ('value' in parsed ? [parsed.value] : []));
  if (expectedValues.length === 0) return { status: 'incorrect' };

  const parsed = parseNumber(input, locale, getGapUnit(task));
  if ('reason' in parsed) {
    // A gap accepts any text, so a word in place of a number is an attempt like any other.
    return parsed.reason === 'notANumber'
      ? { status: 'incorrect' }
      : { status: 'invalid', reason: parsed.reason };
  }
  const isCorrect = expectedValues.some((expected) => isWithinTolerance(parsed.value, expected, 0));
  return { status: isCorrect ? 'correct' : 'incorrect' };
}

export function gradeGap(task: GapTask, input: string, locale: string): Grade {
  const authoredAnswers = listGapAnswers(task);
  if (authoredAnswers.includes(input)) return { status: 'correct' };
  // A distractor in the word bank may differ from the answer only in case or diacritics.
  if (task.options.includes(input)) return { status: 'incorrect' };

  const answers = authoredAnswers.map(stripInlineMarkup);
  const text = normalizeGapText(input);
  if (answers.map(normalizeGapText).includes(text)) return { status: 'correct' };

  const correctSpelling = answers.find(
    (answer) => removeDiacritics(normalizeGapText(answer)) === removeDiacritics(text),
  );
  if (correctSpelling && !task.testsAccents) return { status: 'correct', correctSpelling };

  return gradeAsNumber(task, answers, input, locale);
}
