import {
  ANCHOR_RATIOS,
  FIGURE_PALETTES,
  FONT_FAMILIES,
  isElement,
  isPathData,
  type SvgElement,
} from '@tawny/domain/figures';

import { parseTransform } from './textBoxes';
import { findCloseMatches } from '../../icons';
import { isColor } from '../toolkit';

/** Returns a description of the expected value, or undefined when `value` is valid. */
type CheckValue = (value: string) => string | undefined;

const PRESENTATION_ATTRIBUTES =
  'id transform opacity clip-path clip-rule color fill fill-opacity fill-rule stroke stroke-width ' +
  'stroke-opacity stroke-dasharray stroke-dashoffset stroke-linecap stroke-linejoin stroke-miterlimit';
const FONT_ATTRIBUTES = 'font-family font-size text-anchor';

/** The subset of SVG that react-native-svg draws natively on both iOS and Android. */
const ELEMENT_ATTRIBUTES = new Map(
  Object.entries({
    g: `${FONT_ATTRIBUTES} ${PRESENTATION_ATTRIBUTES}`,
    path: `d ${PRESENTATION_ATTRIBUTES}`,
    rect: `x y width height rx ry ${PRESENTATION_ATTRIBUTES}`,
    circle: `cx cy r ${PRESENTATION_ATTRIBUTES}`,
    ellipse: `cx cy rx ry ${PRESENTATION_ATTRIBUTES}`,
    line: `x1 y1 x2 y2 ${PRESENTATION_ATTRIBUTES}`,
    polyline: `points ${PRESENTATION_ATTRIBUTES}`,
    polygon: `points ${PRESENTATION_ATTRIBUTES}`,
    text: `x y ${FONT_ATTRIBUTES} ${PRESENTATION_ATTRIBUTES}`,
    tspan: `dx dy ${FONT_ATTRIBUTES} ${PRESENTATION_ATTRIBUTES}`,
    use: `href x y ${PRESENTATION_ATTRIBUTES}`,
    defs: '',
    clipPath: 'id clip-rule',
    linearGradient: 'id x1 y1 x2 y2 gradientUnits gradientTransform',
    radialGradient: 'id cx cy r fx fy gradientUnits gradientTransform',
    stop: 'offset stop-color stop-opacity',
  }).map(([name, attributeNames]) => [name, attributeNames.split(' ')]),
);

const COORDINATE_NAME_PATTERN = /^([cdf]?[xy][12]?|offset|stroke-dashoffset|(\w+-)?opacity)$/;
const LENGTH_NAME_PATTERN = /^(r[xy]?|width|height|stroke-width|font-size)$/;
const RIGHT_TO_LEFT_WORD_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}]{2}/u;
const LEFT_TO_RIGHT_OVERRIDE = '\u202D';

function checkPaint(value: string): string | undefined {
  if (isColor(value) || /^(none|currentColor|url\(#[^)]+\))$/.test(value)) {
    return undefined;
  }
  const [closestToken] = findCloseMatches(value, [...FIGURE_PALETTES.light.keys()], 1);
  return `a palette token such as "${closestToken}", or #RRGGBB`;
}

const VALUE_CHECKS: Record<string, CheckValue> = {
  fill: checkPaint,
  stroke: checkPaint,
  color: checkPaint,
  'stop-color': checkPaint,
  d: (value) => (isPathData(value) ? undefined : 'path data with complete, separated arguments'),
  points: (value) => (isPathData(`M${value}`) ? undefined : 'x,y pairs'),
  href: (value) => (value.startsWith('#') ? undefined : '"#id"'),
  transform: (value) => (parseTransform(value) ? undefined : 'an SVG transform list'),
  'text-anchor': (value) => (value in ANCHOR_RATIOS ? undefined : 'start, middle or end'),
  'font-family': (value) => {
    const families: string[] = Object.values(FONT_FAMILIES);
    return families.includes(value) ? undefined : families.join(' or ');
  },
};

function checkAttribute(name: string, value: string): string | undefined {
  if (COORDINATE_NAME_PATTERN.test(name)) {
    return Number.isFinite(Number(value.replace(/%$/, '')))
      ? undefined
      : 'a number or {expression}';
  }
  if (LENGTH_NAME_PATTERN.test(name)) {
    return Number(value.replace(/%$/, '')) >= 0 ? undefined : 'a non-negative number';
  }
  return VALUE_CHECKS[name]?.(value);
}

/** Android draws SVG text one character at a time, from left to right. */
function lintTextDirection(text: string): string[] {
  return RIGHT_TO_LEFT_WORD_PATTERN.test(text) && !text.startsWith(LEFT_TO_RIGHT_OVERRIDE)
    ? [`text "${text}": expected &#x202D; and then the letters' joined forms in visual order`]
    : [];
}

/** Reports unsupported elements and attributes, and invalid attribute values. */
export function lintMarkup({ name, attributes, children }: SvgElement): string[] {
  const attributeNames = ELEMENT_ATTRIBUTES.get(name);
  if (!attributeNames) {
    return [`unknown element <${name}>`];
  }
  const problems = Object.entries(attributes).flatMap(([key, value]) => {
    if (!attributeNames.includes(key)) {
      return `<${name}>: unknown attribute "${key}"`;
    }
    const expected = checkAttribute(key, value);
    return expected ? `<${name}>: ${key}="${value.slice(0, 80)}": expected ${expected}` : [];
  });
  return [
    ...problems,
    ...children.flatMap((child) =>
      isElement(child) ? lintMarkup(child) : lintTextDirection(child),
    ),
  ];
}
