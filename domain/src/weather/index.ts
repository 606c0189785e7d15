export * from './earthPack';
export * from './weatherGrid';
