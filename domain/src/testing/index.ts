export * from './contentFactories';
export * from './figureFactories';
export * from './progressFactories';
export * from './propertyOptions';
