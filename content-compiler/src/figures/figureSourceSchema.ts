import { z } from 'zod';

import { CHART_KINDS } from './charts';
import { DIAGRAM_KINDS } from './diagrams';
import { drawingKind } from './drawing/drawingKind';
import { NOTATION_KINDS } from './notation';
import { type FigureKind, type RenderFigure, textSchema } from './toolkit';
import { convertQuotes } from '../sources/prose';

const FIGURE_KINDS: Record<string, FigureKind> = {
  drawing: drawingKind,
  ...CHART_KINDS,
  ...DIAGRAM_KINDS,
  ...NOTATION_KINDS,
};

export interface FigureSource {
  /** The kind key, such as "plot". */
  kind: string;
  alt: string;
  caption?: string;
  renderLayout: RenderFigure;
}

const ALT_MESSAGE = 'expected alt text that describes the figure';

const kindShape = Object.fromEntries(
  Object.entries(FIGURE_KINDS).map(([kind, schema]) => [kind, schema.optional()]),
);

/** Parses a figure from YAML that was read with the failsafe schema: every scalar is a string. */
export const figureSourceSchema: z.ZodType<FigureSource> = z
  .strictObject({
    ...kindShape,
    alt: z.string(ALT_MESSAGE).trim().min(1, ALT_MESSAGE).transform(convertQuotes),
    caption: textSchema.transform(convertQuotes).optional(),
  })
  .transform(({ alt, caption, ...renderByKind }, context) => {
    const entries = Object.entries<RenderFigure>(renderByKind);
    const [entry] = entries;
    if (!entry || entries.length > 1) {
      const kinds = Object.keys(FIGURE_KINDS).join(', ');
      context.addIssue(`expected exactly one kind key (${kinds}), received ${entries.length}`);
      return z.NEVER;
    }
    const [kind, renderLayout] = entry;
    return { kind, alt, caption, renderLayout };
  });
