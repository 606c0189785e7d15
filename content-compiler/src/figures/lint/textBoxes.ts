import {
  ANCHOR_RATIOS,
  FONT_FAMILIES,
  type FontName,
  getTextContent,
  isElement,
  type Point,
  type SvgElement,
  type SvgNode,
} from '@tawny/domain/figures';
import { memoizeByText } from '@tawny/domain/memoization';
import {
  applyToPoints,
  compose,
  fromDefinition,
  fromTransformAttribute,
  identity,
  type Matrix,
  translate,
} from 'transformation-matrix';

import { indexElementsById } from '../definitions';
import { measureText } from '../toolkit';

/** One line of text in view box coordinates. */
export interface TextBox {
  text: string;
  /** The font size after transforms. */
  size: number;
  corners: Point[];
}

type Attributes = SvgElement['attributes'];

const ASCENT_EM = 0.75;
const DESCENT_EM = 0.2;
const NATIVE_DEFAULT_FONT_SIZE = 12;
const FONT_NAMES: Record<string, FontName> = {
  [FONT_FAMILIES.bold]: 'bold',
  [FONT_FAMILIES.mono]: 'mono',
};

/** Returns undefined for a malformed `transform`. */
export const parseTransform = memoizeByText((transform): Matrix | undefined => {
  try {
    return compose(fromDefinition(fromTransformAttribute(transform)));
  } catch {
    return undefined;
  }
});

function getFontSize(attributes: Attributes): number {
  return Number(attributes['font-size'] ?? NATIVE_DEFAULT_FONT_SIZE);
}

function measureNode(node: SvgNode, inherited: Attributes): number {
  if (!isElement(node)) {
    return measureText(node, {
      size: getFontSize(inherited),
      font: FONT_NAMES[inherited['font-family'] ?? ''],
    });
  }
  const attributes = { ...inherited, ...node.attributes };
  const offset = Number(node.attributes.dx ?? 0);
  return node.children.reduce((width, child) => width + measureNode(child, attributes), offset);
}

function createTextBox(element: SvgElement, attributes: Attributes, matrix: Matrix): TextBox {
  const size = getFontSize(attributes);
  const width = measureNode(element, attributes);
  const anchorRatio = ANCHOR_RATIOS[attributes['text-anchor'] ?? 'start'] ?? 0;
  const left = Number(element.attributes.x ?? 0) - width * anchorRatio;
  const baseline = Number(element.attributes.y ?? 0);
  const top = baseline - ASCENT_EM * size;
  const bottom = baseline + DESCENT_EM * size;
  return {
    text: getTextContent(element),
    size: size * Math.hypot(matrix.c, matrix.d),
    corners: applyToPoints(matrix, [
      { x: left, y: top },
      { x: left + width, y: top },
      { x: left + width, y: bottom },
      { x: left, y: bottom },
    ]),
  };
}

export function listTextBoxes(elements: SvgElement[]): TextBox[] {
  const elementsById = indexElementsById(elements);

  function visitElement(
    element: SvgElement,
    ancestors: SvgElement[],
    parentMatrix: Matrix,
  ): TextBox[] {
    const { transform, opacity, stroke, href = '', x = 0, y = 0 } = element.attributes;
    const isHalo = element.name === 'text' && stroke === 'card';
    const isEmpty = element.name !== 'use' && element.children.length === 0;
    if (
      element.name === 'defs' ||
      opacity === '0' ||
      isHalo ||
      isEmpty ||
      ancestors.includes(element)
    ) {
      return [];
    }
    const ownMatrix = transform ? parseTransform(transform) : undefined;
    const matrix = ownMatrix ? compose(parentMatrix, ownMatrix) : parentMatrix;
    const path = [...ancestors, element];
    if (element.name === 'text') {
      const attributes = Object.assign({}, ...path.map((ancestor) => ancestor.attributes));
      return getTextContent(element).trim() ? [createTextBox(element, attributes, matrix)] : [];
    }
    const target = elementsById.get(href.slice(1));
    return target
      ? visitElement(target, path, compose(matrix, translate(Number(x), Number(y))))
      : element.children.filter(isElement).flatMap((child) => visitElement(child, path, matrix));
  }

  return elements.flatMap((element) => visitElement(element, [], identity()));
}
