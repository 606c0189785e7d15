import type { Point } from '@tawny/domain/figures';
import { curveBumpX, curveBumpY } from 'd3-shape';

import type { FigureLayout } from '../../toolkit';
import {
  type Box,
  CENTER_X,
  CONTENT_WIDTH,
  drawDot,
  drawEdge,
  drawEdgeLabel,
  drawNode,
  getNodeSize,
  type LabelBlock,
  MARGIN,
  measureBlock,
  measureNote,
  type Size,
  sumValues,
} from '../primitives';
import type { TreeNode } from './parseTree';

const LEVEL_GAPS = { down: 26, right: 20 };
const JUNCTION_SIZE = { width: 6, height: 6 };

interface TreeOptions {
  direction: 'down' | 'right';
  maxWidth: number;
  size: number;
  paddingX: number;
}

/** Siblings are spaced along the breadth axis, and levels along the depth axis. */
interface PositionedNode {
  node: TreeNode;
  parent?: PositionedNode;
  block: LabelBlock;
  note: LabelBlock;
  size: Size;
  level: number;
  /** Exceeds `level` for a leaf of a cladogram, whose edge extends to the last level. */
  endLevel: number;
  breadth: number;
  offset: number;
}

function listNodes(node: TreeNode, level = 0): { node: TreeNode; level: number }[] {
  return [{ node, level }, ...node.children.flatMap((child) => listNodes(child, level + 1))];
}

/** Returns the smallest shift that puts `subtree` after `previousNodes` on every shared level. */
function getSeparation(
  previousNodes: PositionedNode[],
  subtree: PositionedNode[],
  gap: number,
): number {
  const shifts = previousNodes.flatMap((previous) =>
    subtree
      .filter((next) => next.level <= previous.endLevel && previous.level <= next.endLevel)
      .map((next) => previous.offset - next.offset + (previous.breadth + next.breadth) / 2 + gap),
  );
  return shifts.length > 0 ? Math.max(...shifts) : 0;
}

function positionNodes(root: TreeNode, options: TreeOptions): PositionedNode[] {
  const isDown = options.direction === 'down';
  const breadthKey = isDown ? 'width' : 'height';
  const allNodes = listNodes(root);
  const isCladogram = allNodes.slice(1).some(({ node }) => node.role === 'junction');
  const lastLevel = Math.max(...allNodes.map(({ level }) => level));

  function positionSubtree(node: TreeNode, parent?: PositionedNode): PositionedNode[] {
    const level = parent ? parent.level + 1 : 0;
    const endLevel = isCladogram && node.children.length === 0 ? lastLevel : level;
    const block = measureBlock(node.label, { ...options, iconPosition: isDown ? 'top' : 'left' });
    const note = measureNote(node.edgeLabel, options.maxWidth);
    const size = node.role === 'junction' ? JUNCTION_SIZE : getNodeSize(block, options.paddingX);
    const breadth = Math.max(size[breadthKey], note[breadthKey]);
    const positioned = { node, parent, block, note, size, level, endLevel, breadth, offset: 0 };

    const descendants: PositionedNode[] = [];
    for (const child of node.children) {
      const subtree = positionSubtree(child, positioned);
      const shift = getSeparation(descendants, subtree, options.paddingX + 1);
      for (const member of subtree) member.offset += shift;
      descendants.push(...subtree);
    }
    const offsets = descendants
      .filter((member) => member.parent === positioned)
      .map(({ offset }) => offset);
    positioned.offset = ((offsets[0] ?? 0) + (offsets.at(-1) ?? 0)) / 2;
    return [positioned, ...descendants];
  }
  return positionSubtree(root).filter(({ node }) => node.role !== 'spacer');
}

/** Returns undefined if the tree is too wide with `options`. */
export function layOutTree(root: TreeNode, options: TreeOptions): FigureLayout | undefined {
  const isDown = options.direction === 'down';
  const depthKey = isDown ? 'height' : 'width';
  const levelGap = LEVEL_GAPS[options.direction];
  const nodes = positionNodes(root, options);

  // Each level has a band for edge labels, then a band for nodes.
  const getNoteDepth = (level: number): number =>
    Math.max(
      0,
      ...nodes
        .filter((node) => node.level === level && node.note.width > 0)
        .map(({ note }) => note[depthKey] + 10),
    );
  const getNodeDepth = (level: number): number =>
    Math.max(
      0,
      ...nodes.filter(({ endLevel }) => endLevel === level).map(({ size }) => size[depthKey]),
    );
  const getLevelStart = (level: number): number =>
    sumValues(
      Array.from(
        { length: level },
        (_, index) => getNoteDepth(index) + getNodeDepth(index) + levelGap,
      ),
    );
  const getNodeStart = ({ endLevel }: PositionedNode): number =>
    getLevelStart(endLevel) + getNoteDepth(endLevel);

  const minOffset = Math.min(...nodes.map(({ offset, breadth }) => offset - breadth / 2));
  const totalBreadth =
    Math.max(...nodes.map(({ offset, breadth }) => offset + breadth / 2)) - minOffset;
  const totalDepth =
    getLevelStart(Math.max(...nodes.map(({ endLevel }) => endLevel)) + 1) - levelGap;
  const [width, height] = isDown ? [totalBreadth, totalDepth] : [totalDepth, totalBreadth];
  if (width > CONTENT_WIDTH) return undefined;

  const left = CENTER_X - width / 2;
  const getPoint = ({ offset }: PositionedNode, depth: number): Point =>
    isDown
      ? { x: left + offset - minOffset, y: MARGIN + depth }
      : { x: left + depth, y: MARGIN + offset - minOffset };

  const edges = nodes.flatMap((child) => {
    const { parent, level, note } = child;
    if (!parent) return [];
    const levelStart = getLevelStart(level);
    const points = [
      getPoint(parent, getNodeStart(parent)),
      getPoint(parent, levelStart - levelGap),
      getPoint(child, levelStart),
      getPoint(child, getNodeStart(child)),
    ];
    return [
      ...drawEdge(points, isDown ? curveBumpY : curveBumpX, {
        hasHead: false,
        color: note.label.hue ?? 'grey-mid',
      }),
      ...drawEdgeLabel(note, getPoint(child, levelStart + getNoteDepth(level) / 2 - 2)),
    ];
  });
  const boxes = nodes.flatMap((positioned) => {
    const { node, block, size, endLevel } = positioned;
    const depth = getNodeDepth(endLevel);
    const box: Box = {
      ...size,
      [depthKey]: depth,
      ...getPoint(positioned, getNodeStart(positioned) + depth / 2),
    };
    return node.role === 'junction' ? [drawDot(box, 4, 'muted')] : drawNode(block, box, node.hue);
  });
  return { height: height + 2 * MARGIN, elements: [...edges, ...boxes] };
}
