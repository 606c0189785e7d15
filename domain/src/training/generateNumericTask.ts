import { drawScope } from './drawScope';
import { renderText } from './renderText';
import type { NumericTemplate } from './templateSchema';
import type { Task } from '../content';
import { evaluateNumber, type Scope } from '../expressions';
import { removeFloatError } from '../math';
import type { Random } from '../random';

const MAX_EXACT_DIGIT_COUNT = 4;
const ROUNDED_DIGIT_COUNT = 3;

/** Keeps integers and short decimals such as 12.25, and rounds any other value. */
function roundAnswer(rawValue: number): number {
  const value = removeFloatError(rawValue);
  const isShort =
    Number.isInteger(value) || Number(value.toPrecision(MAX_EXACT_DIGIT_COUNT)) === value;
  return isShort ? value : Number(value.toPrecision(ROUNDED_DIGIT_COUNT));
}

/** The explanation can refer to `{answer}`. The prompt cannot. */
function renderTexts(
  { prompt, hint, explanation }: NumericTemplate,
  scope: Scope,
  answer: number | string | string[],
): Pick<Task, 'prompt' | 'hint' | 'explanation'> {
  return {
    prompt: renderText(prompt, scope),
    hint,
    explanation: renderText(explanation, { ...scope, answer }),
  };
}

export function generateNumericTask(template: NumericTemplate, random: Random): Task {
  const scope = drawScope(template, random);
  switch (template.taskType) {
    case 'estimate': {
      const answer = roundAnswer(evaluateNumber(template.answerExpression, scope));
      const { unit, tolerance } = template;
      const texts = renderTexts(template, scope, answer);
      return { ...texts, type: 'estimate', options: [], answer, unit, tolerance };
    }
    case 'gap': {
      const answer = renderText(template.answer, scope);
      return { ...renderTexts(template, scope, answer), type: 'gap', options: [], answer };
    }
    case 'tap': {
      const answer = renderText(template.answer, scope);
      const entries = template.options.map(
        ([option, feedback]) => [renderText(option, scope), renderText(feedback, scope)] as const,
      );
      return {
        ...renderTexts(template, scope, answer),
        type: 'tap',
        options: entries.map(([option]) => option),
        answer,
        optionFeedback: Object.fromEntries(entries.filter(([option]) => option !== answer)),
      };
    }
    case 'sort': {
      const answer = template.items
        .map(([text, expression]) => ({ text, value: evaluateNumber(expression, scope) }))
        .sort((left, right) => left.value - right.value)
        .map(({ text }) => renderText(text, scope));
      const texts = renderTexts(template, scope, answer);
      return { ...texts, type: 'sort', options: answer, answer, endLabels: template.endLabels };
    }
  }
}
