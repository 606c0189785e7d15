export * from './recordTable';
