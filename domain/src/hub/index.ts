export * from './collection';
export * from './feed';
export * from './groupItems';
export * from './hubPacks';
export * from './postSchema';
export * from './readSchedule';
export * from './scene';
export * from './searchPosts';
