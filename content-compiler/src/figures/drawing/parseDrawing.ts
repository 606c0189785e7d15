import { isElement, type SvgElement, type SvgNode } from '@tawny/domain/figures';

import { parseSvg } from '../toolkit';

const ATTRIBUTE = String.raw`([\w:-]+)(?:\s*=\s*("[^"]*"|'[^']*'|(?:\{[^{}]*\}|[^\s"'<>{/]|/(?!>))+))?`;
const ATTRIBUTE_PATTERN = new RegExp(ATTRIBUTE, 'g');
const TOKEN_PATTERN = new RegExp(
  String.raw`<([a-zA-Z]+)((?:\s+${ATTRIBUTE})*)\s*/?>|</\w+\s*>|<!--[^]*?-->|\{\{|\{[^{}]*\}|<(?![a-zA-Z]{2})|&(?!#?\w+;)`,
  'g',
);

const ATTRIBUTE_ALIASES: Record<string, string> = {
  w: 'width',
  h: 'height',
  sw: 'stroke-width',
  colour: 'color',
  'font-size': 'size',
  'text-anchor': 'anchor',
  'xlink:href': 'href',
};

/** These hold one expression that is evaluated for each sample, so they take no braces. */
const CURVE_EXPRESSION_NAMES = ['x', 'y', 'y2', 'from', 'to'];
const DEFINITION_NAMES = ['defs', 'clipPath', 'linearGradient', 'radialGradient'];

function escapeSpecialCharacters(text: string): string {
  return text.replace(/&(?!#?\w+;)/g, '&amp;').replaceAll('<', '&lt;');
}

function quoteAttribute(_match: string, name: string, value = 'true'): string {
  const content = /^["']/.test(value) ? value.slice(1, -1) : value;
  return `${name}="${escapeSpecialCharacters(content).replaceAll('"', '&quot;')}"`;
}

/** Drawings may leave values unquoted, omit the value of a flag, and use a bare "<" or "&". */
function convertToXml(source: string): string {
  return source.replace(TOKEN_PATTERN, (token, name?: string, attributes = '') => {
    if (name === 'br') {
      return String.raw`\n`;
    }
    if (name) {
      return `<${name}${attributes.replace(ATTRIBUTE_PATTERN, quoteAttribute)}${token.endsWith('/>') ? '/>' : '>'}`;
    }
    return /^<[/!]/.test(token) ? token : escapeSpecialCharacters(token);
  });
}

function replaceBraces(expression: string): string {
  return expression.replaceAll('{', '(').replaceAll('}', ')');
}

function normalizeAttribute(elementName: string, name: string, value: string): [string, string] {
  if (name === 'font-weight') {
    return ['bold', String(value === 'bold' || Number(value) >= 500)];
  }
  if (name === 'if') {
    return [name, `{${replaceBraces(value)}}`];
  }
  if (elementName === 'curve' && CURVE_EXPRESSION_NAMES.includes(name)) {
    return [name, replaceBraces(value)];
  }
  return [ATTRIBUTE_ALIASES[name] ?? name, value];
}

function normalizeNode(node: SvgNode): SvgNode {
  return isElement(node)
    ? normalizeElement(node)
    : node.replace(/[ \t\r\n]+/g, ' ').replaceAll(String.raw`\n`, '\n');
}

function normalizeElement({ name, attributes, children }: SvgElement): SvgElement {
  const isContainer = ['g', 'repeat', ...DEFINITION_NAMES].includes(name);
  return {
    name,
    attributes: Object.fromEntries(
      Object.entries(attributes).map(([key, value]) => normalizeAttribute(name, key, value)),
    ),
    children: (isContainer ? children.filter(isElement) : children).map(normalizeNode),
  };
}

/** Definitions come first, so that whatever uses a slider-dependent one is in the overlay too. */
export function parseDrawing(source: string): SvgElement[] {
  const elements = parseSvg(convertToXml(source)).map(normalizeElement);
  return [
    ...elements.filter(({ name }) => DEFINITION_NAMES.includes(name)),
    ...elements.filter(({ name }) => !DEFINITION_NAMES.includes(name)),
  ];
}
