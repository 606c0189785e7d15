import type { SvgElement } from '@tawny/domain/figures';
import { z } from 'zod';

import { drawStructure, type StructureScale } from './drawStructure';
import type { Structure } from './parseSmiles';
import { SourceError } from '../../../sources/SourceError';
import {
  allowShorthand,
  CENTER_X,
  CONTENT_WIDTH,
  createLinesSchema,
  drawBlock,
  getMaxSize,
  type Label,
  MARGIN,
  measureBlock,
  parseLabel,
  splitEntry,
  translateElements,
} from '../../diagrams/primitives';
import { defineFigureKind, type FigureLayout } from '../../toolkit';

const COLUMN_GAP = 12;
const ROW_GAP = 20;
const NAME_GAP = 8;
const SCALES: StructureScale[] = [
  { bondLength: 38, fontSize: 16 },
  { bondLength: 31, fontSize: 14 },
  { bondLength: 26, fontSize: 13 },
];
/** For a molecule that does not fit even on a row of its own. */
const COMPACT_SCALES: StructureScale[] = [22, 18, 15].map((bondLength) => ({
  bondLength,
  fontSize: 12,
}));

const moleculeSchema = z.strictObject({
  smiles: createLinesSchema(1, 6),
  style: z.enum(['displayed', 'skeletal']).optional(),
});

interface NamedStructure {
  label: Label;
  structure: Structure;
}

/** Returns undefined if a molecule or its name is wider than a column. */
function layOutGrid(
  molecules: NamedStructure[],
  columnCount: number,
  scale: StructureScale,
): FigureLayout | undefined {
  const columnPitch = (CONTENT_WIDTH + COLUMN_GAP) / columnCount;
  const maxWidth = columnPitch - COLUMN_GAP;
  const cells = molecules.map(({ label, structure }) => ({
    ...drawStructure(structure, scale),
    name: measureBlock(label, { maxWidth }),
  }));
  if (cells.some(({ bounds, name }) => Math.max(bounds.width, name.width) > maxWidth))
    return undefined;

  const elements: SvgElement[] = [];
  let top = MARGIN;
  for (let startIndex = 0; startIndex < cells.length; startIndex += columnCount) {
    const row = cells.slice(startIndex, startIndex + columnCount);
    const { height } = getMaxSize(row.map(({ bounds }) => bounds));
    const nameTop = top + height + NAME_GAP;
    for (const [index, { bounds, name, ...cell }] of row.entries()) {
      const x = CENTER_X + (index - (row.length - 1) / 2) * columnPitch;
      elements.push(
        translateElements(cell.elements, { x: x - bounds.x, y: top + height / 2 - bounds.y }),
        ...drawBlock(name, { x, y: nameTop + name.height / 2, fill: name.label.hue }),
      );
    }
    top = nameTop + getMaxSize(row.map(({ name }) => name)).height + ROW_GAP;
  }
  return { height: top - ROW_GAP + MARGIN, elements };
}

async function renderMolecules({
  smiles: lines,
  style,
}: z.infer<typeof moleculeSchema>): Promise<FigureLayout> {
  const { parseSmiles } = await import('./parseSmiles');
  const molecules = lines.map(splitEntry).map(([key, value]) => ({
    label: parseLabel(value ? key : ''),
    structure: parseSmiles(value || key, style),
  }));
  const maxColumnCount = molecules.length === 4 ? 2 : Math.min(3, molecules.length);
  for (let columnCount = maxColumnCount; columnCount >= 1; columnCount--) {
    for (const scale of columnCount > 1 ? SCALES : [...SCALES, ...COMPACT_SCALES]) {
      const layout = layOutGrid(molecules, columnCount, scale);
      if (layout) return layout;
    }
  }
  throw new SourceError(
    `a molecule in "${lines.join(', ')}" is wider than ${CONTENT_WIDTH} px: draw a smaller fragment`,
  );
}

export const moleculeKind = defineFigureKind(
  allowShorthand('smiles', moleculeSchema),
  renderMolecules,
);
