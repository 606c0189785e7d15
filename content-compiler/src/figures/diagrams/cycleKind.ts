import { getDistance, type Point, type SvgElement } from '@tawny/domain/figures';
import { curveCatmullRom } from 'd3-shape';
import { z } from 'zod';

import { defineFigureKind, type FigureLayout, textSchema } from '../toolkit';
import {
  allowShorthand,
  type Box,
  CENTER_X,
  clampCenterX,
  containsPoint,
  CONTENT_WIDTH,
  createLinesSchema,
  drawBlock,
  drawEdge,
  drawNode,
  getMaxSize,
  getNodeSize,
  hasOverlap,
  type LabelBlock,
  listAdjacentBoxes,
  MARGIN,
  measureBlock,
  measureNote,
  parseLabel,
  type Size,
  splitEntry,
  translateElements,
} from './primitives';
import { SourceError } from '../../sources/SourceError';

const SAMPLE_COUNT = 360;
const SAMPLES_PER_CURVE_POINT = 8;
const RELAXATION_STEP_COUNT = 40;
const MIN_ARROW_LENGTH = 22;
const NODE_GAP = 4;
/** In order of preference. A narrower ring leaves room for the arrow labels beside it. */
const RING_STYLES = [
  { maxRadiusX: 118, allowsInnerNotes: false },
  { maxRadiusX: 96, allowsInnerNotes: false },
  { maxRadiusX: 72, allowsInnerNotes: false },
  { maxRadiusX: 118, allowsInnerNotes: true },
];
const RADII_Y = [70, 85, 100, 115, 130, 150, 175, 200];
const TEXT_STYLES = [
  { maxWidth: 104, size: 13 },
  { maxWidth: 84, size: 13 },
  { maxWidth: 84, size: 12 },
];

const cycleSchema = z.strictObject({
  steps: createLinesSchema(2, 8),
  center: textSchema.optional(),
});

interface Ring {
  maxRadiusX: number;
  radiusY: number;
  allowsInnerNotes: boolean;
}

interface Step {
  block: LabelBlock;
  /** Labels the arrow that leaves the step. */
  note: LabelBlock;
}

/** Positions nodes clockwise on an ellipse around y = 0, so that the arcs between them are equal. */
function arrangeNodes(
  count: number,
  size: Size,
  radiusX: number,
  radiusY: number,
): { box: Box; arc: Point[] }[] {
  const getPoint = (sampleIndex: number): Point => {
    const angle = (2 * Math.PI * sampleIndex) / SAMPLE_COUNT;
    return { x: CENTER_X + radiusX * Math.sin(angle), y: -radiusY * Math.cos(angle) };
  };
  const traceNodes = (positions: number[]): { box: Box; arc: Point[] }[] =>
    positions.map((start, index) => {
      const end = positions[index + 1] ?? SAMPLE_COUNT;
      const box = { ...getPoint(start), ...size };
      const nextBox = { ...getPoint(end), ...size };
      const arc = Array.from({ length: end - start }, (_, offset) =>
        getPoint(start + offset),
      ).filter(
        (point) => !containsPoint(box, point, NODE_GAP) && !containsPoint(nextBox, point, NODE_GAP),
      );
      return { box, arc };
    });

  let positions = Array.from({ length: count }, (_, index) => (index * SAMPLE_COUNT) / count);
  for (let stepIndex = 0; stepIndex < RELAXATION_STEP_COUNT; stepIndex++) {
    const lengths = traceNodes(positions).map(({ arc }) => arc.length);
    positions = positions.map((position, index) =>
      index === 0 ? 0 : position + ((lengths[index] ?? 0) - (lengths[index - 1] ?? 0)) / 5,
    );
  }
  return traceNodes(positions);
}

/** Returns undefined if a node, arrow or label does not fit on the ring. */
function layOutCycle(
  steps: Step[],
  centerBlock: LabelBlock,
  { maxRadiusX, radiusY, allowsInnerNotes }: Ring,
): FigureLayout | undefined {
  const size = getNodeSize(getMaxSize(steps.map(({ block }) => block)), 8);
  const radiusX = Math.min(maxRadiusX, (CONTENT_WIDTH - size.width) / 2);
  const nodes = arrangeNodes(steps.length, size, radiusX, radiusY);
  const center = { x: CENTER_X, y: 0 };
  const boxes = nodes.map(({ box }) => box);
  if (centerBlock.width > 0) boxes.push({ ...centerBlock, ...center });
  if (
    boxes.some((box, index) =>
      boxes.slice(0, index).some((other) => hasOverlap(box, other, NODE_GAP)),
    )
  )
    return undefined;

  const isOutsideRing = ({ x, y }: Point): boolean =>
    Math.hypot((x - CENTER_X) / radiusX, y / radiusY) > 1;
  const isFree = (box: Box): boolean =>
    (allowsInnerNotes || isOutsideRing(box)) &&
    clampCenterX(box.x, box.width) === box.x &&
    !boxes.some((other) => hasOverlap(box, other, 2)) &&
    !nodes.some(({ arc }) => arc.some((point) => containsPoint(box, point, 2)));
  const elements: SvgElement[] = drawBlock(centerBlock, {
    ...center,
    fill: centerBlock.label.hue ?? 'muted',
  });
  for (const [index, { box, arc }] of nodes.entries()) {
    const step = steps[index];
    const [start, middle, end] = [arc[0], arc[Math.floor(arc.length / 2)], arc.at(-1)];
    if (!step || !start || !middle || !end || getDistance(start, end) < MIN_ARROW_LENGTH)
      return undefined;

    const color = step.note.label.hue ?? 'muted';
    const curvePoints = [
      ...arc.slice(0, -1).filter((_, offset) => offset % SAMPLES_PER_CURVE_POINT === 0),
      end,
    ];
    elements.push(
      ...drawEdge(curvePoints, curveCatmullRom, { hasHead: true, color }),
      ...drawNode(step.block, box, 'teal'),
    );
    if (step.note.width === 0) continue;

    const noteBox = [6, 14, 24]
      .flatMap((distance) =>
        listAdjacentBoxes(middle, step.note, distance).sort(
          (first, second) => getDistance(center, second) - getDistance(center, first),
        ),
      )
      .find(isFree);
    if (!noteBox) return undefined;
    boxes.push(noteBox);
    elements.push(...drawBlock(step.note, { ...noteBox, fill: color }));
  }
  const top = Math.min(...boxes.map(({ y, height }) => y - height / 2)) - MARGIN;
  const bottom =
    Math.max(radiusY + NODE_GAP, ...boxes.map(({ y, height }) => y + height / 2)) + MARGIN;
  return { height: bottom - top, elements: [translateElements(elements, { x: 0, y: -top })] };
}

function renderCycle(source: z.infer<typeof cycleSchema>): FigureLayout {
  const centerBlock = measureBlock(parseLabel(source.center ?? ''), {
    maxWidth: 80,
    iconPosition: 'top',
  });
  const rings = RING_STYLES.flatMap((style) => RADII_Y.map((radiusY) => ({ ...style, radiusY })));
  for (const ring of rings) {
    for (const style of TEXT_STYLES) {
      const steps = source.steps.map(splitEntry).map(([label, note]) => ({
        block: measureBlock(parseLabel(label), { ...style, iconPosition: 'top' }),
        note: measureNote(parseLabel(note), style.maxWidth - 16),
      }));
      const layout = layOutCycle(steps, centerBlock, ring);
      if (layout) return layout;
    }
  }
  throw new SourceError(
    `cycle of ${source.steps.length} steps does not fit: shorten the labels, or remove icons, details or center`,
  );
}

export const cycleKind = defineFigureKind(allowShorthand('steps', cycleSchema), renderCycle);
