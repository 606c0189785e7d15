import { describe, expect, it } from 'vitest';

import { inspectDiagram } from '../../testing/inspectDiagram';

describe('code', () => {
  it('colours keywords', async () => {
    const { getText } = await inspectDiagram({
      code: { language: 'Python', source: 'return total' },
    });

    expect(getText('return').fill).toBe('purple');
  });

  it('preserves indentation', async () => {
    const { getText } = await inspectDiagram({ code: { source: 'for item\n    body' } });

    expect(getText('body').x).toBe(getText('item').x);
  });

  it('separates the symbols of an operator so that they form no ligature', async () => {
    const { texts } = await inspectDiagram({ code: { source: 'a <= b' } });

    expect(texts).toEqual(['a', '<', '=', 'b']);
  });

  it('marks single lines and ranges', async () => {
    const { listShapes } = await inspectDiagram({ code: { source: 'a\nb\nc\nd', mark: '1, 3-4' } });

    expect(listShapes('yellow-soft')).toHaveLength(3);
  });

  it.each([
    [{ source: 'a'.repeat(42) }, 'at most 41 characters'],
    [{ source: 'a', mark: '2' }, 'within lines 1 to 1'],
    [{ source: 'a', language: 'pyton' }, 'received "pyton"'],
  ])('rejects %j', async (code, message) => {
    await expect(inspectDiagram({ code })).rejects.toThrow(message);
  });
});
