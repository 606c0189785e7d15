import {
  BASELINE_OFFSET_EM,
  createElement,
  createText,
  DEFAULT_FONT_SIZE,
  getTextContent,
  isElement,
  type SvgElement,
} from '@tawny/domain/figures';

import type { AnchoredLabel } from './drawLabelRows';
import type { Engraving } from './engraveTunes';
import { type Label, MARGIN } from '../../diagrams/primitives';

const LABELED_CLASSES = ['note', 'chord', 'rest', 'mRest'];
/** After a note name, as in "Eb/Bb", or before a degree, as in "C7b9" and "bVII". */
const FLAT_PATTERN = /(?<=\b[A-G])b|b(?=[\dIV])/g;
const MIDDLE_LINE_INDEX = 2;
/** In Verovio units. */
const NOTEHEAD_HALF_WIDTH = 120;

function findElements(
  element: SvgElement,
  isMatch: (element: SvgElement) => boolean,
): SvgElement[] {
  return isMatch(element)
    ? [element]
    : element.children.filter(isElement).flatMap((child) => findElements(child, isMatch));
}

function getGlyphX(element: SvgElement): number {
  const [notehead = element] = findElements(
    element,
    ({ attributes }) => attributes.class === 'notehead',
  );
  const [glyph] = findElements(notehead, ({ name }) => name === 'use');
  return Number(/translate\((-?\d+)/.exec(glyph?.attributes.transform ?? '')?.[1]);
}

/** A rhythm staff keeps only the middle of its five lines, which are the first children, and no clef. */
function isOnRhythmStaff({ name, attributes }: SvgElement, index: number): boolean {
  return name === 'path' ? index === MIDDLE_LINE_INDEX : attributes.class !== 'clef';
}

/**
 * Flattens Verovio's output into shapes without ids, classes or a style sheet.
 * `labels` apply to the notes, chords and rests in order; `anchors` has one entry for each of those.
 */
export function convertEngraving(
  { page, glyphs, scale }: Engraving,
  labels: Label[],
  isRhythm: boolean,
): { elements: SvgElement[]; anchors: AnchoredLabel[] } {
  const events = findElements(page, ({ attributes }) =>
    LABELED_CLASSES.includes(attributes.class ?? ''),
  );

  function flattenElement(element: SvgElement, inheritedHue?: string): SvgElement[] {
    const { name, attributes } = element;
    const hue = labels[events.indexOf(element)]?.hue ?? inheritedHue;
    if (name === 'text') return [];
    if (name === 'use') {
      const outlines = glyphs
        .find((glyph) => `#${glyph.attributes.id}` === attributes.href)
        ?.children.filter(isElement);
      return [
        createElement(
          'g',
          { transform: attributes.transform, fill: hue, stroke: 'none' },
          outlines,
        ),
      ];
    }
    if (name !== 'g' && name !== 'svg') {
      return [
        createElement(name, {
          fill: hue,
          stroke: hue,
          ...attributes,
          id: undefined,
          class: undefined,
        }),
      ];
    }
    const children = element.children.filter(isElement);
    const isStaff = attributes.class === 'staff';
    return (isStaff && isRhythm ? children.filter(isOnRhythmStaff) : children).flatMap((child) =>
      flattenElement(child, isStaff && child.name === 'path' ? 'muted' : hue),
    );
  }

  const transform = `translate(${MARGIN} 0) scale(${scale.toFixed(5)})`;
  const chordSymbols = findElements(page, ({ name }) => name === 'text').map((text) =>
    createText(
      getTextContent(text)
        .trim()
        .replace(/^[\^_]/, '')
        .replace(FLAT_PATTERN, '♭')
        .replaceAll('#', '♯'),
      {
        x: MARGIN + Number(text.attributes.x) * scale,
        y: Number(text.attributes.y) * scale - BASELINE_OFFSET_EM * DEFAULT_FONT_SIZE,
        font: 'bold',
      },
    ),
  );
  return {
    elements: [
      createElement(
        'g',
        { transform, fill: 'ink', stroke: 'ink', 'stroke-linecap': 'butt' },
        flattenElement(page),
      ),
      ...chordSymbols,
    ],
    anchors: events.map((event, index) => ({
      label: labels[index] ?? { title: '' },
      x: MARGIN + (getGlyphX(event) + NOTEHEAD_HALF_WIDTH) * scale,
    })),
  };
}
