export { compileFigure } from './compileFigure';
export { type FigureSource, figureSourceSchema } from './figureSourceSchema';
export { FigureError } from './toolkit';
