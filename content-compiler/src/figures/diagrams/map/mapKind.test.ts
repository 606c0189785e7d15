import { describe, expect, it } from 'vitest';

import { inspectDiagram } from '../../testing/inspectDiagram';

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

  it.each(['Rome | capital: 41.9N 12.5E', 'Rome: 41.9N 12.5E | capital'])(
    'draws the detail of the place "%s" below its name',
    async (place) => {
      const { getText } = await inspectDiagram({ map: { region: 'europe', places: [place] } });

      expect(getText('capital').y).toBeGreaterThan(getText('Rome').y);
    },
  );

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

  it('rejects a place on the far side of a globe', async () => {
    const map = { projection: 'globe', center: '50N 0E', places: ['Sydney: 34S 151E'] };

    await expect(inspectDiagram({ map })).rejects.toThrow('Sydney');
  });

  it('spreads parallels towards the pole in the Mercator projection', async () => {
    const labels = ['A: 0N 0E', 'B: 35N 0E', 'C: 70N 0E'];

    const { getText } = await inspectDiagram({
      map: { projection: 'mercator', region: 'world', labels },
    });

    expect(getText('B').y - getText('C').y).toBeGreaterThan(
      1.5 * (getText('A').y - getText('B').y),
    );
  });

  it('labels the prime meridian in the middle of a world map', async () => {
    const { getText } = await inspectDiagram({ map: { meridians: ['Greenwich: 0'] } });

    expect(getText('Greenwich').x).toBeCloseTo(160, 0);
  });
});
