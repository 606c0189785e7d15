export * from './mergeRecord';
export * from './recordTables';
export * from './syncRecord';
export * from './syncReplica';
