import { describe, expect, it } from 'vitest';

import { parseDrawing } from './parseDrawing';

describe('parseDrawing', () => {
  it('keeps the tags between escaped braces', () => {
    const elements = parseDrawing('<text x=20 y=20>{{a</text><text x=90 y=20>b}}</text>');

    expect(elements.map(({ children }) => children)).toEqual([['{{a'], ['b}}']]);
  });
});
