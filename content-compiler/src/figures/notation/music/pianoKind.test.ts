import { describe, expect, it } from 'vitest';

import { inspectDiagram } from '../../testing/inspectDiagram';

describe('piano', () => {
  it('labels keys with their note names', async () => {
    const { texts } = await inspectDiagram({ piano: ['F#4', 'Bb4', 'c5'] });

    expect(texts).toEqual(['F♯', 'B♭', 'C']);
  });

  it('highlights the same key for enharmonic notes', async () => {
    const sharp = await inspectDiagram({ piano: 'C#4' });
    const flat = await inspectDiagram({ piano: 'Db4' });

    expect(sharp.listShapes('orange-mid')[0].x).toBe(flat.listShapes('orange-mid')[0].x);
  });

  it('draws 15 white keys for two octaves', async () => {
    const { listShapes } = await inspectDiagram({ piano: { range: 'C3 to C5' } });

    expect(listShapes('white')).toHaveLength(15);
  });

  it.each([
    [{ keys: 'H4' }, 'a note such as'],
    [{ keys: ['C', 'C'] }, 'each piano key once'],
    [{ keys: 'C6', range: 'C4 to C5' }, 'within range'],
  ])('rejects %j', async (piano, message) => {
    await expect(inspectDiagram({ piano })).rejects.toThrow(message);
  });
});
