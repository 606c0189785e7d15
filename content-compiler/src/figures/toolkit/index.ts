export * from './figureKind';
export * from './parseSvg';
export * from './scalarSchemas';
export * from './textMetrics';
