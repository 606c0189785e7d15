import { describe, expect, it } from 'vitest';

import { calculatePostingLength, decodePostings, encodePosting } from './postings';

describe('postings', () => {
  it.each([1, 2916, 2917, 104_977])('decode to what was encoded for %i lessons', (lessonCount) => {
    const postingLength = calculatePostingLength(lessonCount);
    const postings = [
      { lessonIndex: 0, weight: 1 },
      { lessonIndex: lessonCount - 1, weight: 15 },
    ];

    const text = postings.map((posting) => encodePosting(posting, postingLength)).join('');

    expect(decodePostings(text, postingLength)).toEqual(postings);
  });

  it('keep the encoding of pack format 1', () => {
    expect(decodePostings('00ae2n', calculatePostingLength(1140))).toEqual([
      { lessonIndex: 0, weight: 10 },
      { lessonIndex: 1139, weight: 15 },
    ]);
  });
});
