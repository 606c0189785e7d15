import { describe, expect, it } from 'vitest';

import { formulaArtBuilder } from './formulaArtBuilder';
import { buildSceneSource } from '../../testing/runBuilder';

function buildFamily(points) {
  return buildSceneSource(formulaArtBuilder, [
    {
      name: 'Line',
      note: 'A line.',
      formula: 'y = ax',
      spoken: 'y equals a x',
      sliders: { a: { label: 'Slope', min: 0, max: 10 } },
      points: { count: 10, x: 't', y: 'a * t', ...points },
      hues: [0, 90],
    },
  ]);
}

describe('formulaArtBuilder', () => {
  it('typesets the formula of a new family', async () => {
    const { packs } = await buildFamily({});

    expect(packs[0].families[0].formula.body).toContain('<use');
  });

  it.each([
    [{ y: 't / a' }, 'expected finite coordinates at {"a":0}'],
    [{ y: 'b * t' }, 'undefined variable: b'],
    [{ count: '2 + 500 * a' }, 'expected 2 to 4000 points, received 5002'],
  ])('rejects the points %j', async (points, expectedMessage) => {
    const { messages } = await buildFamily(points);

    expect(messages).toEqual([expect.stringContaining(expectedMessage)]);
  });
});
