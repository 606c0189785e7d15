export * from './contentFactories';
export * from './progressFactories';
