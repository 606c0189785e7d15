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
    choice: findLetters('Equal'),
    amount: '1.5',
    order: findLetters('Ant', 'Cat', 'Whale'),
    blank: '60',
    extra: findLetters('Lima', 'Bamako', 'Vientiane'),
  };
  return { lesson, worksheet, answers };
}

describe('formatWorksheet', () => {
  it('omits answers, hints, feedback and explanations', async () => {
    const { worksheet } = await createWorksheet();

    expect(worksheet).not.toMatch(/1\.5|60|Look closely|Too low|It follows/);
  });
});

describe('gradeWorksheet', () => {
  it('accepts the letters that the worksheet shows for the correct options', async () => {
    const { lesson, answers } = await createWorksheet();

    expect(gradeWorksheet([lesson], { [lesson.id]: answers })).toEqual([]);
  });

  it.each([
    [{ amount: '3' }, 'steps.amount: "3" is incorrect; the key is 1.5'],
    [{ blank: undefined }, 'steps.blank: unanswered'],
    [{ order: 'az' }, 'steps.order: expected the option letters'],
  ])('reports the answer %o', async (overrides, cause) => {
    const { lesson, answers } = await createWorksheet();

    const diagnostics = gradeWorksheet([lesson], { [lesson.id]: { ...answers, ...overrides } });

    expect(diagnostics).toMatchObject([{ message: expect.stringContaining(cause) }]);
  });
});
