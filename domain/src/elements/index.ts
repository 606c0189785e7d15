export * from './elementPack';
export * from './getPhase';
