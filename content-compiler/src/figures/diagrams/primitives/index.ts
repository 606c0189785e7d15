export * from './edges';
export * from './geometry';
export * from './labelBlock';
export * from './labelPlacement';
export * from './sourceSyntax';
