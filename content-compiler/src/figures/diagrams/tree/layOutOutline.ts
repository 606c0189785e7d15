import { FIGURE_WIDTH, type Point, type SvgElement } from '@tawny/domain/figures';

import type { FigureLayout } from '../../toolkit';
import {
  drawDot,
  drawEdgeLabel,
  drawNode,
  drawPolyline,
  getNodeSize,
  MARGIN,
  measureBlock,
  measureNote,
} from '../primitives';
import type { TreeNode } from './parseTree';

const STEM_INSET = 12;
const BRANCH_LENGTH = 14;
const ROW_GAP = 5;
const PADDING_X = 9;
const MAX_NOTE_WIDTH = 70;

/** Draws one node on each row, indented by its level. This fits trees that are too wide to branch. */
export function layOutOutline(root: TreeNode): FigureLayout {
  const edges: SvgElement[] = [];
  const nodes: SvgElement[] = [];
  let top = MARGIN;

  function addRows(node: TreeNode, stem?: Point): void {
    if (node.role === 'spacer') return;
    const note = measureNote(node.edgeLabel, MAX_NOTE_WIDTH);
    const left = stem ? stem.x + BRANCH_LENGTH + note.width : MARGIN;
    const block = measureBlock(node.label, {
      maxWidth: FIGURE_WIDTH - MARGIN - left - 2 * PADDING_X,
    });
    const size = getNodeSize(block, PADDING_X);
    const rowHeight = Math.max(size.height, note.height);
    const y = top + rowHeight / 2;
    const childStem = { x: left + STEM_INSET, y };
    top += rowHeight + ROW_GAP;

    if (stem) {
      edges.push(drawPolyline([stem, { x: stem.x, y }, childStem], 'grey-mid', 1.5));
      nodes.push(...drawEdgeLabel(note, { x: (stem.x + left) / 2, y }));
    }
    if (node.role === 'junction') {
      nodes.push(drawDot(childStem, 4, 'muted'));
    } else {
      nodes.push(...drawNode(block, { ...size, x: left + size.width / 2, y }, node.hue));
    }
    node.children.forEach((child) => addRows(child, childStem));
  }

  addRows(root);
  return { height: top - ROW_GAP + MARGIN, elements: [...edges, ...nodes] };
}
