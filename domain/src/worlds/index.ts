export * from './fractalPack';
export * from './textureImage';
export * from './worldOfTheDay';
export * from './worldPacks';
