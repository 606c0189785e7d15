import { readFileSync } from 'node:fs';

import { calculateReadouts, getAxisPosition } from '@tawny/domain/expeditions';
import { describe, expect, it } from 'vitest';

import { expeditionSourceSchema } from './expeditionSource';
import { layOutExpedition, MIN_MARKER_GAP } from './layOutExpedition';
import { CONTENT_DIRECTORY } from '../../cli/buildOptions';
import { parseSource } from '../../sources/SourceNode';

function readExpedition(id) {
  const file = `${CONTENT_DIRECTORY}/scenes/expedition/${id}.yaml`;
  return parseSource(file, readFileSync(file, 'utf8'), []).parseValue(expeditionSourceSchema);
}

function layOutPositions(positions, direction = 'down') {
  const discoveries = positions.map((at) => ({ at }));
  const zones = [
    { from: 0, discoveries },
    { from: 90, discoveries: [] },
  ];
  return discoveries.map(layOutExpedition({ axis: {}, direction, zones }).getOffset);
}

describe('layOutExpedition', () => {
  it('spaces distant discoveries in proportion', () => {
    expect(layOutPositions([20, 60])).toEqual([200, 600]);
  });

  it('stretches the axis between close discoveries', () => {
    expect(layOutPositions([20, 21])).toEqual([200, 200 + MIN_MARKER_GAP]);
  });

  it('starts an upward expedition at the bottom', () => {
    expect(layOutPositions([20, 60], 'up')).toEqual([700, 300]);
  });
});

describe('the shipped expeditions', () => {
  it.each([
    'deep-sea',
    'human-body',
    'earth-history',
    'earth-core',
    'atmosphere',
    'hand-to-quarks',
  ])('%s reads each discovery’s own position at its offset', (id) => {
    const { axis, ...source } = readExpedition(id);
    const discoveries = source.zones.flatMap((zone) => zone.discoveries);

    const { stops, getOffset } = layOutExpedition({ axis, ...source });

    const ratios = discoveries.map(
      (discovery) => getAxisPosition({ ...axis, stops }, getOffset(discovery)) / discovery.at,
    );
    expect(ratios).toEqual(discoveries.map(() => expect.closeTo(1, 9)));
  });

  it.each([
    ['deep-sea', 10, 'Pressure', '1.99 atm'],
    ['atmosphere', 0, 'Pressure', '1013 hPa'],
    ['atmosphere', 8.849, 'Pressure', '314 hPa'],
    ['atmosphere', 2, 'Temperature', '2 °C'],
    ['earth-core', 6371, 'Pressure', '3.59M atm'],
    ['earth-history', 4540, 'Sun’s power', '72%'],
    ['human-body', 50, 'Acidity', 'pH 2.0'],
    ['hand-to-quarks', 1.8e-10, 'Magnified', '1 × 10⁹'],
  ])('%s at %d reads %s %s', (id, position, label, expected) => {
    expect(calculateReadouts(readExpedition(id).axis, position)[label]).toBe(expected);
  });
});
