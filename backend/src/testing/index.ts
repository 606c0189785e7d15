export * from './contentFactories';
export * from './serverProcess';
export * from './testClient';
export * from './testDatabase';
