export * from './contentFactories';
export * from './createRecordingLogger';
export * from './dumpTables';
export * from './serverProcess';
export * from './testAccount';
export * from './testClient';
export * from './testDatabase';
export * from './testMailbox';
