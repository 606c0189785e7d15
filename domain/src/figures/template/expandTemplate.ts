import { createShape, SHAPE_NAMES, STYLE_ATTRIBUTE_NAMES } from './shapeStyle';
import {
  type Attributes,
  readFlag,
  readNumber,
  readPosition,
  type Shorthand,
  type ShorthandContext,
  TemplateError,
} from './shorthand';
import { SHORTHANDS } from './shorthands';
import { ExpressionError, interpolateText, type Scope } from '../../expressions';
import {
  createElement,
  getTextContent,
  isElement,
  type SvgElement,
  type SvgNode,
} from '../svgElement';
import type { MeasureText } from '../text';

interface Expansion {
  /** Plain SVG. It omits each element that failed to expand. */
  elements: SvgElement[];
  problems: string[];
}

interface ExpansionContext extends ShorthandContext {
  inheritedStyle: Attributes;
  isDefinition: boolean;
  /** True inside an element with an id, which a `<use>` may draw again. */
  isReusable: boolean;
  /** The product of the counts of the enclosing `<repeat>` elements. */
  repeatCount: number;
  problems: string[];
}

const MAX_REPEAT_COUNT = 1000;
const GROUP_ATTRIBUTE_NAMES = ['id', 'opacity', 'transform', 'clip-path'];

function formatAttributeNumber(value: number): string {
  return String(Math.round(value * 1000) / 1000);
}

function expandRepeat(
  { attributes, children }: SvgElement,
  context: ExpansionContext,
): SvgElement[] {
  const count = Math.round(readNumber(attributes, 'n'));
  const repeatCount = context.repeatCount * count;
  if (repeatCount > MAX_REPEAT_COUNT) {
    throw new TemplateError(`expected at most ${MAX_REPEAT_COUNT} copies, received ${repeatCount}`);
  }
  const unknownName = Object.keys(attributes).find((name) => name !== 'n' && name !== 'as');
  if (unknownName) {
    throw new TemplateError(`unknown attribute "${unknownName}"; expected n, as`);
  }
  return Array.from({ length: count }, (_, index) => {
    const scope = { ...context.scope, [attributes.as ?? 'i']: index };
    return expandNodes(children, { ...context, scope, repeatCount });
  }).flat();
}

function expandShorthand(
  shorthand: Shorthand,
  element: SvgElement,
  context: ExpansionContext,
): SvgElement[] {
  // Text and arrowheads must not inherit the default outline of a <use>.
  const groupAttributes: Attributes = context.isReusable ? { stroke: 'none' } : {};
  for (const [name, value] of Object.entries(element.attributes)) {
    if (GROUP_ATTRIBUTE_NAMES.includes(name)) {
      groupAttributes[name] = value;
    } else if (!shorthand.attributeNames.includes(name)) {
      const expectedNames = shorthand.attributeNames.join(', ');
      context.problems.push(
        `<${element.name}>: unknown attribute "${name}"; expected ${expectedNames} or a style`,
      );
    }
  }
  if ('rotate' in element.attributes) {
    const { x, y } = readPosition(element.attributes);
    const rotation = `rotate(${readNumber(element.attributes, 'rotate')} ${x} ${y})`;
    groupAttributes.transform = `${groupAttributes.transform ?? ''} ${rotation}`.trim();
  }
  const attributes = { ...context.inheritedStyle, ...element.attributes };
  const elements = shorthand.createElements({ ...element, attributes }, context);
  return Object.keys(groupAttributes).length > 0
    ? [createElement('g', groupAttributes, elements)]
    : elements;
}

/** Styles move from groups to leaves, so that the defaults of each leaf can take them into account. */
function expandElement(template: SvgElement, parentContext: ExpansionContext): SvgElement[] {
  const { name, children } = template;
  const { scope, isDefinition } = parentContext;
  const condition = template.attributes.if;
  if (condition && !readFlag({ if: interpolateText(condition, scope) }, 'if')) {
    return [];
  }

  const style = { ...parentContext.inheritedStyle };
  const attributes: Attributes = {};
  for (const [key, value] of Object.entries(template.attributes)) {
    if (key === 'if') continue;
    const target = STYLE_ATTRIBUTE_NAMES.has(key) ? style : attributes;
    target[key] = interpolateText(value, scope, formatAttributeNumber);
  }

  if (SHAPE_NAMES.has(name)) {
    if (children.some((child) => isElement(child) || child.trim())) {
      throw new TemplateError('expected no content; use <text> or <box> for text');
    }
    const inheritsFromUse = isDefinition && Object.keys(style).length === 0;
    return [
      inheritsFromUse ? createElement(name, attributes) : createShape(name, attributes, style),
    ];
  }
  const element = { name, attributes, children };
  const context = {
    ...parentContext,
    inheritedStyle: style,
    isDefinition: isDefinition || name === 'defs',
    isReusable: parentContext.isReusable || 'id' in attributes,
  };
  const shorthand = SHORTHANDS.get(name);
  if (shorthand) {
    return expandShorthand(shorthand, element, context);
  }
  return name === 'repeat'
    ? expandRepeat(element, context)
    : [{ ...element, children: expandNodes(children, context) }];
}

function expandNodes(nodes: SvgNode[], context: ExpansionContext): SvgElement[] {
  return nodes.filter(isElement).flatMap((element) => {
    try {
      return expandElement(element, context);
    } catch (error) {
      if (!(error instanceof ExpressionError || error instanceof TemplateError)) {
        throw error;
      }
      const text = getTextContent(element).trim().slice(0, 40);
      context.problems.push(`<${element.name}>${text && ` "${text}"`}: ${error.message}`);
      return [];
    }
  });
}

/** Evaluates the `{expressions}` of `template` and replaces its shorthand with plain SVG. */
export function expandTemplate(
  template: SvgElement[],
  scope: Scope,
  measureText: MeasureText,
): Expansion {
  const problems: string[] = [];
  const context = {
    scope,
    measureText,
    inheritedStyle: {},
    isDefinition: false,
    isReusable: false,
    repeatCount: 1,
    problems,
  };
  return { elements: expandNodes(template, context), problems };
}
