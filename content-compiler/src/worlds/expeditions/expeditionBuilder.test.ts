import { describe, expect, it } from 'vitest';

import { expeditionBuilder } from './expeditionBuilder';
import { createContentFixture } from '../../testing/contentFixture';
import { runBuilder } from '../../testing/runBuilder';

async function buildExpedition({
  discoveryCount = 25,
  end = 100,
  readout = '{x}',
  lessonId = 'lesson-1',
  isLogarithmic = false,
  hasCard = true,
} = {}) {
  const discoveries = Array.from({ length: discoveryCount }, (_, index) => ({
    name: `Item ${index}`,
    at: index,
    fact: 'Fact.',
    lessonId,
    svg: '<circle r=9 fill=#FFF/>',
  }));
  const source = {
    axis: { name: 'Depth', isLogarithmic, label: '{x} m', readOuts: { Value: readout } },
    vehicle: '<icon name=rocket/>',
    zones: [
      { name: 'Top', from: 0, color: '#000000', discoveries },
      { name: 'End', from: end, color: '#000000' },
    ],
  };
  const { packById, messages } = await runBuilder(
    expeditionBuilder,
    createContentFixture({
      'scenes/expedition/cave.yaml': JSON.stringify(source),
      'worlds/cave.yaml': hasCard ? 'kind: expedition' : undefined,
    }),
  );
  return { packIds: Object.keys(packById), messages };
}

describe('expeditionBuilder', () => {
  it('builds a pack from a new source file', async () => {
    expect(await buildExpedition()).toEqual({ packIds: ['expedition-cave'], messages: [] });
  });

  it.each([
    [{ discoveryCount: 24 }, 'expected at least 25 discoveries'],
    [{ end: 10 }, 'received "End" at 10 after 24'],
    [{ readout: '{sqrt(50 - x)}' }, 'finite number'],
    [{ isLogarithmic: true }, 'expected a positive position'],
    [{ lessonId: 'missing' }, 'no lesson has the id "missing"'],
    [{ hasCard: false }, 'expected a card in worlds/cave.yaml'],
  ])('reports %o', async (options, message) => {
    const { messages } = await buildExpedition(options);

    expect(messages).toContainEqual(expect.stringContaining(message));
  });
});
