import { z } from 'zod';

import { SourceError } from '../../../sources/SourceError';
import { createLinesSchema, lineSchema } from '../../diagrams/primitives';
import { textSchema } from '../../toolkit';

/** Verovio skips what it cannot parse, so the notes are checked against the supported tokens. */
const ABC_TOKEN_PATTERN = new RegExp(
  [
    /"[^"]*"/,
    /!(p{1,3}|f{1,3}|m[pf]|sfz|fermata|accent|tenuto|trill)!/,
    /\[((\^{1,2}|_{1,2}|=)?[A-Ga-g][,']*\d*)+\]\d*\/*\d*/,
    /((\^{1,2}|_{1,2}|=)?[A-Ga-g][,']*|[zx])\d*\/*\d*/,
    /:?\|[|\]:]?|::/,
    /\(\d?|[)\-.<>\s]/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

/** Verovio splits a chord symbol at ♭ or ♯. `convertEngraving` restores the signs. */
function convertAccidentalsToAscii(text: string): string {
  return text.replaceAll('♯', '#').replaceAll('♭', 'b');
}

export const staffSchema = z.strictObject({
  notes: createLinesSchema(1, 4),
  clef: z.enum(['treble', 'bass', 'alto', 'tenor', 'rhythm']).default('treble'),
  key: textSchema
    .transform((key) =>
      convertAccidentalsToAscii(key)
        .replace(/ ?major$/i, '')
        .replace(/ ?minor$/i, 'm'),
    )
    .pipe(z.string().regex(/^[A-G][#b]?m?$/, 'expected a key such as "G", "Bb" or "F#m"'))
    .default('C'),
  time: textSchema
    .regex(/^(\d{1,2}\/(2|4|8|16)|C\|?)$/, 'expected a time signature such as "3/4"')
    .optional(),
  unit: z.enum(['1/1', '1/2', '1/4', '1/8', '1/16']).default('1/4'),
  labels: z
    .preprocess(
      (value) => (typeof value === 'string' ? value.trim().split(/\s+(?![\s@])/) : value),
      z.array(lineSchema),
    )
    .default([]),
});

export type StaffSource = z.infer<typeof staffSchema>;

/** Verovio ignores a length after a chord, so `[CEG]2` becomes `[C2E2G2]`. */
function distributeChordLengths(line: string): string {
  return line.replace(/(\[[A-Ga-g,'^_=]+\])([\d/]+)/g, (_, chord: string, length: string) =>
    chord.replace(/[A-Ga-g][,']*/g, (pitch) => pitch + length),
  );
}

/** Returns one complete ABC tune for each line of notes. */
export function createAbcTunes({ notes, clef, key, time, unit }: StaffSource): string[] {
  return notes.map((line, index) => {
    const unsupported = line.replace(ABC_TOKEN_PATTERN, '');
    if (unsupported) {
      throw new SourceError(
        `unsupported ABC "${unsupported}" in notes "${line}"; a sharp is ^F, a flat _B and a rest z`,
      );
    }
    const meterField = time && index === 0 ? `M:${time}\n` : '';
    const asciiLine = line.replace(/"[^"]*"/g, convertAccidentalsToAscii);
    // Verovio omits a bar that has no closing bar line.
    const closedLine = /\|\]?$/.test(line) ? asciiLine : `${asciiLine}|`;
    return `X:1\nT:Figure\n${meterField}L:${unit}\nK:${key} clef=${clef === 'rhythm' ? 'treble' : clef}\n${distributeChordLengths(closedLine)}\n`;
  });
}
