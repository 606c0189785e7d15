import { SCENERY_SIZE } from '@tawny/domain/expeditions';
import { createElement, type SvgElement } from '@tawny/domain/figures';
import { createFractionSource } from '@tawny/domain/random';
import { area, curveBumpX, curveLinear } from 'd3-shape';
import { z } from 'zod';

import { parseAttributes } from '../artwork/parseAttributes';

type Attributes = Record<string, string>;

const MAX_COPY_COUNT = 500;
/** The steps of the R2 sequence, whose points cover a rectangle without clusters. */
const SCATTER_STEP = { x: 0.754877666, y: 0.569840291 };

const shapeSchema = z.object({
  n: z.coerce.number().int().min(1).max(MAX_COPY_COUNT),
  x: z.coerce.number().default(0),
  y: z.coerce.number().default(0),
  width: z.coerce.number().default(SCENERY_SIZE),
  height: z.coerce.number().default(SCENERY_SIZE),
  seed: z.coerce.number().int().default(1),
  spin: z.coerce.number().default(0),
  smooth: z.stringbool().default(false),
  fill: z.string().default('#000'),
});

/** Returns the attributes of the group around each copy. */
export function listCopyAttributes(
  name: 'repeat' | 'scatter',
  attributes: Attributes,
): Attributes[] {
  const {
    n: count,
    x,
    y,
    width,
    height,
    seed,
    spin,
  } = parseAttributes(shapeSchema, name, attributes);
  if (name === 'repeat') {
    return Array.from({ length: count }, () => ({}));
  }
  const drawFraction = createFractionSource(seed + count);
  const start = { x: drawFraction(), y: drawFraction() };
  const drawJitter = (): number => (0.4 * drawFraction()) / Math.sqrt(count);
  return Array.from({ length: count }, (_, index) => {
    const left = x + width * ((start.x + index * SCATTER_STEP.x + drawJitter()) % 1);
    const top = y + height * ((start.y + index * SCATTER_STEP.y + drawJitter()) % 1);
    const angle = spin * (2 * drawFraction() - 1);
    return {
      transform: `translate(${left} ${top}) rotate(${angle}) scale(${0.5 + 0.7 * drawFraction()})`,
    };
  });
}

/** A skyline of `n` segments up to `height` above `y`, filled downwards. Its ends match, so it tiles. */
export function createRidge(attributes: Attributes): SvgElement {
  const {
    n: count,
    y,
    height,
    seed,
    smooth,
    fill,
  } = parseAttributes(shapeSchema, 'ridge', attributes);
  const drawFraction = createFractionSource(seed + count);
  const elevations = Array.from(
    { length: count },
    (_, index) => height * (0.4 * (index % 2) + 0.6 * drawFraction()),
  );
  const createPath = area<number>()
    .x((_, index) => (index * SCENERY_SIZE) / count)
    .y0(y + SCENERY_SIZE / 2)
    .y1((elevation) => y - elevation)
    .curve(smooth ? curveBumpX : curveLinear);
  return createElement('path', {
    d: createPath([...elevations, ...elevations.slice(0, 1)]) ?? '',
    fill,
  });
}
