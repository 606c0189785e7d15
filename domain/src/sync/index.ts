export * from './mergeRecord';
export * from './syncRecord';
export * from './syncReplica';
