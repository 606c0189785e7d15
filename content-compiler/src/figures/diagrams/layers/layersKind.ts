import { z } from 'zod';

import { defineFigureKind, textSchema } from '../../toolkit';
import { allowShorthand, createLinesSchema, parseLabel } from '../primitives';
import { renderPyramid, renderStack } from './renderBands';
import { renderConcentric } from './renderConcentric';

const RENDERERS = { stack: renderStack, pyramid: renderPyramid, concentric: renderConcentric };

const layersSchema = z
  .strictObject({
    items: createLinesSchema(2, 9),
    shape: z.enum(['stack', 'pyramid', 'concentric']).default('stack'),
    top: textSchema.optional(),
    bottom: textSchema.optional(),
    arrow: z.enum(['up', 'down']).optional(),
  })
  .refine(
    ({ shape, top, bottom, arrow }) => shape === 'stack' || !(top ?? bottom ?? arrow),
    'expected top, bottom and arrow only with "shape: stack"',
  );

export const layersKind = defineFigureKind(allowShorthand('items', layersSchema), (source) =>
  RENDERERS[source.shape](source.items.map(parseLabel), source),
);
