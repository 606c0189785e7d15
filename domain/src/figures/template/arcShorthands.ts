import { createShape } from './shapeStyle';
import { type Attributes, readNumber, readPosition, type Shorthand } from './shorthand';
import { drawTextBeside, layOutText } from './textBlock';
import { clampValue } from '../../math';
import { formatCoordinate, formatPolyline, type Point } from '../svgElement';

/** Angles are in degrees, anticlockwise from the positive x axis. */
interface Arc {
  center: Point;
  radius: number;
  startAngle: number;
  sweepAngle: number;
}

const ARC_ATTRIBUTE_NAMES = ['x', 'y', 'r', 'from', 'to'];
const DEFAULT_RADIUS = 26;
const RIGHT_ANGLE_SIDE_RATIO = 0.55;
const TEXT_GAP = 3;

function readArc(attributes: Attributes): Arc {
  const startAngle = readNumber(attributes, 'from', 0);
  return {
    center: readPosition(attributes),
    radius: readNumber(attributes, 'r', DEFAULT_RADIUS),
    startAngle,
    sweepAngle: clampValue(readNumber(attributes, 'to') - startAngle, -360, 360),
  };
}

function getArcPoint({ center, radius, startAngle, sweepAngle }: Arc, fraction: number): Point {
  const radians = ((startAngle + sweepAngle * fraction) * Math.PI) / 180;
  return { x: center.x + radius * Math.cos(radians), y: center.y - radius * Math.sin(radians) };
}

/** Uses three arc commands: one cannot draw a full circle, and rounding distorts a semicircle. */
function formatArc(arc: Arc): string {
  const commands = [1 / 3, 2 / 3, 1].map((fraction) => {
    const { x, y } = getArcPoint(arc, fraction);
    const sweepFlag = arc.sweepAngle > 0 ? 0 : 1;
    return `A${[arc.radius, arc.radius, 0, 0, sweepFlag, x, y].map(formatCoordinate).join(' ')}`;
  });
  return formatPolyline([getArcPoint(arc, 0)]) + commands.join('');
}

function formatSector(arc: Arc): string {
  return `${formatArc(arc)}L${formatCoordinate(arc.center.x)} ${formatCoordinate(arc.center.y)}Z`;
}

function formatRightAngle(arc: Arc): string {
  const sideArc = { ...arc, radius: arc.radius * RIGHT_ANGLE_SIDE_RATIO };
  const corner = getArcPoint({ ...arc, radius: sideArc.radius * Math.SQRT2 }, 0.5);
  return `${formatPolyline([arc.center, getArcPoint(sideArc, 0), corner, getArcPoint(sideArc, 1)])}Z`;
}

function defineArcShorthand(
  formatPath: (arc: Arc) => string,
  defaultStyle: Attributes = {},
): Shorthand {
  return {
    attributeNames: ARC_ATTRIBUTE_NAMES,
    createElements(element, context) {
      const attributes = { ...defaultStyle, ...element.attributes };
      const arc = readArc(attributes);
      const textAttributes = { ...attributes, fill: attributes.color ?? 'ink' };
      const block = layOutText({ ...element, attributes: textAttributes }, context);
      const bisector = getArcPoint({ ...arc, center: { x: 0, y: 0 }, radius: 1 }, 0.5);
      return [
        createShape('path', { d: formatPath(arc) }, attributes),
        ...drawTextBeside(block, getArcPoint(arc, 0.5), bisector, TEXT_GAP),
      ];
    },
  };
}

export const arcShorthand = defineArcShorthand(formatArc);
export const sectorShorthand = defineArcShorthand(formatSector);
export const angleShorthand = defineArcShorthand(
  (arc) => (Math.abs(arc.sweepAngle) === 90 ? formatRightAngle(arc) : formatSector(arc)),
  { color: 'orange', 'stroke-width': '1.5', bold: 'true' },
);
