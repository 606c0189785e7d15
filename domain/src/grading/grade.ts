export const MAX_INPUT_LENGTH = 200;

export type InvalidReason =
  /** Nothing is typed or selected. */
  | 'empty'
  /** The text is longer than `MAX_INPUT_LENGTH`. */
  | 'tooLong'
  /** The input does not use the task's options, or leaves an item out. */
  | 'incomplete'
  | 'notANumber'
  /** `3e` or `3×10^`. */
  | 'incompleteExponent'
  /** `1,2,3`, or `1.500` in a locale that gives the full stop no meaning. */
  | 'ambiguousSeparator'
  /** The number is followed by text other than the task's unit. */
  | 'unexpectedUnit'
  /** `1/0` or `1e999`. */
  | 'notFinite';

export type Grade =
  | {
      status: 'correct';
      /** Set when a gap was accepted despite its diacritics: the spelling to show. */
      correctSpelling?: string;
    }
  | { status: 'incorrect' }
  | { status: 'invalid'; reason: InvalidReason };
