export * from './evaluateExpression';
export * from './formatNumber';
export * from './interpolateText';
export { clampValue, isReservedName } from './parser';
