export * from './findEvents';
export * from './timeMachinePacks';
export * from './years';
