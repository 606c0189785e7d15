import { createElement, isElement, type SvgElement } from '@tawny/domain/figures';

type Attribute = [name: string, value: string];

const INHERITED_NAME_PATTERN = /^(fill|stroke|font-|text-anchor)/;
const COORDINATE_NAME_PATTERN = /^(c?[xy][12]?|d|points)$/;
/** Rectangles are absent, because rounding would open seams between adjacent ones. */
const ROUNDED_ELEMENT_NAMES = ['circle', 'ellipse', 'line', 'path', 'polygon', 'polyline', 'text'];
/** Rounding errors accumulate over relative commands, and can move an arc's centre far. */
const SENSITIVE_COMMAND_PATTERN = /[Aa-y]/;
const LONG_DECIMAL_PATTERN = /(?<![\d.])\d+\.\d{2,}(?![\d.])/g;
/** Each group is one more native view, so it has to save clearly more than its own tags. */
const MIN_SAVED_BYTE_COUNT = 40;

function roundCoordinates(element: SvgElement): SvgElement {
  const { name, attributes, children } = element;
  // A <use> may magnify an element that has an id.
  if (attributes.id || /scale|matrix/.test(attributes.transform ?? '')) {
    return element;
  }
  if (name === 'g') {
    return { name, attributes, children: children.filter(isElement).map(roundCoordinates) };
  }
  if (!ROUNDED_ELEMENT_NAMES.includes(name)) {
    return element;
  }
  const entries = Object.entries(attributes).map(([key, value]) =>
    COORDINATE_NAME_PATTERN.test(key) && !SENSITIVE_COMMAND_PATTERN.test(value)
      ? [
          key,
          value.replace(LONG_DECIMAL_PATTERN, (text) => String(Math.round(Number(text) * 10) / 10)),
        ]
      : [key, value],
  );
  return { name, attributes: Object.fromEntries(entries), children };
}

/** A <use> draws an element without its ancestors, so one with an id keeps its attributes. */
function listMovableAttributes({ attributes }: SvgElement): Attribute[] {
  return attributes.id
    ? []
    : Object.entries(attributes).filter(([name]) => INHERITED_NAME_PATTERN.test(name));
}

/** Consecutive siblings, and the inheritable attributes that all of them have. */
interface Run {
  elements: SvgElement[];
  shared: Attribute[];
}

function countSavedBytes(shared: Attribute[], elementCount: number): number {
  const byteCount = shared.reduce((sum, [name, value]) => sum + ` ${name}="${value}"`.length, 0);
  return byteCount * (elementCount - 1);
}

/** An element joins the preceding run if that increases the run's saving. */
function splitIntoRuns(elements: SvgElement[]): Run[] {
  const runs: Run[] = [];
  for (const element of elements) {
    const movable = new Map(listMovableAttributes(element));
    const run = runs.at(-1);
    const shared = run?.shared.filter(([name, value]) => movable.get(name) === value) ?? [];
    if (
      run &&
      countSavedBytes(shared, run.elements.length + 1) >
        countSavedBytes(run.shared, run.elements.length)
    ) {
      run.elements.push(element);
      run.shared = shared;
    } else {
      runs.push({ elements: [element], shared: [...movable] });
    }
  }
  return runs;
}

function omitAttributes(element: SvgElement, omitted: Record<string, string>): SvgElement {
  const entries = Object.entries(element.attributes).filter(([name]) => !(name in omitted));
  return { ...element, attributes: Object.fromEntries(entries) };
}

function unwrapPlainGroup(element: SvgElement): SvgElement[] {
  return element.name === 'g' && Object.keys(element.attributes).length === 0
    ? element.children.filter(isElement).flatMap(unwrapPlainGroup)
    : [element];
}

function groupSharedAttributes(siblings: SvgElement[]): SvgElement[] {
  return splitIntoRuns(siblings.flatMap(unwrapPlainGroup)).flatMap(({ elements, shared }) => {
    if (countSavedBytes(shared, elements.length) >= MIN_SAVED_BYTE_COUNT) {
      const attributes = Object.fromEntries(shared);
      const children = elements.map((element) => omitAttributes(element, attributes));
      return createElement('g', attributes, groupSharedAttributes(children));
    }
    return elements.map((element) =>
      element.name === 'g'
        ? { ...element, children: groupSharedAttributes(element.children.filter(isElement)) }
        : element,
    );
  });
}

/** Rounds coordinates to 0.1 px, and moves the attributes that siblings repeat to a group. */
export function minifyElements(elements: SvgElement[]): SvgElement[] {
  return groupSharedAttributes(elements.map(roundCoordinates));
}
