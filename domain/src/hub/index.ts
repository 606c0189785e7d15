export * from './hubPacks';
export * from './postSchema';
export * from './scene';
