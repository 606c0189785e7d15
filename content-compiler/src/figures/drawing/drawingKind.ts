import { z } from 'zod';

import { parseDrawing } from './parseDrawing';
import { createModel, modelSchema } from '../interactive/modelSchema';
import { defineFigureKind, numberSchema, textSchema } from '../toolkit';

const MAX_SVG_LENGTH = 50_000;

const drawingSchema = modelSchema.extend({
  height: numberSchema.pipe(z.number().min(30).max(480)).default(200),
  svg: textSchema.max(MAX_SVG_LENGTH).startsWith('<', 'expected SVG elements'),
});

export const drawingKind = defineFigureKind(drawingSchema, (drawing) => ({
  height: drawing.height,
  elements: [],
  template: parseDrawing(drawing.svg),
  model: createModel(drawing),
}));
