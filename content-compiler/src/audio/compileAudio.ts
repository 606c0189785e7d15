import { hash } from 'node:crypto';

import type { AudioClip } from '@tawny/domain/content';
import { z } from 'zod';

import { parseNotes } from './parseNotes';
import { INSTRUMENT_NAMES, type Sound } from './sound';
import { SourceError } from '../sources/SourceError';
import type { SourceNode } from '../sources/SourceNode';
import { limitCharacters, limitWords, numberSchema, textSchema } from '../sources/sourceSchemas';

const MAX_CLIP_COUNT = 6;
const MAX_VOICE_COUNT = 8;
const MAX_NOTES_LENGTH = 2000;
const MAX_CLIP_SECONDS = 20;

const instrumentSchema = z.enum(INSTRUMENT_NAMES, {
  error: ({ input }) => `expected ${INSTRUMENT_NAMES.join(', ')}; received "${input}"`,
});

const voiceSchema = z.preprocess(
  (voice) => (typeof voice === 'string' ? { notes: voice } : voice),
  z.strictObject({
    notes: textSchema.max(MAX_NOTES_LENGTH),
    instrument: instrumentSchema.optional(),
    volume: numberSchema.pipe(z.number().positive().max(1)).default(1),
  }),
);

const clipShape = { label: limitCharacters(40), alt: limitWords(40) };

const soundSchema = z.strictObject({
  ...clipShape,
  notes: z.preprocess(
    (notes) => notes && [notes].flat(),
    z.array(voiceSchema).min(1).max(MAX_VOICE_COUNT),
  ),
  instrument: instrumentSchema.default('piano'),
  tempo: numberSchema.pipe(z.number().min(20).max(600)).default(100),
});

const speechSchema = z.strictObject({
  ...clipShape,
  say: limitWords(40),
  language: textSchema.regex(/^[a-z]{2,3}(-[A-Z][a-z]{3})?(-([A-Z]{2}|\d{3}))?$/, {
    error: ({ input }) => `expected a BCP 47 tag such as es-ES, received "${input}"`,
  }),
});

interface CompiledAudio {
  /** Until the packs are built, the `clipId` of a sound clip is its key in `sounds`. */
  audioClips: AudioClip[];
  sounds: Record<string, Sound>;
}

export function getAudioPackId(lessonId: string): string {
  return `audio-${lessonId}`;
}

function compileSound(source: z.infer<typeof soundSchema>): Sound {
  const voices = source.notes.map(({ notes, instrument = source.instrument, volume }) => ({
    notes,
    instrument,
    volume,
  }));
  const beatCount = Math.max(...voices.map(({ notes }) => parseNotes(notes).beatCount));
  const durationSeconds = (beatCount * 60) / source.tempo;
  if (durationSeconds > MAX_CLIP_SECONDS) {
    throw new SourceError(
      `expected a clip of at most ${MAX_CLIP_SECONDS} s, received ${durationSeconds.toFixed(1)} s`,
    );
  }
  return { voices, tempo: source.tempo };
}

/** Compiles the list of clips at `node`. Sound clips refer to the audio pack `packId`. */
export async function compileAudio(node: SourceNode, packId: string): Promise<CompiledAudio> {
  const audio: CompiledAudio = { audioClips: [], sounds: {} };
  const items = node.parseValue(z.array(z.unknown()).min(1).max(MAX_CLIP_COUNT)) ?? [];
  for (const clipNode of items.map((_item, index) => node.getChild(index))) {
    if (clipNode.keys.includes('say')) {
      const speech = clipNode.parseValue(speechSchema);
      if (speech) {
        const { say: text, ...fields } = speech;
        audio.audioClips.push({ kind: 'speech', text, ...fields });
      }
    } else {
      const source = clipNode.parseValue(soundSchema);
      const sound =
        source && (await clipNode.getChild('notes').captureProblems(() => compileSound(source)));
      if (sound) {
        const clipId = hash('sha256', JSON.stringify(sound));
        audio.sounds[clipId] = sound;
        audio.audioClips.push({
          kind: 'sound',
          label: source.label,
          alt: source.alt,
          packId,
          clipId,
        });
      }
    }
  }
  return audio;
}
