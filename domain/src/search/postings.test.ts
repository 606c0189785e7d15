import { describe, expect, it } from 'vitest';

import { decodePostings, encodePosting } from './postings';

describe('postings', () => {
  it('decode to what was encoded, at both ends of the range', () => {
    const postings = [
      { lessonIndex: 0, weight: 1 },
      { lessonIndex: 2915, weight: 15 },
    ];

    expect(decodePostings(postings.map(encodePosting).join(''))).toEqual(postings);
  });

  it('refuse a lessonIndex that does not fit', () => {
    expect(() => encodePosting({ lessonIndex: 2916, weight: 1 })).toThrow(RangeError);
  });
});
