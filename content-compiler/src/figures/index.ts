export { compileFigure } from './compileFigure';
export { type FigureSource, figureSourceSchema } from './figureSourceSchema';
export { applyFigureVariant, figureVariantSchema } from './figureVariant';
