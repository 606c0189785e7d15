import { containsOrder, containsPairing } from './containsArrangement';
import { containsNumber } from './containsNumber';
import { containsOptionPosition } from './containsOptionPosition';
import { containsText } from './containsText';
import { type Token, tokenizeText } from './tokenizeText';
import type { GapTask, TapTask, Task } from '../content';
import { getGapUnit, listGapAnswers } from '../grading';

function containsChoice(reply: Token[], task: TapTask | GapTask): boolean {
  if (task.options.length > 0 && containsOptionPosition(reply)) return true;

  const answers = task.type === 'gap' ? listGapAnswers(task) : [task.answer];
  const context = {
    prompt: tokenizeText(task.prompt),
    distractors: task.options.filter((option) => !answers.includes(option)).map(tokenizeText),
    unit: task.type === 'gap' ? getGapUnit(task) : undefined,
  };
  return answers.some((answer) =>
    containsText(reply, { ...context, answer: tokenizeText(answer) }),
  );
}

/**
 * Whether English `replyText` reveals the answer of `task`. A word or number that the prompt itself
 * gives counts only when the reply presents it as the answer. Synonyms are not recognised.
 */
export function containsAnswer(replyText: string, task: Task): boolean {
  const reply = tokenizeText(replyText);
  switch (task.type) {
    case 'tap':
    case 'gap':
      return containsChoice(reply, task);
    case 'estimate': {
      const { answer: value, unit, tolerance } = task;
      return containsNumber(reply, { value, unit, tolerance }, tokenizeText(task.prompt));
    }
    case 'sort':
    case 'timeline':
      return containsOrder(reply, task.answer);
    case 'match':
      return containsPairing(reply, task.answer);
  }
}
