import { describe, expect, it } from 'vitest';

import { inspectDiagram } from '../testing/inspectDiagram';

describe('map', () => {
  it.each(['world', 'europe', 'arctic', 'southeast asia'])(
    'keeps %s under 25 kB',
    async (region) => {
      const { svg } = await inspectDiagram({
        map: { region, highlight: 'Canada, Russia, Norway, Indonesia' },
      });

      expect(svg.length).toBeLessThan(25_000);
    },
  );

  it.each(['USA', 'the Netherlands', 'Türkiye', "Côte d'Ivoire", 'Singapore'])(
    'highlights %s',
    async (highlight) => {
      const { listShapes } = await inspectDiagram({ map: { region: 'world', highlight } });

      expect(listShapes('orange-mid')).not.toHaveLength(0);
    },
  );

  it('gives a legend entry a hue that no earlier entry has', async () => {
    const { listShapes } = await inspectDiagram({
      map: { highlight: ['Spain: A @orange', 'France: B'] },
    });

    expect(listShapes('green-mid')).not.toHaveLength(0);
  });

  it('labels neighbouring places on opposite sides', async () => {
    const { getText } = await inspectDiagram({
      map: { region: 'europe', places: ['Vienna: 48.2N 16.4E', 'Bratislava: 48.1N 17.1E'] },
    });

    expect(getText('Bratislava').x - getText('Vienna').x).toBeGreaterThan(50);
  });

  it.each([
    [{ highlight: 'Frnace' }, 'close matches: france'],
    [{ region: 'europe', places: 'Lima: 12S 77W' }, '"Lima" is outside the map region'],
    [{ region: 'atlantis' }, 'one of world'],
  ])('rejects %j', async (map, message) => {
    await expect(inspectDiagram({ map })).rejects.toThrow(message);
  });

  it.each(['Congo: 8S 22E | basin', 'Congo | basin: 8S 22E'])(
    'reads the label "%s"',
    async (label) => {
      const { texts } = await inspectDiagram({ map: { region: 'africa', labels: [label] } });

      expect(new Set(texts)).toEqual(new Set(['Congo', 'basin']));
    },
  );
});
