import { splitReplyBlocks } from './splitReplyBlocks';

describe('splitReplyBlocks', () => {
  it('keeps fenced code verbatim', () => {
    expect(splitReplyBlocks('Try:\n```python\n# add\n  total += 1\n```')).toEqual([
      { text: 'Try:', isCode: false },
      { text: '# add\n  total += 1', isCode: true },
    ]);
  });

  it('converts headings and list markers in prose', () => {
    expect(splitReplyBlocks('## Causes\n- Air\n* Dust')).toEqual([
      { text: '**Causes**\n• Air\n• Dust', isCode: false },
    ]);
  });
});
