import type { Formula } from '@tawny/domain/content';
import { type Figure, FIGURE_WIDTH } from '@tawny/domain/figures';

import type { Panel } from './renderSheet';
import type { GlyphTable } from '../formulas/simplifyElement';
import type { CompiledLesson } from '../lessons/compileLesson';

const FORMULA_FONT_SIZE = 20;

function createFormulaPanel(formula: Formula, glyphs: GlyphTable, label: string): Panel {
  const { body, viewBox, widthEm, heightEm, glyphIds } = formula;
  const height = heightEm * Math.min(FORMULA_FONT_SIZE, FIGURE_WIDTH / widthEm);
  const paths = glyphIds.map((id) => `<path id="${id}" d="${glyphs[id]}"/>`).join('');
  return {
    labels: [label],
    height,
    markup: `<svg viewBox="${viewBox}"><defs>${paths}</defs>${body}</svg>`,
  };
}

function createFigurePanels(figure: Figure, label: string): Panel[] {
  return [{ labels: [label], height: figure.height, markup: figure.svg }];
}

/** Returns panels for the lesson's figures and formulas. A reused one appears once. */
export function createPanels({ id, steps, glyphs }: CompiledLesson): Panel[] {
  const panels = steps.flatMap(({ id: stepId, media: { figure, formula } = {} }) => {
    const label = `${id} / ${stepId}`;
    return [
      ...(figure ? createFigurePanels(figure, label) : []),
      ...(formula ? [createFormulaPanel(formula, glyphs, label)] : []),
    ];
  });
  return panels.filter((panel) => panels.find(({ markup }) => markup === panel.markup) === panel);
}
