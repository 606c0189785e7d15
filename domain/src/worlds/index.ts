export * from './fractalPack';
export * from './worldOfTheDay';
export * from './worldPacks';
