export * from './authSchemas';
export * from './errorSchema';
