export * from './bodyPosition';
export * from './planetOrbits';
export * from './skyPacks';
export * from './vectors';
