import { describe, expect, it } from 'vitest';

import { parseNotes } from './parseNotes';

describe('parseNotes', () => {
  it.each([
    ['A4', [{ startHz: 440, startBeat: 0, beatCount: 1 }]],
    ['r:2 | 261.5Hz:1/4', [{ startHz: 261.5, startBeat: 2, beatCount: 0.25 }]],
    [
      'A3+A4:1.5',
      [
        { startHz: 220, beatCount: 1.5 },
        { startHz: 440, startBeat: 0 },
      ],
    ],
    ['A4>A5', [{ startHz: 440, endHz: 880 }]],
    ['(x r)*2', [{ startBeat: 0 }, { startBeat: 2 }]],
    ['A4. A4', [{ beatCount: 0.35 }, { startBeat: 1 }]],
  ])('parses %s', (notes, expected) => {
    expect(parseNotes(notes).events).toMatchObject(expected);
  });

  it.each(['C4 C4!', 'p C4 f C4'])('makes the second note of %s louder', (notes) => {
    const [first, second] = parseNotes(notes).events;

    expect(second.gain).toBeGreaterThan(first.gain);
  });

  it.each(['C', 'H4', 'C4:0', 'C4:1/0', '5Hz', 'r r', 'C4>D4>E4'])('rejects %s', (notes) => {
    expect(() => parseNotes(notes)).toThrow(`received "${notes}"`);
  });
});
