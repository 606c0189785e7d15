export * from './contentFactories';
export * from './figureFactories';
export * from './libraryFactories';
export * from './progressFactories';
export * from './propertyOptions';
export * from './recordFactories';
export * from './worldFactories';
export * from './trainingFactories';
