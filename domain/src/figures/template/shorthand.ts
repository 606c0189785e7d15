import type { Scope } from '../../expressions';
import type { Point, SvgElement } from '../svgElement';
import type { MeasureText } from '../text';

export type Attributes = SvgElement['attributes'];

export interface ShorthandContext {
  scope: Scope;
  measureText: MeasureText;
}

/** An element that SVG lacks, or whose SVG form is too verbose. */
export interface Shorthand {
  /** Besides the style attributes, which every element accepts. */
  attributeNames: string[];
  /** The attributes of `element` are interpolated; its children are not. */
  createElements(element: SvgElement, context: ShorthandContext): SvgElement[];
}

export class TemplateError extends Error {}

export function readNumber(attributes: Attributes, name: string, defaultValue?: number): number {
  const value = Number(attributes[name] ?? defaultValue);
  if (!Number.isFinite(value)) {
    throw new TemplateError(`expected a number in ${name}, received "${attributes[name] ?? ''}"`);
  }
  return value;
}

export function readPosition(attributes: Attributes): Point {
  return { x: readNumber(attributes, 'x', 0), y: readNumber(attributes, 'y', 0) };
}

export function readPoint(attributes: Attributes, name: string): Point {
  const text = attributes[name] ?? '';
  const [x = NaN, y = NaN, ...extraValues] = text
    .trim()
    .split(/[\s,]+/)
    .map(Number);
  if (!Number.isFinite(x + y) || extraValues.length > 0) {
    throw new TemplateError(`expected "x,y" in ${name}, received "${text}"`);
  }
  return { x, y };
}

export function readFlag(attributes: Attributes, name: string): boolean {
  return !['false', '0', ''].includes(attributes[name] ?? '');
}
