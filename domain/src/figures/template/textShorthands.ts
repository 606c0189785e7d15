import { createShape } from './shapeStyle';
import { readNumber, readPoint, readPosition, type Shorthand, TemplateError } from './shorthand';
import { layOutText } from './textBlock';
import { clampValue } from '../../math';
import { createElement, FIGURE_WIDTH, formatPolyline } from '../svgElement';
import { ANCHOR_RATIOS } from '../text';

const DEFAULT_TEXT_WIDTH = FIGURE_WIDTH - 8;
const DEFAULT_LABEL_WIDTH = 100;
const DEFAULT_BOX_WIDTH = 140;
const LEADER_GAP = { x: 4, y: 1 };
const BOX_PADDING = { x: 12, y: 8 };
const MIN_BOX_PADDING = 4;

export const textShorthand: Shorthand = {
  attributeNames: ['x', 'y', 'width', 'rotate'],
  createElements(element, context) {
    const { attributes } = element;
    const block = layOutText(element, context, readNumber(attributes, 'width', DEFAULT_TEXT_WIDTH));
    return block.drawText(readPosition(attributes), attributes.anchor);
  },
};

export const labelShorthand: Shorthand = {
  attributeNames: ['x', 'y', 'width', 'to'],
  createElements(element, context) {
    const { attributes } = element;
    const { anchor = 'middle', color } = attributes;
    const { x, y } = readPosition(attributes);
    const block = layOutText(
      element,
      context,
      readNumber(attributes, 'width', DEFAULT_LABEL_WIDTH),
    );
    if (attributes.to === undefined) {
      return block.drawText({ x, y }, anchor);
    }
    const target = readPoint(attributes, 'to');
    const left = x - block.width * (ANCHOR_RATIOS[anchor] ?? 0);
    const center = { x: left + block.width / 2, y };
    // The leader points away from the centre of the text and starts at the edge of its box.
    const edgeRatio = Math.min(
      (block.width / 2 + LEADER_GAP.x) / Math.abs(target.x - center.x),
      (block.height / 2 + LEADER_GAP.y) / Math.abs(target.y - center.y),
      1,
    );
    const sideX = clampValue(target.x, left - LEADER_GAP.x, left + block.width + LEADER_GAP.x);
    const isBeside = Math.abs(target.x - sideX) > Math.abs(target.y - y) / 2;
    const start = isBeside
      ? { x: sideX, y }
      : { x: center.x + (target.x - center.x) * edgeRatio, y: y + (target.y - y) * edgeRatio };
    return [
      createElement('path', {
        d: formatPolyline([start, target]),
        fill: 'none',
        stroke: color ?? 'muted',
        'stroke-width': 1.2,
      }),
      createElement('circle', {
        cx: target.x,
        cy: target.y,
        r: 2.7,
        fill: color ?? 'ink',
        stroke: 'card',
      }),
      ...block.drawText({ x, y }, anchor),
    ];
  },
};

export const boxShorthand: Shorthand = {
  attributeNames: ['x', 'y', 'width', 'height', 'rx', 'rotate', 'text-color'],
  createElements(element, context) {
    const { attributes } = element;
    const { x, y } = readPosition(attributes);
    const block = layOutText(
      { ...element, attributes: { ...attributes, fill: attributes['text-color'] ?? 'ink' } },
      context,
      readNumber(attributes, 'width', DEFAULT_BOX_WIDTH) - 2 * MIN_BOX_PADDING,
    );
    const width = readNumber(attributes, 'width', block.width + 2 * BOX_PADDING.x);
    const height = readNumber(attributes, 'height', block.height + 2 * BOX_PADDING.y);
    if (block.width > width || block.height > height) {
      throw new TemplateError(
        `text of ${Math.ceil(block.width)} × ${Math.ceil(block.height)} px overflows its box of ${Math.round(width)} × ${Math.round(height)} px`,
      );
    }
    const rx = readNumber(attributes, 'rx', 8);
    const defaultStyle = { 'stroke-width': '1.5', ...(attributes.fill ? {} : { color: 'grey' }) };
    return [
      createShape(
        'rect',
        { x: x - width / 2, y: y - height / 2, width, height, rx },
        { ...defaultStyle, ...attributes },
      ),
      ...block.drawText({ x, y }),
    ];
  },
};
