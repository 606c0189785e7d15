import { type Attributes, readFlag, readNumber } from './shorthand';
import { getShade } from '../palette';
import {
  createElement,
  DEFAULT_STROKE_WIDTH,
  type SvgAttributes,
  type SvgElement,
} from '../svgElement';

const PAINT_ATTRIBUTE_NAMES = [
  'fill',
  'fill-opacity',
  'fill-rule',
  'stroke',
  'stroke-width',
  'stroke-opacity',
  'stroke-dasharray',
  'stroke-dashoffset',
  'stroke-linecap',
  'stroke-linejoin',
];

/** Valid on every element of a template, and inherited by its descendants. */
export const STYLE_ATTRIBUTE_NAMES = new Set([
  ...PAINT_ATTRIBUTE_NAMES,
  'color',
  'dashed',
  'size',
  'anchor',
  'bold',
  'mono',
  'halo',
]);

export const SHAPE_NAMES = new Set([
  'circle',
  'ellipse',
  'line',
  'path',
  'polygon',
  'polyline',
  'rect',
  'use',
]);

function isOpenShape(name: string, geometry: SvgAttributes): boolean {
  return name === 'path' ? !/z\s*$/i.test(String(geometry.d)) : ['line', 'polyline'].includes(name);
}

/** A shape without a fill is outlined in ink. `color` sets the outline and a pale fill. */
export function createShape(name: string, geometry: SvgAttributes, style: Attributes): SvgElement {
  const { color } = style;
  const defaultFill = color && !isOpenShape(name, geometry) ? getShade(color, 'soft') : 'none';
  const fill = style.fill ?? defaultFill;
  const stroke = style.stroke ?? color ?? (fill === 'none' || name === 'line' ? 'ink' : 'none');
  const attributes: SvgAttributes = { ...geometry, fill, stroke };
  if (stroke !== 'none') {
    const strokeWidth = readNumber(style, 'stroke-width', DEFAULT_STROKE_WIDTH);
    attributes['stroke-width'] = strokeWidth;
    // Round caps lengthen each dash by the stroke width.
    attributes['stroke-dasharray'] = readFlag(style, 'dashed') ? `4 ${3 + strokeWidth}` : undefined;
  }
  for (const paintName of PAINT_ATTRIBUTE_NAMES.filter((candidate) => candidate in style)) {
    attributes[paintName] = style[paintName];
  }
  return createElement(name, attributes);
}
