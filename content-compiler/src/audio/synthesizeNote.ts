import { createRandom } from '@tawny/domain/random';

import type { Instrument, NoiseBurst, SinePartial } from './instruments';
import { MAX_FREQUENCY_HZ, type Glide } from './parseNotes';

export const SAMPLE_RATE_HZ = 16_000;

const VIBRATO_RATE_HZ = 5.5;
/** A note's release starts this early, so that repeated notes are heard separately. */
const ARTICULATION_GAP_SECONDS = 0.025;
const NOISE_SEED = 1;
const NOISE_RESOLUTION = 32_767;
const SILENCE_LEVEL = 1e-4;
const LIMITER_PEAK = 1.4;

/** A table lookup is several times faster than Math.sin. The size is a power of two. */
const SINE_TABLE_SIZE = 16_384;
const SINE_TABLE = Float32Array.from({ length: SINE_TABLE_SIZE }, (_value, index) =>
  Math.sin((2 * Math.PI * index) / SINE_TABLE_SIZE),
);

function getSine(cycleCount: number): number {
  return SINE_TABLE[(cycleCount * SINE_TABLE_SIZE) & (SINE_TABLE_SIZE - 1)] ?? 0;
}

/** Returns the fundamental's phase, in cycles, at each sample. A glide is linear in pitch. */
function calculatePhases(
  { startHz, endHz }: Glide,
  vibratoDepth: number,
  glideSampleCount: number,
  sampleCount: number,
): Float64Array {
  const phases = new Float64Array(sampleCount);
  const glideFactor = (endHz / startHz) ** (1 / glideSampleCount);
  let frequencyHz = startHz;
  let phase = 0;
  for (let index = 0; index < sampleCount; index++) {
    phases[index] = phase;
    const vibrato = 1 + vibratoDepth * getSine((VIBRATO_RATE_HZ * index) / SAMPLE_RATE_HZ);
    phase += (frequencyHz * vibrato) / SAMPLE_RATE_HZ;
    frequencyHz *= index < glideSampleCount ? glideFactor : 1;
  }
  return phases;
}

/** Fills `samples` with decaying white noise passed through a state-variable band-pass filter. */
function writeNoise(samples: Float32Array, { centerHz, amplitude, decayRate }: NoiseBurst): void {
  const random = createRandom(NOISE_SEED);
  const coefficient = 2 * Math.sin((Math.PI * centerHz) / SAMPLE_RATE_HZ);
  const decayFactor = Math.exp(-decayRate / SAMPLE_RATE_HZ);
  let [lowPass, bandPass, level] = [0, 0, amplitude];
  for (let index = 0; index < samples.length && level > SILENCE_LEVEL; index++) {
    const whiteNoise = random.drawInteger(-NOISE_RESOLUTION, NOISE_RESOLUTION) / NOISE_RESOLUTION;
    lowPass += coefficient * bandPass;
    bandPass += coefficient * (whiteNoise - lowPass - bandPass);
    samples[index] = bandPass * level;
    level *= decayFactor;
  }
}

function addPartial(
  samples: Float32Array,
  phases: Float64Array,
  [ratio, amplitude, decayRate]: SinePartial,
): void {
  const decayFactor = Math.exp(-decayRate / SAMPLE_RATE_HZ);
  let level = amplitude;
  for (let index = 0; index < samples.length && Math.abs(level) > SILENCE_LEVEL; index++) {
    samples[index] = (samples[index] ?? 0) + level * getSine(ratio * (phases[index] ?? 0));
    level *= decayFactor;
  }
}

/** Returns the samples of one note, including its release, by additive synthesis. */
export function synthesizeNote(
  glide: Glide,
  durationSeconds: number,
  { partials, attackSeconds, releaseSeconds, vibratoDepth = 0, noise, limiterGain }: Instrument,
): Float32Array {
  const heldSeconds = Math.max(durationSeconds - ARTICULATION_GAP_SECONDS, durationSeconds / 2);
  const sampleCount = Math.floor((heldSeconds + releaseSeconds) * SAMPLE_RATE_HZ);
  const phases = calculatePhases(glide, vibratoDepth, heldSeconds * SAMPLE_RATE_HZ, sampleCount);
  const samples = new Float32Array(sampleCount);
  if (noise) {
    writeNoise(samples, noise);
  }

  const maxRatio = MAX_FREQUENCY_HZ / Math.max(glide.startHz, glide.endHz);
  for (const partial of partials.filter(([ratio]) => ratio <= maxRatio)) {
    addPartial(samples, phases, partial);
  }

  for (let index = 0; index < sampleCount; index++) {
    const attack = Math.min(1, index / (attackSeconds * SAMPLE_RATE_HZ));
    const release = Math.min(1, (sampleCount - index) / (releaseSeconds * SAMPLE_RATE_HZ));
    const sample = (samples[index] ?? 0) * attack * release * release;
    samples[index] = limiterGain
      ? LIMITER_PEAK * Math.tanh((sample * limiterGain) / LIMITER_PEAK)
      : sample;
  }
  return samples;
}
