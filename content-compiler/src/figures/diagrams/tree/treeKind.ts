import { z } from 'zod';

import { defineFigureKind, type FigureLayout } from '../../toolkit';
import { allowShorthand } from '../primitives';
import { layOutOutline } from './layOutOutline';
import { layOutTree } from './layOutTree';
import { parseTree } from './parseTree';

/** In order of preference. */
const NODE_STYLES = [
  { maxWidth: 150, size: 13, paddingX: 11 },
  { maxWidth: 100, size: 13, paddingX: 9 },
  { maxWidth: 80, size: 12, paddingX: 7 },
  { maxWidth: 60, size: 12, paddingX: 5 },
];

const treeSchema = z.strictObject({
  outline: z.string('expected an indented outline in a "|" block'),
  direction: z.enum(['down', 'right']).default('down'),
});

function renderTree(source: z.infer<typeof treeSchema>): FigureLayout {
  const root = parseTree(source.outline);
  for (const direction of new Set([source.direction, 'right', 'down'] as const)) {
    for (const style of NODE_STYLES) {
      const layout = layOutTree(root, { ...style, direction });
      if (layout) return layout;
    }
  }
  return layOutOutline(root);
}

export const treeKind = defineFigureKind(allowShorthand('outline', treeSchema), renderTree);
