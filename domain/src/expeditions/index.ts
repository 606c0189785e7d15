export * from './expeditionAxis';
export * from './expeditionPack';
export * from './interpolateTable';
