import type { FigureModel, SvgElement } from '@tawny/domain/figures';
import type { z } from 'zod';

/** The content of a view box that is `FIGURE_WIDTH` wide. */
export interface FigureLayout {
  height: number;
  elements: SvgElement[];
  /** Drawn over `elements`. It may hold shorthand elements and `{expressions}` of `model`. */
  template?: SvgElement[];
  model?: FigureModel;
}

export type RenderFigure = () => FigureLayout | Promise<FigureLayout>;

/** Parses the value of a kind key into the function that renders it. */
export type FigureKind = z.ZodType<RenderFigure>;

/** `renderLayout` throws `SourceError` for data that passes `schema` but cannot be drawn. */
export function defineFigureKind<Data>(
  schema: z.ZodType<Data>,
  renderLayout: (data: Data) => ReturnType<RenderFigure>,
): FigureKind {
  return schema.transform((data) => () => renderLayout(data));
}
