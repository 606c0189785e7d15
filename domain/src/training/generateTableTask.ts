import { isSeparated } from './isSeparated';
import type { FactRow, TableTemplate } from './templateSchema';
import type { Task } from '../content';
import { pickItem, type Random, shuffleItems } from '../random';

const MAX_ROW_COUNT = 4;

/** Whether a task that shows both rows still has exactly one solution. */
function areCompatible(template: TableTemplate, left: FactRow, right: FactRow): boolean {
  return (
    left.text !== right.text &&
    left.value !== right.value &&
    !left.groupIndexes.some((groupIndex) => right.groupIndexes.includes(groupIndex)) &&
    (!('separation' in template) || isSeparated(left.sortKey, right.sortKey, template.separation))
  );
}

function drawRows(template: TableTemplate, random: Random): [FactRow, ...FactRow[]] {
  const rows: [FactRow, ...FactRow[]] = [pickItem(template.rows, random)];
  for (const candidate of shuffleItems(template.rows, random)) {
    if (rows.length === MAX_ROW_COUNT) break;
    if (rows.every((row) => areCompatible(template, row, candidate))) rows.push(candidate);
  }
  return rows;
}

function joinExplanations(rows: FactRow[]): string {
  return [...new Set(rows.map(({ explanation }) => explanation))].join('\n');
}

export function generateTableTask(template: TableTemplate, random: Random): Task {
  const rows = drawRows(template, random);
  const { hint } = template;
  const options = rows.map(({ value }) => value);
  switch (template.taskType) {
    case 'tap':
    case 'gap': {
      const [{ text: prompt, value: answer, explanation }, ...otherRows] = rows;
      const fields = { prompt, hint, explanation, options, answer };
      const feedbackEntries = otherRows.map((row) => [row.value, row.explanation]);
      return template.taskType === 'tap'
        ? { ...fields, type: 'tap', optionFeedback: Object.fromEntries(feedbackEntries) }
        : { ...fields, type: 'gap' };
    }
    case 'match':
      return {
        type: 'match',
        prompt: template.prompt,
        hint,
        explanation: joinExplanations(rows),
        options,
        answer: rows.map(({ text, value }) => [text, value]),
      };
    case 'sort':
    case 'timeline': {
      rows.sort((left, right) => left.sortKey - right.sortKey);
      const answer = rows.map(({ text }) => text);
      const { prompt, endLabels } = template;
      const fields = { prompt, hint, explanation: joinExplanations(rows), options: answer, answer };
      const dateEntries = rows.map(({ text, value }) => [text, value]);
      return template.taskType === 'sort'
        ? { ...fields, type: 'sort', endLabels }
        : { ...fields, type: 'timeline', dates: Object.fromEntries(dateEntries) };
    }
  }
}
