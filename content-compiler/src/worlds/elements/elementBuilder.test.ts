import { getPhase } from '@tawny/domain/elements';
import { describe, expect, it } from 'vitest';

import { elementBuilder } from './elementBuilder';
import { buildPublishedScene } from '../../testing/runBuilder';

const { packs } = await buildPublishedScene(elementBuilder);
const [{ elements }] = packs;

const findElement = (symbol) => elements.find((element) => element.symbol === symbol);

describe('the published periodic table', () => {
  it('has 118 elements at distinct positions', () => {
    expect(new Set(elements.map(({ row, column }) => `${row},${column}`)).size).toBe(118);
  });

  it.each([
    ['He', 0, 17],
    ['B', 1, 12],
    ['Sc', 3, 2],
    ['Hf', 5, 3],
    ['Og', 6, 17],
    ['La', 7, 2],
    ['Lr', 8, 16],
  ])('has %s at row %d, column %d', (symbol, row, column) => {
    expect(findElement(symbol)).toMatchObject({ row, column });
  });

  it('shows corrected values in place of the source values', () => {
    expect(findElement('Ir').facts).toMatchObject({
      Density: expect.stringMatching(/^22\.56/),
      Ionisation: expect.stringMatching(/^8\.97/),
    });
  });

  it('gives each atom as many electrons as protons', () => {
    const electronCounts = elements.map(({ shells }) => shells.reduce((sum, count) => sum + count));

    expect(electronCounts).toEqual(elements.map(({ atomicNumber }) => atomicNumber));
  });

  it.each([
    ['liquid', 'Br Hg'],
    ['gas', 'H He N O F Ne Cl Ar Kr Xe Rn'],
  ])('has the phase %s at 20 °C for exactly %s', (phase, expectedSymbols) => {
    const matches = elements.filter((element) => getPhase(element, 293) === phase);

    expect(matches.map(({ symbol }) => symbol).join(' ')).toBe(expectedSymbols);
  });

  it.each([
    ['He', 0, 'liquid'],
    ['Ga', 310, 'liquid'],
    ['As', 886, 'solid'],
    ['As', 887, 'gas'],
    ['Cf', 293, 'solid'],
    ['Cf', 2000, undefined],
    ['Fr', 293, undefined],
  ])('gives %s at %d K the phase %s', (symbol, kelvins, expectedPhase) => {
    expect(getPhase(findElement(symbol), kelvins)).toBe(expectedPhase);
  });
});
