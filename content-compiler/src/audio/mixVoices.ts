import type { Instrument } from './instruments';
import type { NoteSequence } from './parseNotes';
import { SAMPLE_RATE_HZ, synthesiseNote } from './synthesiseNote';
import { SourceError } from '../sources/diagnostics';

export interface Voice extends NoteSequence {
  instrument: Instrument;
  volume: number;
}

const MAX_CLIP_SECONDS = 20;
const MASTER_GAIN = 0.55;
/** Leaves headroom for the overshoot that MP3 decoding adds. */
const MAX_PEAK = 0.8;

/** Only a clip that would exceed MAX_PEAK is scaled, so dynamics stay comparable between clips. */
function limitPeak(samples: Float32Array): Float32Array {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return peak > MAX_PEAK ? samples.map((sample) => (sample * MAX_PEAK) / peak) : samples;
}

/** Returns mono samples at SAMPLE_RATE_HZ. `tempo` is in beats per minute. */
export function mixVoices(voices: Voice[], tempo: number): Float32Array {
  const beatSeconds = 60 / tempo;
  const durationSeconds = Math.max(...voices.map(({ beatCount }) => beatCount)) * beatSeconds;
  if (durationSeconds > MAX_CLIP_SECONDS) {
    throw new SourceError(
      `expected a clip of at most ${MAX_CLIP_SECONDS} s, received ${durationSeconds.toFixed(1)} s`,
    );
  }

  const releaseSeconds = Math.max(...voices.map(({ instrument }) => instrument.releaseSeconds));
  const mix = new Float32Array(Math.ceil((durationSeconds + releaseSeconds) * SAMPLE_RATE_HZ));
  for (const { events, instrument, volume } of voices) {
    for (const event of events) {
      const offset = Math.floor(event.startBeat * beatSeconds * SAMPLE_RATE_HZ);
      synthesiseNote(event, event.beatCount * beatSeconds, instrument).forEach((sample, index) => {
        mix[offset + index] = (mix[offset + index] ?? 0) + sample * volume * MASTER_GAIN;
      });
    }
  }
  return limitPeak(mix);
}
