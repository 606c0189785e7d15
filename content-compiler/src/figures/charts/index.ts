import { barKind } from './barKind';
import { numberLineKind } from './numberLineKind';
import { plotSchema } from './plotSchema';
import { renderPlot } from './renderPlot';
import { scatterKind } from './scatterKind';
import { defineFigureKind, type FigureKind } from '../toolkit';

export const CHART_KINDS: Record<string, FigureKind> = {
  plot: defineFigureKind(plotSchema, renderPlot),
  bar: barKind,
  scatter: scatterKind,
  numberline: numberLineKind,
};
