import { Resvg } from '@resvg/resvg-js';
import {
  createElement,
  createSvgDocument,
  getTextContent,
  isElement,
  type SvgElement,
} from '@tawny/domain/figures';

import { SourceError } from '../sources/SourceError';

/** SVG path data by glyph id. */
export type GlyphTable = Record<string, string>;

const SHAPE_NAMES = ['path', 'rect', 'line', 'polygon', 'ellipse'];
const METADATA_ATTRIBUTE_PATTERN = /^(data-.*|class|style|id)$/;
/** MathJax draws table rules and frames through a style sheet, which react-native-svg lacks. */
const TABLE_RULE_ATTRIBUTES = { 'stroke-width': 70, fill: 'none' };

export function getGlyphId(reference = ''): string {
  return reference.replace(/^#?MJX-glyph-(NCM)?/, 'g');
}

function measureGlyph(pathData = ''): Record<'x' | 'y' | 'width' | 'height', number> {
  const svg = createSvgDocument(`<path d="${pathData}"/>`, 1);
  const bounds = new Resvg(svg, { font: { loadSystemFonts: false } }).getBBox();
  if (!bounds) {
    throw new RangeError(`pathData "${pathData}" has no bounding box`);
  }
  return bounds;
}

/**
 * MathJax extends an arrow or a bracket by clipping an oversized glyph in a nested `<svg>`, which
 * react-native-svg does not position on a phone. This scales the glyph to that viewport instead.
 */
function flattenViewport({ attributes, children }: SvgElement, glyphs: GlyphTable): SvgElement {
  const [x, y] = [Number(attributes.x), Number(attributes.y)];
  const [left = 0, top = 0, width = 0, height = 0] =
    attributes.viewBox?.split(' ').map(Number) ?? [];
  const { href, transform = '' } = children.find(isElement)?.attributes ?? {};
  const glyphId = getGlyphId(href);
  const bounds = measureGlyph(glyphs[glyphId]);
  const [scaleX, scaleY] = [width / bounds.width, height / bounds.height];
  const matrix = transform.includes('scale(1,')
    ? [1, 0, 0, scaleY, x - left, y - bounds.y * scaleY]
    : [scaleX, 0, 0, 1, x - bounds.x * scaleX, y - top];
  return createElement('use', {
    href: `#${glyphId}`,
    transform: `matrix(${matrix.map((value) => Number(value.toFixed(3))).join(' ')})`,
  });
}

/** Reduces MathJax's output to the fewest elements that react-native-svg draws natively. */
export function simplifyElement(element: SvgElement, glyphs: GlyphTable): SvgElement[] {
  const { name } = element;
  const attributes = Object.fromEntries(
    Object.entries(element.attributes).filter(([key]) => !METADATA_ATTRIBUTE_PATTERN.test(key)),
  );
  if (name === 'svg') {
    return [flattenViewport(element, glyphs)];
  }
  if (name === 'use') {
    const glyphId = getGlyphId(attributes.href);
    return glyphs[glyphId] ? [createElement(name, { ...attributes, href: `#${glyphId}` })] : [];
  }
  if (SHAPE_NAMES.includes(name)) {
    const isTableRule = 'data-line' in element.attributes || 'data-frame' in element.attributes;
    return [createElement(name, { ...attributes, ...(isTableRule && TABLE_RULE_ATTRIBUTES) })];
  }
  if (name !== 'g') {
    throw new SourceError(`the formula font cannot draw <${name}> "${getTextContent(element)}"`);
  }
  const children = element.children
    .filter(isElement)
    .flatMap((child) => simplifyElement(child, glyphs));
  const isRedundant = children.length === 0 || Object.keys(attributes).length === 0;
  return isRedundant ? children : [createElement(name, attributes, children)];
}
