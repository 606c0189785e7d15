import type { TapTask, Task } from '@tawny/domain/content';
import { stripInlineMarkup } from '@tawny/domain/text';

import type { Diagnostic } from '../sources/diagnostics';

const SIGNIFICANCE_LEVEL = 0.001;

/** The expected number of correct answers for each way of guessing. Ties are broken at random. */
interface OptionLengthCounts {
  tapCount: number;
  longestCount: number;
  shortestCount: number;
  chanceCount: number;
}

function scoreGuess({ options, answer }: TapTask, selectLength: typeof Math.max): number {
  const lengths = options.map((option) => stripInlineMarkup(option).length);
  const guessedLength = selectLength(...lengths);
  const guesses = options.filter((_option, index) => lengths[index] === guessedLength);
  return guesses.includes(answer) ? 1 / guesses.length : 0;
}

export function measureOptionLengths(tasks: Task[]): OptionLengthCounts {
  const tapTasks = tasks.filter((task) => task.type === 'tap');
  return {
    tapCount: tapTasks.length,
    longestCount: tapTasks.reduce((sum, task) => sum + scoreGuess(task, Math.max), 0),
    shortestCount: tapTasks.reduce((sum, task) => sum + scoreGuess(task, Math.min), 0),
    chanceCount: tapTasks.reduce((sum, task) => sum + 1 / task.options.length, 0),
  };
}

/** Returns P(X ≥ successCount) for X ~ Binomial(trialCount, probability). */
function calculateBinomialTail(
  successCount: number,
  trialCount: number,
  probability: number,
): number {
  let mass = (1 - probability) ** trialCount;
  let tail = 1;
  for (let count = 0; count < successCount; count++) {
    tail -= mass;
    mass *= ((trialCount - count) / (count + 1)) * (probability / (1 - probability));
  }
  return tail;
}

export function lintOptionLengths(sourcePath: string, tasks: Task[]): Diagnostic[] {
  const { tapCount, chanceCount, longestCount, shortestCount } = measureOptionLengths(tasks);
  return Object.entries({ longest: Math.floor(longestCount), shortest: Math.floor(shortestCount) })
    .filter(
      ([, count]) =>
        calculateBinomialTail(count, tapCount, chanceCount / tapCount) < SIGNIFICANCE_LEVEL,
    )
    .map(([extreme, count]) => ({
      file: sourcePath,
      line: 1,
      message: `the ${extreme} option is correct in ${count} of ${tapCount} tap tasks; chance gives ${chanceCount.toFixed(1)} (p < ${SIGNIFICANCE_LEVEL})`,
    }));
}
