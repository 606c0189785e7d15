import type { Stores } from './stores';

/**
 * The stores that sync to an account. The state of each is record tables alone. Every key of its
 * `initialState` is a record type, which must be unique across these stores.
 */
export const SYNCED_STORE_NAMES = [
  'progress',
  'reviews',
  'owlProfile',
  'collection',
  'challenges',
] as const satisfies (keyof Stores)[];
