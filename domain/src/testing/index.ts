export * from './contentFactories';
