import { describe, expect, it } from 'vitest';

import { INSTRUMENTS } from './instruments';
import { mixVoices } from './mixVoices';
import { parseNotes } from './parseNotes';
import { SAMPLE_RATE_HZ } from './synthesizeNote';

function buildVoice(notes, instrumentName = 'sine') {
  return { ...parseNotes(notes), instrument: INSTRUMENTS[instrumentName], volume: 1 };
}

function measurePeak(samples) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

function measureLevelDb(samples) {
  const opening = samples.subarray(0, SAMPLE_RATE_HZ / 5);
  return 10 * Math.log10(opening.reduce((sum, sample) => sum + sample ** 2, 0));
}

describe('mixVoices', () => {
  it('synthesises A4 with 440 cycles a second', () => {
    const samples = mixVoices([buildVoice('A4:2')], 60).subarray(0, SAMPLE_RATE_HZ);

    const fallingEdges = samples.filter((sample, index) => sample < 0 && samples[index - 1] >= 0);

    expect(fallingEdges).toHaveLength(440);
  });

  it.each(Object.keys(INSTRUMENTS))('plays %s at an audible level', (instrumentName) => {
    expect(measurePeak(mixVoices([buildVoice('C4', instrumentName)], 100))).toBeGreaterThan(0.15);
  });

  it.each(['drum', 'clap', 'click'])('plays %s within 3 dB of the flute', (instrumentName) => {
    const [actual, expected] = [instrumentName, 'flute'].map((name) =>
      measureLevelDb(mixVoices([buildVoice('C4', name)], 100)),
    );

    expect(Math.abs(actual - expected)).toBeLessThan(3);
  });

  it('keeps loud simultaneous voices below full scale', () => {
    const voices = ['organ', 'sawtooth', 'piano'].map((name) =>
      buildVoice('ff C3+G3+C4+E4!', name),
    );

    expect(measurePeak(mixVoices(voices, 100))).toBeCloseTo(0.8);
  });

  it('keeps a quiet clip quieter than a loud one', () => {
    const [quiet, loud] = ['p A4', 'f A4'].map((notes) => mixVoices([buildVoice(notes)], 100));

    expect(measurePeak(quiet)).toBeLessThan(measurePeak(loud) / 2);
  });

  it('omits a trailing rest', () => {
    expect(mixVoices([buildVoice('A4 r:3')], 60).length / SAMPLE_RATE_HZ).toBeCloseTo(1, 1);
  });
});
