export { compileFigure } from './compileFigure';
export { type FigureSource, figureSourceSchema } from './figureSourceSchema';
export { rasteriseSvg } from './rasterise';
export { FigureError } from './toolkit';
