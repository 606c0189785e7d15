import { describe, expect, it } from 'vitest';

import { inspectDiagram } from '../../testing/inspectDiagram';

describe('staff', () => {
  it('gives one label to each note, chord and rest, from left to right', async () => {
    const { getText } = await inspectDiagram({
      staff: { notes: 'C [CEG] z', labels: 'note chord rest' },
    });

    expect(getText('chord').x).toBeGreaterThan(getText('note').x);
    expect(getText('chord').x).toBeLessThan(getText('rest').x);
  });

  it('applies a length after a chord to its notes', async () => {
    const actual = await inspectDiagram({ staff: '[CEG]2' });
    const expected = await inspectDiagram({ staff: '[C2E2G2]' });

    expect(actual.svg).toBe(expected.svg);
  });

  it('keeps no state from the previous figure', async () => {
    const expected = await inspectDiagram({ staff: 'B F' });
    await inspectDiagram({
      staff: { notes: '|: (B, ^F,-', key: 'Eb major', time: '3/4', clef: 'bass' },
    });

    const actual = await inspectDiagram({ staff: 'B F' });

    expect(actual.svg).toBe(expected.svg);
  });

  it.each(['A♭7', 'F♯m', 'E♭/B♭', 'C7♭9'])(
    'draws the chord symbol %s as one text',
    async (symbol) => {
      const { svg } = await inspectDiagram({ staff: `"${symbol}"C D` });

      expect(svg).toContain(`>${symbol}<`);
    },
  );

  it('colours a note like its label', async () => {
    const { listShapes } = await inspectDiagram({ staff: { notes: 'C D', labels: '_ @red _' } });

    expect(listShapes('red')).not.toHaveLength(0);
  });

  it.each([
    [{ notes: 'F# G' }, 'unsupported ABC "#"'],
    [{ notes: 'C D E', labels: 'C D' }, 'expected 3 staff labels'],
    [{ notes: 'C D E F | '.repeat(10) }, 'too long'],
  ])('rejects %j', async (staff, message) => {
    await expect(inspectDiagram({ staff })).rejects.toThrow(message);
  });
});
