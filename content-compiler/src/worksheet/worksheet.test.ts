import { describe, expect, it } from 'vitest';

import { formatWorksheet } from './formatWorksheet';
import { gradeWorksheet } from './gradeWorksheet';
import { compileExtraStep, HELP } from '../testing/contentFixture';

async function createWorksheet() {
  const { lesson } = await compileExtraStep(
    `{ match: Pair them., answer: { Peru: Lima, Mali: Bamako, Laos: Vientiane }, ${HELP} }`,
  );
  const worksheet = formatWorksheet([lesson]);
  const findLetters = (...options) =>
    options.map((option) => worksheet.match(`(\\w)\\) ${option}`)[1]).join('');
  const answers = {
    1: findLetters('Equal'),
    2: '1.5',
    3: findLetters('Ant', 'Cat', 'Whale'),
    4: '60',
    5: findLetters('Lima', 'Bamako', 'Vientiane'),
  };
  return { lesson, worksheet, answers };
}

describe('formatWorksheet', () => {
  it('omits answers, hints, feedback and explanations', async () => {
    const { worksheet } = await createWorksheet();

    expect(worksheet).not.toMatch(/1\.5|60|Look closely|Too low|It follows/);
  });

  it('omits step ids', async () => {
    const { worksheet } = await createWorksheet();

    expect(worksheet).not.toMatch(/opening|choice|amount|blank|extra/);
  });
});

describe('gradeWorksheet', () => {
  it('accepts the letters that the worksheet shows for the correct options', async () => {
    const { lesson, answers } = await createWorksheet();

    expect(gradeWorksheet([lesson], { [lesson.id]: answers })).toEqual([]);
  });

  it.each([
    [{ 2: '3' }, 'steps.amount (task 2): "3" is incorrect; the key is 1.5'],
    [{ 4: undefined }, 'steps.blank (task 4): unanswered'],
    [{ 3: 'az' }, 'steps.order (task 3): expected the option letters'],
  ])('reports the answer %o', async (overrides, cause) => {
    const { lesson, answers } = await createWorksheet();

    const diagnostics = gradeWorksheet([lesson], { [lesson.id]: { ...answers, ...overrides } });

    expect(diagnostics).toMatchObject([{ message: expect.stringContaining(cause) }]);
  });
});
