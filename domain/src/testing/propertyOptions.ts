/** fast-check parameters with a fixed seed, so that a property test gives one result on every run. */
export const PROPERTY_OPTIONS = { seed: 20260110, numRuns: 300 };
