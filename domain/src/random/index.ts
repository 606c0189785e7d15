export * from './createSeed';
export * from './random';
