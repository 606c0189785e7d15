export * from './contentFactories';
export * from './progressFactories';
export * from './propertyOptions';
