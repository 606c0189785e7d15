import { generateTask } from '@tawny/domain/training';
import { describe, expect, it } from 'vitest';
import { stringify } from 'yaml';

import { trainingBuilder } from './trainingBuilder';
import { createContentFixture } from '../testing/contentFixture';
import { runBuilder } from '../testing/runBuilder';

const ROWS = Array.from({ length: 20 }, (_value, index) => `Event ${index} | ${index + 1}00 BCE`);
const HELP = { lesson: 'lesson-1', hint: 'Think.', why: 'It follows.' };
const NUMERIC = { ...HELP, values: { n: '1 to 30' } };
const ESTIMATE = { ...NUMERIC, estimate: 'Double {n}.', answer: '2 * n', unit: 'm' };
const TIMELINE = {
  ...HELP,
  table: 'events',
  timeline: 'Order these.',
  item: 'event',
  answer: 'date',
  separation: 300,
};

async function compileSample(template, tableOverrides = {}) {
  const table = { columns: 'event | date', rows: ROWS.join('\n'), ...tableOverrides };
  const source = stringify({ tables: { events: table }, templates: { sample: template } });
  const options = createContentFixture({ 'training/physics.yaml': source });
  const { packs, messages } = await runBuilder(trainingBuilder, options);
  return { template: packs[0].templates[0], messages };
}

describe('trainingBuilder', () => {
  it('ties a template to its subject and lesson', async () => {
    const { template } = await compileSample(ESTIMATE);

    expect(template).toMatchObject({
      id: 'physics-sample',
      subjectId: 'physics',
      lessonId: 'lesson-1',
    });
  });

  it('orders a timeline by its parsed dates', async () => {
    const { template } = await compileSample(TIMELINE);

    const { answer, dates } = generateTask(template, 1);

    expect(parseInt(dates[answer[0]], 10)).toBeGreaterThan(parseInt(dates[answer[1]], 10));
  });

  it.each([
    ['no lesson of the subject', { ...ESTIMATE, lesson: 'missing' }],
    ['undefined variable: m', { ...ESTIMATE, answer: '2 * m' }],
    ['expected a finite number', { ...ESTIMATE, answer: '1 / (n - 7)' }],
    ['satisfies the constraints', { ...ESTIMATE, require: 'n > 30' }],
    ['not a sensibly rounded number', { ...ESTIMATE, why: 'A third is {n / 3}.' }],
    ['"1 hours" needs the singular', { ...ESTIMATE, estimate: 'Double {n} hours.' }],
    ['needs the article "an"', { ...ESTIMATE, estimate: 'Double a {n} m rope.' }],
    ['the hint contains the answer', { ...ESTIMATE, hint: 'It is 44.' }],
    ['at least 20 distinct tasks', { ...ESTIMATE, values: { n: '2 to 5' } }],
    ['expected an ascending range', { ...ESTIMATE, values: { n: '9 to 2' } }],
    [
      'duplicate option "5"',
      { ...NUMERIC, tap: 'Pick {n}.', answer: '{n}', options: { '{n}': 'Yes.', 5: 'No.' } },
    ],
    ['no valid table', { ...TIMELINE, table: 'missing' }],
    ['expected a date in column "event"', { ...TIMELINE, answer: 'event' }],
    ['expected 3 to 6 options', { ...TIMELINE, separation: 1500 }],
  ])('reports the template problem: %s', async (expectedText, template) => {
    const { messages } = await compileSample(template);

    expect(messages).toEqual([expect.stringContaining(expectedText)]);
  });

  it.each([
    ['at least 20 distinct rows', { rows: ROWS.slice(1).join('\n') }],
    ['expected a cell for each of event, date', { rows: [...ROWS, 'Undated'].join('\n') }],
    ['"similar" names "Event 99"', { similar: ['Event 1 | Event 99'] }],
    ['"notes" has no entry', { notes: { '100 BCE': 'Late.' } }],
  ])('reports the table problem: %s', async (expectedText, tableOverrides) => {
    const { messages } = await compileSample(ESTIMATE, tableOverrides);

    expect(messages).toEqual([expect.stringContaining(expectedText)]);
  });
});
