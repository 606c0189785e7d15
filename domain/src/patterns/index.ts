export * from './formulaArtPack';
export * from './lifeGrid';
export * from './lifePack';
export * from './sampleFamily';
