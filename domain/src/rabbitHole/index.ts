export * from './rabbitHolePack';
