import {
  createIcon,
  createText,
  DEFAULT_FONT_SIZE,
  type FontName,
  getShade,
  type Hue,
  LINE_HEIGHT_EM,
  MIN_FONT_SIZE,
  type Point,
  type SvgElement,
} from '@tawny/domain/figures';

import { type Box, drawBox, type Size } from './geometry';
import type { Label } from './sourceSyntax';
import { measureLines, wrapText } from '../../toolkit';

const ICON_SIZES = { top: 28, left: 22 };
const ICON_GAPS = { top: 3, left: 6 };
const DETAIL_STYLE = { size: MIN_FONT_SIZE };
const NODE_PADDING_Y = 8;
const MIN_NODE_WIDTH = 30;

export interface BlockOptions {
  maxWidth: number;
  size?: number;
  font?: FontName;
  iconPosition?: 'top' | 'left';
}

/** A wrapped and measured label. It exceeds `maxWidth` when a single word does. */
export interface LabelBlock extends Size {
  label: Label;
  titleLines: string[];
  detailLines: string[];
  options: Required<BlockOptions>;
}

interface BlockPosition extends Point {
  anchor?: 'start' | 'middle' | 'end';
  fill?: string;
  hasHalo?: boolean;
}

const ANCHOR_RATIOS = { start: 0, middle: 0.5, end: 1 };

function getIconInset({ icon }: Label, position: 'top' | 'left'): Point {
  const inset = icon ? ICON_SIZES[position] + ICON_GAPS[position] : 0;
  return position === 'top' ? { x: 0, y: inset } : { x: inset, y: 0 };
}

function getLinesHeight(lines: string[], size: number): number {
  return lines.length * size * LINE_HEIGHT_EM;
}

export function measureBlock(label: Label, blockOptions: BlockOptions): LabelBlock {
  const { maxWidth, size = DEFAULT_FONT_SIZE, font = 'bold', iconPosition = 'left' } = blockOptions;
  const options = { maxWidth, size, font, iconPosition };
  const inset = getIconInset(label, iconPosition);
  const titleLines = label.title ? wrapText(label.title, maxWidth - inset.x, options) : [];
  const detailLines = label.detail ? wrapText(label.detail, maxWidth - inset.x, DETAIL_STYLE) : [];
  const textWidth = Math.max(
    measureLines(titleLines, options),
    measureLines(detailLines, DETAIL_STYLE),
  );
  const textHeight = getLinesHeight(titleLines, size) + getLinesHeight(detailLines, MIN_FONT_SIZE);
  const iconSize = label.icon ? ICON_SIZES[iconPosition] : 0;
  const width = Math.max(iconSize, inset.x + textWidth);
  const height = Math.max(iconSize, inset.y + textHeight);
  return { label, titleLines, detailLines, options, width, height };
}

/** Measures secondary text, such as the label of an edge. */
export function measureNote(label: Label, maxWidth: number): LabelBlock {
  return measureBlock(label, { maxWidth, size: MIN_FONT_SIZE, font: 'regular' });
}

/** `position.y` is the vertical centre, and `position.x` is the edge or centre that `anchor` names. */
export function drawBlock(block: LabelBlock, position: BlockPosition): SvgElement[] {
  const { label, titleLines, detailLines, width, height } = block;
  const { size, font, iconPosition } = block.options;
  const { anchor: blockAnchor = 'middle', fill, hasHalo } = position;
  const inset = getIconInset(label, iconPosition);
  const left = position.x - width * ANCHOR_RATIOS[blockAnchor];
  const alignment =
    inset.x > 0 ? { x: left + inset.x, anchor: 'start' } : { x: position.x, anchor: blockAnchor };
  const textCenterY = position.y + inset.y / 2;
  const elements: SvgElement[] = [];

  if (label.icon) {
    const iconSize = ICON_SIZES[iconPosition];
    const center =
      iconPosition === 'top'
        ? { x: left + width / 2, y: position.y - (height - iconSize) / 2 }
        : { x: left + iconSize / 2, y: position.y };
    elements.push(createIcon(label.icon, { ...center, size: iconSize, color: label.hue ?? 'ink' }));
  }
  if (titleLines.length > 0) {
    const y = textCenterY - getLinesHeight(detailLines, MIN_FONT_SIZE) / 2;
    elements.push(createText(titleLines, { ...alignment, y, size, font, fill, hasHalo }));
  }
  if (detailLines.length > 0) {
    const y = textCenterY + getLinesHeight(titleLines, size) / 2;
    elements.push(
      createText(detailLines, { ...alignment, ...DETAIL_STYLE, y, fill: 'muted', hasHalo }),
    );
  }
  return elements;
}

export function getNodeSize(block: Size, paddingX: number): Size {
  return {
    width: Math.max(MIN_NODE_WIDTH, block.width + 2 * paddingX),
    height: block.height + 2 * NODE_PADDING_Y,
  };
}

export function getHuePaint(hue: Hue): { fill: string; stroke: string } {
  return { fill: getShade(hue, 'soft'), stroke: getShade(hue, 'mid') };
}

export function drawNode(block: LabelBlock, box: Box, defaultHue: Hue): SvgElement[] {
  return [
    drawBox(box, { rx: 9, ...getHuePaint(block.label.hue ?? defaultHue) }),
    ...drawBlock(block, box),
  ];
}
