export * from './evaluateExpression';
export * from './formatNumber';
export * from './interpolateText';
export { isReservedName } from './parser';
