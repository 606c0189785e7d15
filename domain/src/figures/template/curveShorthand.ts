import { createShape } from './shapeStyle';
import { type Attributes, readNumber, type Shorthand, TemplateError } from './shorthand';
import { evaluateExpression, evaluateNumber, type Scope } from '../../expressions';
import { clampValue } from '../../math';
import { getDistance } from '../arrow';
import { formatPolyline, type Point } from '../svgElement';

interface Sample {
  parameter: number;
  /** Undefined where the curve is not finite. */
  point?: Point;
}

/** Prime, so that the samples do not all meet a periodic curve at the same phase. */
const INTERVAL_COUNT = 23;
const MAX_BISECTION_DEPTH = 5;
const FLATNESS_TOLERANCE_PX = 0.15;
const MAX_COORDINATE = 600;

function isFlat(start?: Point, middle?: Point, end?: Point): boolean {
  if (!start || !middle || !end) {
    return !start && !middle && !end;
  }
  const chordMiddle = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
  return getDistance(middle, chordMiddle) < FLATNESS_TOLERANCE_PX;
}

function collectSamples(
  from: number,
  to: number,
  getSample: (parameter: number) => Sample,
): Sample[] {
  let previous = getSample(from);
  const samples = [previous];

  function bisectInterval(start: Sample, end: Sample, depth: number): void {
    const middle = getSample((start.parameter + end.parameter) / 2);
    if (depth < MAX_BISECTION_DEPTH && !isFlat(start.point, middle.point, end.point)) {
      bisectInterval(start, middle, depth + 1);
      bisectInterval(middle, end, depth + 1);
    } else {
      samples.push(end);
    }
  }

  for (let index = 1; index <= INTERVAL_COUNT; index += 1) {
    const next = getSample(from + (to - from) * (index / INTERVAL_COUNT));
    bisectInterval(previous, next, 0);
    previous = next;
  }
  return samples;
}

/**
 * Returns the continuous segments of a `<curve>`. It breaks where it is not finite, and where `y`
 * jumps between its limits `min-y` and `max-y`, as it does at a pole.
 */
export function sampleCurve(attributes: Attributes, outerScope: Scope): Point[][] {
  const { x = '', y = '', from = '0', to = '1', as: parameterName = 't' } = attributes;
  const minY = readNumber(attributes, 'min-y', -MAX_COORDINATE);
  const maxY = readNumber(attributes, 'max-y', MAX_COORDINATE);
  const scope = { ...outerScope };

  function getSample(parameter: number): Sample {
    scope[parameterName] = parameter;
    const point = {
      x: Number(evaluateExpression(x, scope)),
      y: Number(evaluateExpression(y, scope)),
    };
    if (!Number.isFinite(point.x + point.y)) {
      return { parameter };
    }
    point.x = clampValue(point.x, -MAX_COORDINATE, MAX_COORDINATE);
    point.y = clampValue(point.y, minY, maxY);
    return { parameter, point };
  }

  const samples = collectSamples(evaluateNumber(from, scope), evaluateNumber(to, scope), getSample);
  const segments: Point[][] = [[]];
  for (const { point } of samples) {
    const previous = segments.at(-1)?.at(-1);
    const isPole = point && previous && Math.abs(point.y - previous.y) === maxY - minY;
    if (!point || isPole) {
      segments.push([]);
    }
    if (point) {
      segments.at(-1)?.push(point);
    }
  }
  const drawableSegments = segments.filter((segment) => segment.length > 1);
  if (drawableSegments.length === 0) {
    throw new TemplateError(`expected finite values of x="${x}" and y="${y}", received none`);
  }
  return drawableSegments;
}

export const curveShorthand: Shorthand = {
  attributeNames: ['x', 'y', 'y2', 'from', 'to', 'as', 'min-y', 'max-y'],
  createElements({ attributes }, { scope }) {
    const segments = sampleCurve(attributes, scope);
    if (attributes.y2 === undefined) {
      return [createShape('path', { d: segments.map(formatPolyline).join('') }, attributes)];
    }
    // Adding 0 × y makes the second edge non-finite wherever the first one is.
    const secondEdge = sampleCurve(
      { ...attributes, y: `(${attributes.y2})+0*(${attributes.y})` },
      scope,
    );
    const outline = [...segments.flat(), ...secondEdge.flat().reverse()];
    return [createShape('path', { d: `${formatPolyline(outline)}Z` }, attributes)];
  },
};
