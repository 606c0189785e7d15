import { hash } from 'node:crypto';

import { encodeMp3 } from './encodeMp3';
import { INSTRUMENTS } from './instruments';
import { mixVoices } from './mixVoices';
import { parseNotes } from './parseNotes';
import type { Sound } from './sound';

const CLIP_ID_LENGTH = 12;

export interface RenderedSound {
  /** A hash of the MP3 data, so that a device never plays an outdated file of the same id. */
  clipId: string;
  base64Mp3: string;
}

export async function renderSound({ voices, tempo }: Sound): Promise<RenderedSound> {
  const parsedVoices = voices.map(({ notes, instrument, volume }) => ({
    ...parseNotes(notes),
    instrument: INSTRUMENTS[instrument],
    volume,
  }));
  const mp3 = await encodeMp3(mixVoices(parsedVoices, tempo));
  return {
    clipId: hash('sha256', mp3).slice(0, CLIP_ID_LENGTH),
    base64Mp3: mp3.toString('base64'),
  };
}

export const SOUND_JOB = { moduleUrl: import.meta.url, processInput: renderSound };
