export * from './arrow';
export * from './figureSchema';
export * from './palette';
export * from './svgElement';
export * from './text';
