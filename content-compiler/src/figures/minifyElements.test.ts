import { serializeNode } from '@tawny/domain/figures';
import { describe, expect, it } from 'vitest';

import { minifyElements } from './minifyElements';
import { parseSvg } from './toolkit';

const PAINT = 'fill="blue-soft" stroke="blue" stroke-width="2"';

function minifyMarkup(markup) {
  return minifyElements(parseSvg(markup)).map(serializeNode).join('');
}

describe('minifyElements', () => {
  it('rounds coordinates to one decimal place', () => {
    expect(minifyMarkup('<path d="M1.234 5.678L9.999-0.01"/>')).toBe('<path d="M1.2 5.7L10-0"/>');
  });

  it('moves the paint of consecutive shapes to a group', () => {
    expect(minifyMarkup(`<circle r="1" ${PAINT}/><circle r="2" ${PAINT}/>`)).toBe(
      `<g ${PAINT}><circle r="1"/><circle r="2"/></g>`,
    );
  });

  it.each([
    ['magnified coordinates', '<g transform="scale(90)"><circle cx="0.125"/></g>'],
    ['relative path data', '<path d="M0 0l0.125 0.125"/>'],
    ['a nearly closed arc', '<path d="M50 10A9 9 0 1 1 49.99 10"/>'],
    ['the paint of a shape with an id', `<circle ${PAINT}/><circle id="dot" ${PAINT}/>`],
    ['the children of a clip path', `<clipPath><rect ${PAINT}/><rect ${PAINT}/></clipPath>`],
    ['the opacity of each shape', '<circle opacity="0.5"/>'.repeat(9)],
  ])('keeps %s', (_name, markup) => {
    expect(minifyMarkup(markup)).toBe(markup);
  });
});
