export * from './createSeed';
export * from './hashText';
export * from './random';
