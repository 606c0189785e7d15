import { hash } from 'node:crypto';

import type { AudioClip, AudioPack } from '@tawny/domain/content';
import { z } from 'zod';

import { encodeMp3 } from './encodeMp3';
import { INSTRUMENTS } from './instruments';
import { mixVoices } from './mixVoices';
import { parseNotes } from './parseNotes';
import type { SourceNode } from '../sources/SourceNode';
import { limitCharacters, limitWords, numberSchema, textSchema } from '../sources/sourceSchemas';

const MAX_CLIP_COUNT = 6;
const MAX_VOICE_COUNT = 8;
const MAX_NOTES_LENGTH = 2000;
const CLIP_ID_LENGTH = 12;

const instrumentSchema = z.custom<keyof typeof INSTRUMENTS>(
  (name) => typeof name === 'string' && Object.hasOwn(INSTRUMENTS, name),
  { error: ({ input }) => `expected ${Object.keys(INSTRUMENTS).join(', ')}; received "${input}"` },
);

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

export interface CompiledAudio {
  audioClips: AudioClip[];
  clips: AudioPack['clips'];
}

export function getAudioPackId(lessonId: string): string {
  return `audio-${lessonId}`;
}

function synthesiseSound(sound: z.infer<typeof soundSchema>): Promise<Buffer> {
  const voices = sound.notes.map(({ notes, instrument = sound.instrument, volume }) => ({
    ...parseNotes(notes),
    instrument: INSTRUMENTS[instrument],
    volume,
  }));
  return encodeMp3(mixVoices(voices, sound.tempo));
}

/** Compiles the list of clips at `node`. Sound clips refer to the audio pack `packId`. */
export async function compileAudio(node: SourceNode, packId: string): Promise<CompiledAudio> {
  const audio: CompiledAudio = { audioClips: [], clips: {} };
  const items = node.parseValue(z.array(z.unknown()).min(1).max(MAX_CLIP_COUNT)) ?? [];
  for (const clipNode of items.map((_item, index) => node.getChild(index))) {
    if (clipNode.keys.includes('say')) {
      const speech = clipNode.parseValue(speechSchema);
      if (speech) {
        const { say: text, ...fields } = speech;
        audio.audioClips.push({ kind: 'speech', text, ...fields });
      }
    } else {
      const sound = clipNode.parseValue(soundSchema);
      const mp3 =
        sound && (await clipNode.getChild('notes').captureProblems(() => synthesiseSound(sound)));
      if (mp3) {
        const clipId = hash('sha256', mp3).slice(0, CLIP_ID_LENGTH);
        audio.clips[clipId] = mp3.toString('base64');
        audio.audioClips.push({
          kind: 'sound',
          label: sound.label,
          alt: sound.alt,
          packId,
          clipId,
        });
      }
    }
  }
  return audio;
}
