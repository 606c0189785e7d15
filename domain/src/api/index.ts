export * from './errorSchema';
