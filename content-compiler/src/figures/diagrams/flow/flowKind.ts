import { z } from 'zod';

import { defineFigureKind, type FigureLayout, textSchema } from '../../toolkit';
import {
  allowShorthand,
  CENTER_X,
  CONTENT_WIDTH,
  createLinesSchema,
  MARGIN,
  translateElements,
} from '../primitives';
import type { FlowOptions } from './layOutFlow';
import { parseFlow } from './parseFlow';
import { SourceError } from '../../../sources/SourceError';

const REGULAR_STYLES = [220, 130, 100, 80].map((maxWidth) => ({
  maxWidth,
  size: 13,
  paddingX: 11,
}));
const COMPACT_STYLES = [88, 64, 40].map((maxWidth) => ({ maxWidth, size: 12, paddingX: 5 }));

const flowSchema = z.strictObject({
  edges: createLinesSchema(1, 30),
  nodes: z.record(z.string(), textSchema).default({}),
  direction: z.enum(['down', 'up', 'right']).optional(),
});

/** In order of preference. A flow that is too wide for `right` runs down instead. */
function listCandidates(direction?: FlowOptions['direction']): FlowOptions[] {
  const allStyles = [...REGULAR_STYLES, ...COMPACT_STYLES];
  if (direction === 'down' || direction === 'up') {
    return allStyles.map((style) => ({ ...style, direction }));
  }
  const horizontalStyles = direction === 'right' ? allStyles : REGULAR_STYLES;
  return [
    ...horizontalStyles.map((style): FlowOptions => ({ ...style, direction: 'right' })),
    ...listCandidates('down'),
  ];
}

async function renderFlow(source: z.infer<typeof flowSchema>): Promise<FigureLayout> {
  const { layOutFlow } = await import('./layOutFlow');
  const flow = parseFlow(source.edges, source.nodes);
  let minWidth = Infinity;
  for (const options of listCandidates(source.direction)) {
    const { bounds, elements } = layOutFlow(flow, options);
    if (bounds.width <= CONTENT_WIDTH) {
      const height = bounds.height + 2 * MARGIN;
      const offset = { x: CENTER_X - bounds.x, y: height / 2 - bounds.y };
      return { height, elements: [translateElements(elements, offset)] };
    }
    minWidth = Math.min(minWidth, bounds.width);
  }
  throw new SourceError(
    `flow needs a width of ${Math.ceil(minWidth)} px, expected at most ${CONTENT_WIDTH}: use fewer parallel branches or shorter words`,
  );
}

export const flowKind = defineFigureKind(allowShorthand('edges', flowSchema), renderFlow);
