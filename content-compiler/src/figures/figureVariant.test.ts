import { describe, expect, it } from 'vitest';

import { buildLessonSource, compileLessonSource } from '../testing/contentFixture';

const BALL_STEP = `{ text: A ball., figure: { alt: A ball, drawing: { sliders: { r: { label: Radius, max: 40, value: 10 } }, svg: '<circle r={r}/>' } } }`;

async function compileVariant(variant) {
  const { lesson, messages } = await compileLessonSource(
    buildLessonSource({ ball: BALL_STEP, closing: `{ text: Again., figure: { ${variant} } }` }),
  );
  return { figures: lesson.steps.flatMap(({ media }) => media?.figure ?? []), messages };
}

describe('a reused figure', () => {
  it('has its own alt text', async () => {
    const { figures } = await compileVariant('from: ball, alt: A disc');

    expect(figures.map(({ alt }) => alt)).toEqual(['A ball', 'A disc']);
  });

  it('has its own initial slider value', async () => {
    const { figures } = await compileVariant('from: ball, values: { r: 30 }');

    expect(figures.map(({ sliders }) => sliders[0].initialValue)).toEqual([10, 30]);
  });

  it.each([
    ['from: middle', 'defines its own figure, received "middle"'],
    ['from: closing', 'defines its own figure, received "closing"'],
    ['from: ball, values: { q: 1 }', 'name of a slider, received "q"'],
    ['from: ball, values: { r: 41 }', 'expected 0 to 40, received 41'],
  ])('is rejected with "%s"', async (variant, cause) => {
    const { messages } = await compileVariant(variant);

    expect(messages).toEqual([expect.stringContaining(cause)]);
  });
});
