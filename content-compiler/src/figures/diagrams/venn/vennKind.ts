import { createElement, getShade, type SvgElement } from '@tawny/domain/figures';
import { z } from 'zod';

import { defineFigureKind, type FigureLayout, getSeriesHue } from '../../toolkit';
import {
  type Box,
  CENTER_X,
  CONTENT_WIDTH,
  createLinesSchema,
  drawBlock,
  getMaxSize,
  MARGIN,
  measureBlock,
  measureNote,
  parseLabel,
} from '../primitives';
import { fitRegion } from './fitRegion';
import { SourceError } from '../../../sources/SourceError';

const SET_KEYS = ['a', 'b', 'c'];
const REGION_KEYS = ['a', 'b', 'c', 'ab', 'ac', 'bc', 'abc'] as const;
const ELLIPSE_WIDTH = 208;
const TWO_SET_HEIGHTS = [150, 180, 208, 240, 280];
const THREE_SET_HEIGHTS = [208, 240, 280];
/** The vertical offset of the third ellipse, as a share of its height. */
const THIRD_SET_OFFSET_RATIO = 0.44;
const TITLE_GAP = 5;

const itemsSchema = createLinesSchema(1, 8).optional();

const vennSchema = z
  .strictObject({
    sets: createLinesSchema(2, 3),
    a: itemsSchema,
    b: itemsSchema,
    c: itemsSchema,
    ab: itemsSchema,
    ac: itemsSchema,
    bc: itemsSchema,
    abc: itemsSchema,
    outside: itemsSchema,
  })
  .refine(
    ({ sets, c, ac, bc, abc }) => sets.length === 3 || !(c ?? ac ?? bc ?? abc),
    'expected 3 sets with the regions c, ac, bc or abc',
  );

type VennSource = z.infer<typeof vennSchema>;

function arrangeEllipses(count: number, top: number, height: number): Box[] {
  const offsetX = (CONTENT_WIDTH - ELLIPSE_WIDTH) / 2;
  const y = top + height / 2;
  return [
    { x: CENTER_X - offsetX, y },
    { x: CENTER_X + offsetX, y },
    { x: CENTER_X, y: y + height * THIRD_SET_OFFSET_RATIO },
  ]
    .slice(0, count)
    .map((center) => ({ ...center, width: ELLIPSE_WIDTH, height }));
}

/** Finds the shortest ellipses that hold the items of every region. */
function fitItems(source: VennSource, top: number): { ellipses: Box[]; items: SvgElement[] } {
  let overflowingKeys: string[] = [];
  for (const height of source.sets.length === 2 ? TWO_SET_HEIGHTS : THREE_SET_HEIGHTS) {
    const ellipses = arrangeEllipses(source.sets.length, top, height);
    const regions = REGION_KEYS.map((key) => {
      const labels = source[key]?.map(parseLabel);
      const membership = SET_KEYS.map((setKey) => key.includes(setKey));
      return labels ? fitRegion(labels, ellipses, membership) : [];
    });
    overflowingKeys = REGION_KEYS.filter((_, index) => !regions[index]);
    if (overflowingKeys.length === 0)
      return { ellipses, items: regions.flatMap((elements) => elements ?? []) };
  }
  throw new SourceError(
    overflowingKeys.map(
      (key) => `items of venn region "${key}" do not fit: use fewer items or shorter words`,
    ),
  );
}

function renderVenn(source: VennSource): FigureLayout {
  const titles = source.sets.map((line) =>
    measureBlock(parseLabel(line), { maxWidth: CONTENT_WIDTH / 2 - 20 }),
  );
  const top = MARGIN + getMaxSize(titles.slice(0, 2)).height + TITLE_GAP;
  const { ellipses, items } = fitItems(source, top);
  const getHue = (index: number): string => titles[index]?.label.hue ?? getSeriesHue(index);

  const elements = ellipses.map(({ x, y, width, height }, index) => {
    const color = getShade(getHue(index), 'mid');
    const paint = { fill: color, 'fill-opacity': 0.17, stroke: color, 'stroke-width': 1.5 };
    return createElement('ellipse', { cx: x, cy: y, rx: width / 2, ry: height / 2, ...paint });
  });
  let bottom = Math.max(...ellipses.map(({ y, height }) => y + height / 2));
  titles.slice(0, 2).forEach((title, index) => {
    const x = CENTER_X + (index - 0.5) * (CONTENT_WIDTH / 2 - 10);
    elements.push(
      ...drawBlock(title, { x, y: top - TITLE_GAP - title.height / 2, fill: getHue(index) }),
    );
  });
  const outside =
    source.outside &&
    measureNote(
      { title: source.outside.map((line) => parseLabel(line).title).join(' · ') },
      CONTENT_WIDTH,
    );
  for (const { block, fill } of [
    { block: titles[2], fill: getHue(2) },
    { block: outside, fill: 'ink' },
  ]) {
    if (!block) continue;
    elements.push(
      ...drawBlock(block, { x: CENTER_X, y: bottom + TITLE_GAP + block.height / 2, fill }),
    );
    bottom += TITLE_GAP + block.height;
  }
  return { height: bottom + MARGIN, elements: [...elements, ...items] };
}

export const vennKind = defineFigureKind(vennSchema, renderVenn);
