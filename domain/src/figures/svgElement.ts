/** The view box width of every figure: the inner width of a card on a 360-point phone. */
export const FIGURE_WIDTH = 320;
export const DEFAULT_STROKE_WIDTH = 2;

export type SvgNode = SvgElement | string;

export interface SvgElement {
  name: string;
  attributes: Record<string, string>;
  children: SvgNode[];
}

export type SvgAttributes = Record<string, string | number | undefined>;

export interface Point {
  x: number;
  y: number;
}

export function formatCoordinate(value: number): string {
  return String(Math.round(value * 100) / 100);
}

/** Returns the path data of straight segments through `points`. */
export function formatPolyline(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${formatCoordinate(x)} ${formatCoordinate(y)}`).join('L')}`;
}

/** Omits undefined attributes and rounds numeric ones to two decimal places. */
export function createElement(
  name: string,
  attributes: SvgAttributes = {},
  children: SvgNode[] = [],
): SvgElement {
  const element: SvgElement = { name, attributes: {}, children };
  for (const [key, value] of Object.entries(attributes)) {
    if (value !== undefined) {
      element.attributes[key] = typeof value === 'number' ? formatCoordinate(value) : value;
    }
  }
  return element;
}

export function isElement(node: SvgNode): node is SvgElement {
  return typeof node !== 'string';
}

export function getTextContent(node: SvgNode): string {
  return isElement(node) ? node.children.map(getTextContent).join('') : node;
}

/** react-native-svg's parser reads CDATA sections but does not decode entities. */
function escapeText(text: string): string {
  return /[<>&"]/.test(text) ? `<![CDATA[${text.replaceAll(']]>', ']]]]><![CDATA[>')}]]>` : text;
}

function escapeAttribute(value: string): string {
  return value.replace(/[<&"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function serializeNode(node: SvgNode): string {
  if (!isElement(node)) {
    return escapeText(node);
  }
  const attributes = Object.entries(node.attributes)
    .map(([name, value]) => ` ${name}="${escapeAttribute(value)}"`)
    .join('');
  return node.children.length === 0
    ? `<${node.name}${attributes}/>`
    : `<${node.name}${attributes}>${node.children.map(serializeNode).join('')}</${node.name}>`;
}

export function createSvgDocument(markup: string, height: number): string {
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${FIGURE_WIDTH} ${height}">` +
    `<g fill="ink" stroke-linecap="round" stroke-linejoin="round">${markup}</g></svg>`
  );
}
