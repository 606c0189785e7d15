export * from './applyPlacement';
export * from './placementBands';
export * from './placementTest';
