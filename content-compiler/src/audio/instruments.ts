import type { InstrumentName } from './sound';

/** One sine component: its frequency as a multiple of the note's, and its decay rate per second. */
export type SinePartial = [ratio: number, amplitude: number, decayRate: number];

export interface NoiseBurst {
  centerHz: number;
  amplitude: number;
  decayRate: number;
}

export interface Instrument {
  partials: SinePartial[];
  attackSeconds: number;
  /** The fade after the note's written end. */
  releaseSeconds: number;
  /** The peak frequency deviation, as a fraction of the frequency. */
  vibratoDepth?: number;
  noise?: NoiseBurst;
  /** Gain into a soft limiter, which makes a short hit louder without raising its peak. */
  limiterGain?: number;
}

const WAVEFORM_HARMONICS = Array.from({ length: 32 }, (_value, index) => index + 1);
const SUSTAINED = { attackSeconds: 0.015, releaseSeconds: 0.03 };

/** Each harmonic decays faster than the one below it by `decayRateStep`, as on a string. */
function createHarmonics(amplitudes: number[], decayRate = 0, decayRateStep = 0): SinePartial[] {
  return amplitudes
    .map((amplitude, index): SinePartial => [
      index + 1,
      amplitude,
      decayRate + index * decayRateStep,
    ])
    .filter(([, amplitude]) => amplitude !== 0);
}

/** A stiff string's upper partials are slightly sharp. */
function stretchPartial([ratio, amplitude, decayRate]: SinePartial): SinePartial {
  return [ratio * Math.sqrt(1 + 0.0003 * (ratio ** 2 - 1)), amplitude, decayRate];
}

export const INSTRUMENTS = {
  piano: {
    // The hammer's bright, short sound lies over a quieter, long one.
    partials: [
      ...createHarmonics([0.5, 0.36, 0.2, 0.15, 0.11, 0.07, 0.04, 0.01, 0.03, 0.02], 3.5, 0.8),
      ...createHarmonics([0.3, 0.17, 0.09, 0.05, 0.03], 0.6, 0.25),
    ].map(stretchPartial),
    attackSeconds: 0.004,
    releaseSeconds: 0.14,
    noise: { centerHz: 700, amplitude: 0.3, decayRate: 90 },
  },
  pluck: {
    partials: createHarmonics(
      [0.6, 0.48, 0.32, 0.15, 0, -0.1, -0.13, -0.11, -0.06, 0, 0.05, 0.06],
      2.2,
      1.7,
    ),
    attackSeconds: 0.002,
    releaseSeconds: 0.12,
    noise: { centerHz: 2500, amplitude: 0.2, decayRate: 180 },
  },
  flute: {
    partials: createHarmonics([0.65, 0.2, 0.1, 0.03, 0.01]),
    attackSeconds: 0.06,
    releaseSeconds: 0.05,
    vibratoDepth: 0.003,
    noise: { centerHz: 2000, amplitude: 0.04, decayRate: 3 },
  },
  strings: {
    partials: createHarmonics([
      0.5, -0.3, 0.22, 0.13, -0.14, 0.09, 0.08, -0.06, 0.04, 0.03, -0.02, 0.015,
    ]),
    attackSeconds: 0.09,
    releaseSeconds: 0.12,
    vibratoDepth: 0.005,
    noise: { centerHz: 3000, amplitude: 0.02, decayRate: 2 },
  },
  organ: { ...SUSTAINED, partials: createHarmonics([0.45, 0.33, 0.18, 0.2, 0, 0.09, 0, 0.1]) },
  bell: {
    partials: [
      [0.5, 0.2, 0.9],
      [1, 0.55, 1.3],
      [1.2, 0.16, 2.2],
      [1.5, 0.08, 2.8],
      [2, 0.3, 2.4],
      [3, 0.16, 4],
      [4.1, 0.1, 6],
      [5.4, 0.06, 9],
    ],
    attackSeconds: 0.002,
    releaseSeconds: 1,
  },
  sine: { ...SUSTAINED, partials: createHarmonics([0.75]) },
  square: {
    ...SUSTAINED,
    partials: createHarmonics(WAVEFORM_HARMONICS.map((ratio) => (0.55 * (ratio % 2)) / ratio)),
  },
  sawtooth: {
    ...SUSTAINED,
    partials: createHarmonics(WAVEFORM_HARMONICS.map((ratio) => 0.5 / ratio)),
  },
  drum: {
    // The modes of a circular membrane.
    partials: [
      [1, 0.7, 13],
      [1.59, 0.35, 18],
      [2.14, 0.25, 24],
      [2.92, 0.18, 32],
    ],
    limiterGain: 3.2,
    attackSeconds: 0.001,
    releaseSeconds: 0.2,
    noise: { centerHz: 900, amplitude: 0.9, decayRate: 55 },
  },
  clap: {
    partials: [],
    limiterGain: 5,
    attackSeconds: 0.002,
    releaseSeconds: 0.1,
    noise: { centerHz: 1400, amplitude: 2, decayRate: 32 },
  },
  click: {
    partials: [
      [4.5, 0.9, 50],
      [7.3, 0.35, 110],
    ],
    limiterGain: 5,
    attackSeconds: 0.0005,
    releaseSeconds: 0.05,
  },
} satisfies Record<InstrumentName, Instrument>;
