import type { Instrument } from './instruments';
import type { NoteSequence } from './parseNotes';
import { SAMPLE_RATE_HZ, synthesizeNote } from './synthesizeNote';

interface Voice extends NoteSequence {
  instrument: Instrument;
  volume: number;
}

const MASTER_GAIN = 0.55;
/** Leaves headroom for the overshoot that MP3 decoding adds. */
const MAX_PEAK = 0.8;
/** 60 dB below full scale. */
const AUDIBLE_LEVEL = 0.001;

/** Only a clip that would exceed MAX_PEAK is scaled, so dynamics stay comparable between clips. */
function limitPeak(samples: Float32Array): Float32Array {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = Math.max(peak, Math.abs(samples[index] ?? 0));
  }
  return peak > MAX_PEAK ? samples.map((sample) => (sample * MAX_PEAK) / peak) : samples;
}

function trimTrailingSilence(samples: Float32Array): Float32Array {
  const lastIndex = samples.findLastIndex((sample) => Math.abs(sample) > AUDIBLE_LEVEL);
  return lastIndex < 0 ? samples : samples.subarray(0, lastIndex + 1);
}

function addSamples(mix: Float32Array, samples: Float32Array, offset: number, gain: number): void {
  for (let index = 0; index < samples.length; index++) {
    mix[offset + index] = (mix[offset + index] ?? 0) + (samples[index] ?? 0) * gain;
  }
}

/** Returns mono samples at SAMPLE_RATE_HZ. `tempo` is in beats per minute. */
export function mixVoices(voices: Voice[], tempo: number): Float32Array {
  const beatSeconds = 60 / tempo;
  const durationSeconds = Math.max(...voices.map(({ beatCount }) => beatCount)) * beatSeconds;
  const releaseSeconds = Math.max(...voices.map(({ instrument }) => instrument.releaseSeconds));
  const mix = new Float32Array(Math.ceil((durationSeconds + releaseSeconds) * SAMPLE_RATE_HZ));
  for (const { events, instrument, volume } of voices) {
    const samplesByNote = new Map<string, Float32Array>();
    for (const { startBeat, gain, ...note } of events) {
      const key = JSON.stringify(note);
      const samples =
        samplesByNote.get(key) ?? synthesizeNote(note, note.beatCount * beatSeconds, instrument);
      samplesByNote.set(key, samples);
      const offset = Math.floor(startBeat * beatSeconds * SAMPLE_RATE_HZ);
      addSamples(mix, samples, offset, gain * volume * MASTER_GAIN);
    }
  }
  return trimTrailingSilence(limitPeak(mix));
}
