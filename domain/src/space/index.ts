export * from './spacePacks';
