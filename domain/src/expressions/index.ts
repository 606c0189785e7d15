export * from './evaluateExpression';
export * from './formatNumber';
export * from './interpolateText';
export { clampValue, isReservedName, RADIANS_PER_DEGREE } from './parser';
