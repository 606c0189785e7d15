export const INSTRUMENT_NAMES = [
  'piano',
  'pluck',
  'flute',
  'strings',
  'organ',
  'bell',
  'sine',
  'square',
  'sawtooth',
  'drum',
  'clap',
  'click',
] as const;

export type InstrumentName = (typeof INSTRUMENT_NAMES)[number];

/** A validated clip. It is synthesised and cached separately from its lesson. */
export interface Sound {
  voices: { notes: string; instrument: InstrumentName; volume: number }[];
  /** In beats per minute. */
  tempo: number;
}
