import { getShade } from '@tawny/domain/figures';
import { z } from 'zod';

import { drawLabelRows } from './drawLabelRows';
import { SourceError } from '../../../sources/SourceError';
import {
  allowShorthand,
  type Box,
  CONTENT_WIDTH,
  createLinesSchema,
  createSyntaxError,
  drawBox,
  type Label,
  MARGIN,
  parseLabel,
  splitEntry,
  translateElements,
} from '../../diagrams/primitives';
import { defineFigureKind, type FigureLayout, textSchema } from '../../toolkit';

/** The letter of each semitone of an octave; a space is a black key. */
const OCTAVE_LETTERS = 'C D EF G A B';
const OCTAVE_SEMITONES = 12;
const NOTE_PATTERN = /^([A-Ga-g])([#♯]?)([b♭]?)([0-8]?)$/;
const DEFAULT_OCTAVE = 4;
const MAX_KEY_COUNT = 49;
const MAX_KEY_HEIGHT = 116;
const BLACK_KEY_RATIO = 0.62;
/** Keys keep their real colours in both themes. */
const BLACK_KEY_COLOR = '#23272F';

const pianoSchema = z.strictObject({
  keys: createLinesSchema(0, 25).default([]),
  range: textSchema.optional(),
});

/** `pitch` counts semitones from C0. */
function parseNote(source: string): { pitch: number; name: string } {
  const [, typedLetter, sharp, flat, octave] = NOTE_PATTERN.exec(source.trim()) ?? [];
  if (!typedLetter || (sharp && flat))
    throw createSyntaxError('a note such as "C4", "F#4" or "Bb3"', source);
  const letter = typedLetter.toUpperCase();
  const pitch =
    Number(octave || DEFAULT_OCTAVE) * OCTAVE_SEMITONES + OCTAVE_LETTERS.indexOf(letter);
  if (sharp) return { pitch: pitch + 1, name: `${letter}♯` };
  return flat ? { pitch: pitch - 1, name: `${letter}♭` } : { pitch, name: letter };
}

function parseKey(line: string): [pitch: number, label: Label] {
  const label = parseLabel(line);
  const [note, title] = splitEntry(label.title);
  const { pitch, name } = parseNote(note);
  return [
    pitch,
    { ...label, title: title ? parseLabel(title).title : name, hue: label.hue ?? 'orange' },
  ];
}

function isBlackKey(pitch: number): boolean {
  return OCTAVE_LETTERS[pitch % OCTAVE_SEMITONES] === ' ';
}

/** Starts on a C and covers at least an octave, ending on a B, C or E so that no key group is cut. */
function getDefaultRange(pitches: number[]): number[] {
  const lowest = pitches.length > 0 ? Math.min(...pitches) : DEFAULT_OCTAVE * OCTAVE_SEMITONES;
  const start = lowest - (lowest % OCTAVE_SEMITONES);
  let end = Math.max(start + OCTAVE_SEMITONES, ...pitches);
  while (!'BCE'.includes(OCTAVE_LETTERS.charAt(end % OCTAVE_SEMITONES))) end++;
  return [start, end];
}

function listPitches(markedPitches: number[], range?: string): number[] {
  const [low = 0, high = low] = range
    ? range.split(/\s+to\s+|[-–]/).map((note) => parseNote(note).pitch)
    : getDefaultRange(markedPitches);
  const start = isBlackKey(low) ? low - 1 : low;
  const end = isBlackKey(high) ? high + 1 : high;
  const keyCount = end - start + 1;
  if (keyCount < 5 || keyCount > MAX_KEY_COUNT) {
    throw new SourceError(
      `expected a piano range of 5 to ${MAX_KEY_COUNT} keys, such as "C4 to C6", received ${keyCount}`,
    );
  }
  if (markedPitches.some((pitch) => pitch < start || pitch > end)) {
    throw new SourceError(`expected every piano key within range "${range}"`);
  }
  return Array.from({ length: keyCount }, (_, index) => start + index);
}

function renderPiano(source: z.infer<typeof pianoSchema>): FigureLayout {
  const labelByPitch = new Map(source.keys.map(parseKey));
  if (labelByPitch.size < source.keys.length) {
    throw createSyntaxError('each piano key once, with octave numbers', source.keys.join(', '));
  }
  const pitches = listPitches([...labelByPitch.keys()], source.range);
  const whitePitches = pitches.filter((pitch) => !isBlackKey(pitch));
  const blackPitches = pitches.filter(isBlackKey);
  const width = CONTENT_WIDTH / whitePitches.length;
  const height = Math.min(MAX_KEY_HEIGHT, width * 4.6);

  const getKeyBox = (pitch: number): Box => {
    const left = MARGIN + width * whitePitches.filter((other) => other < pitch).length;
    const ratio = isBlackKey(pitch) ? BLACK_KEY_RATIO : 1;
    return {
      x: isBlackKey(pitch) ? left : left + width / 2,
      y: (height * ratio) / 2,
      width: width * ratio,
      height: height * ratio,
    };
  };
  const drawLabels = (rowPitches: number[], direction: 1 | -1): FigureLayout =>
    drawLabelRows(
      [...labelByPitch]
        .filter(([pitch]) => rowPitches.includes(pitch))
        .map(([pitch, label]) => ({ label, x: getKeyBox(pitch).x })),
      direction,
    );

  const keys = [...whitePitches, ...blackPitches].map((pitch) => {
    const hue = labelByPitch.get(pitch)?.hue;
    const paint = isBlackKey(pitch)
      ? { fill: BLACK_KEY_COLOR, stroke: BLACK_KEY_COLOR, 'stroke-width': 1.5 }
      : { fill: 'white', stroke: 'grey-mid' };
    return drawBox(getKeyBox(pitch), {
      rx: 3,
      ...paint,
      fill: hue ? getShade(hue, 'mid') : paint.fill,
    });
  });
  const above = drawLabels(blackPitches, -1);
  const below = drawLabels(whitePitches, 1);
  const elements = [
    ...keys,
    ...above.elements,
    translateElements(below.elements, { x: 0, y: height }),
  ];
  return {
    height: above.height + height + below.height + 2 * MARGIN,
    elements: [translateElements(elements, { x: 0, y: MARGIN + above.height })],
  };
}

export const pianoKind = defineFigureKind(allowShorthand('keys', pianoSchema), renderPiano);
