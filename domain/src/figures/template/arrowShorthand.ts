import { svgPathProperties } from 'svg-path-properties';

import {
  type Attributes,
  readFlag,
  readNumber,
  readPoint,
  type Shorthand,
  TemplateError,
} from './shorthand';
import { drawTextBeside, layOutText } from './textBlock';
import {
  type ArrowStyle,
  createArrow,
  createArrowhead,
  createArrowShaft,
  getArrowheadLength,
  getDistance,
  movePoint,
} from '../arrow';
import { isPathData } from '../pathData';
import { DEFAULT_STROKE_WIDTH, type Point, type SvgElement } from '../svgElement';

interface ArrowGeometry {
  elements: SvgElement[];
  start: Point;
  middle: Point;
  end: Point;
}

const TEXT_GAP = 4;

function readEndpoint(attributes: Attributes, name: string, suffix: string): Point {
  return `x${suffix}` in attributes
    ? { x: readNumber(attributes, `x${suffix}`), y: readNumber(attributes, `y${suffix}`) }
    : readPoint(attributes, name);
}

function createStraightArrow(attributes: Attributes, style: ArrowStyle): ArrowGeometry {
  const start = readEndpoint(attributes, 'from', '1');
  const end = readEndpoint(attributes, 'to', '2');
  const middle = movePoint(start, end, getDistance(start, end) / 2);
  return { elements: [createArrow(start, end, style)], start, middle, end };
}

function createPathArrow(pathData: string, style: Required<ArrowStyle>): ArrowGeometry {
  if (!isPathData(pathData)) {
    throw new TemplateError(`expected path data in d, received "${pathData}"`);
  }
  const path = new svgPathProperties(pathData);
  const length = path.getTotalLength();
  const headLength = getArrowheadLength(style.strokeWidth);
  // The apex extends past the end of the path, so that the head covers the shaft's round cap.
  const overshoot = 1.3 * style.strokeWidth;

  function createHead(endpoint: Point, baseOffset: number): SvgElement {
    const base = path.getPointAtLength(baseOffset);
    const tip = movePoint(endpoint, base, -overshoot);
    return createArrowhead(movePoint(tip, base, headLength), tip, style);
  }

  const start = path.getPointAtLength(0);
  const end = path.getPointAtLength(length);
  const elements = [
    createArrowShaft(pathData, style),
    createHead(end, length - headLength + overshoot),
    ...(style.isDoubleHeaded ? [createHead(start, headLength - overshoot)] : []),
  ];
  return { elements, start, middle: path.getPointAtLength(length / 2), end };
}

/** Text goes on the outside of a bend; otherwise above the arrow, or right of a vertical one. */
function getTextDirection({ start, middle, end }: ArrowGeometry): Point {
  const normal = movePoint({ x: 0, y: 0 }, { x: end.y - start.y, y: start.x - end.x }, 1);
  const bend = (middle.x - start.x) * normal.x + (middle.y - start.y) * normal.y;
  const sign = Math.sign(Math.abs(bend) > 1 ? bend : -normal.y || normal.x);
  return { x: normal.x * sign, y: normal.y * sign };
}

export const arrowShorthand: Shorthand = {
  attributeNames: ['from', 'to', 'x1', 'y1', 'x2', 'y2', 'd', 'both'],
  createElements(element, context) {
    const { attributes } = element;
    const style = {
      color: attributes.color ?? attributes.stroke ?? 'ink',
      strokeWidth: readNumber(attributes, 'stroke-width', DEFAULT_STROKE_WIDTH),
      isDashed: readFlag(attributes, 'dashed') || 'stroke-dasharray' in attributes,
      isDoubleHeaded: readFlag(attributes, 'both'),
    };
    const arrow = attributes.d
      ? createPathArrow(attributes.d, style)
      : createStraightArrow(attributes, style);
    const block = layOutText(
      { ...element, attributes: { ...attributes, fill: style.color } },
      context,
    );
    const gap = TEXT_GAP + style.strokeWidth / 2;
    return [
      ...arrow.elements,
      ...drawTextBeside(block, arrow.middle, getTextDirection(arrow), gap),
    ];
  },
};
