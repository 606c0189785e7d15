import { freq as getNoteFrequency } from '@tonaljs/note';

import { SourceError } from '../sources/SourceError';

export interface Glide {
  startHz: number;
  /** Equals `startHz` for a steady pitch. */
  endHz: number;
}

interface NoteEvent extends Glide {
  startBeat: number;
  beatCount: number;
  gain: number;
}

export interface NoteSequence {
  events: NoteEvent[];
  beatCount: number;
}

const MIN_FREQUENCY_HZ = 20;
/** The MP3 encoder's low-pass filter removes higher frequencies at the sample rate in use. */
export const MAX_FREQUENCY_HZ = 7000;
const DEFAULT_GAIN = 0.7;
const GAIN_BY_DYNAMIC = new Map(
  Object.entries({ pp: 0.12, p: 0.25, mp: 0.45, mf: DEFAULT_GAIN, f: 1.05, ff: 1.5 }),
);
const ACCENT_GAIN = 1.9;
const STACCATO_LENGTH_RATIO = 0.35;
const REST = 'r';
const HIT = 'x';
const HIT_PITCH = 'C4';
const REPEAT_PATTERN = /\(([^()]*)\)\*(\d{1,2})(?!\d)/g;
const TOKEN_PATTERN = /^([^:!]+?)(?::(\d*\.?\d+)(?:\/(\d+))?)?([!.]*)$/;

function parsePitch(pitch: string): number {
  const name = pitch === HIT ? HIT_PITCH : pitch.replaceAll('♯', '#').replaceAll('♭', 'b');
  const frequencyHz = /hz$/i.test(name) ? Number(name.slice(0, -2)) : getNoteFrequency(name);
  if (!frequencyHz) {
    throw new SourceError(`expected a pitch such as C4, F#3, Bb5 or 440Hz, received "${pitch}"`);
  }
  if (frequencyHz < MIN_FREQUENCY_HZ || frequencyHz > MAX_FREQUENCY_HZ) {
    throw new SourceError(
      `expected ${MIN_FREQUENCY_HZ} to ${MAX_FREQUENCY_HZ} Hz, received "${pitch}"`,
    );
  }
  return frequencyHz;
}

function parseGlide(glide: string): Glide {
  const [startPitch = '', endPitch = startPitch, ...otherPitches] = glide.split('>');
  if (otherPitches.length > 0) {
    throw new SourceError(`expected a glide between two pitches, received "${glide}"`);
  }
  return { startHz: parsePitch(startPitch), endHz: parsePitch(endPitch) };
}

function parseToken(token: string, startBeat: number, gain: number): NoteSequence {
  const [, chord, numerator = '1', denominator = '1', marks = ''] = TOKEN_PATTERN.exec(token) ?? [];
  const beatCount = Number(numerator) / Number(denominator);
  if (!chord || beatCount === 0 || !Number.isFinite(beatCount)) {
    throw new SourceError(`expected a note such as C4, C4+E4:2 or C4:1/3!, received "${token}"`);
  }
  const glides = chord === REST ? [] : chord.split('+');
  const events = glides.map((glide) => ({
    ...parseGlide(glide),
    startBeat,
    beatCount: beatCount * (marks.includes('.') ? STACCATO_LENGTH_RATIO : 1),
    // A chord has the same power as a single note.
    gain: (gain * (marks.includes('!') ? ACCENT_GAIN : 1)) / Math.sqrt(glides.length),
  }));
  return { events, beatCount };
}

/** Parses one voice in the notation of docs/content-authoring.md. */
export function parseNotes(notes: string): NoteSequence {
  const tokens = notes
    .replace(REPEAT_PATTERN, (_match, group: string, count: string) =>
      ` ${group} `.repeat(Number(count)),
    )
    .split(/[\s|]+/)
    .filter(Boolean);
  const sequence: NoteSequence = { events: [], beatCount: 0 };
  let gain = DEFAULT_GAIN;
  for (const token of tokens) {
    const dynamicGain = GAIN_BY_DYNAMIC.get(token);
    if (dynamicGain) {
      gain = dynamicGain;
    } else {
      const { events, beatCount } = parseToken(token, sequence.beatCount, gain);
      sequence.events.push(...events);
      sequence.beatCount += beatCount;
    }
  }
  if (sequence.events.length === 0) {
    throw new SourceError(`expected at least one note, received "${notes}"`);
  }
  return sequence;
}
