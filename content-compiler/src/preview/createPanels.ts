import type { Formula } from '@tawny/domain/content';
import {
  createFigureRenderer,
  createFormulaSvg,
  createSvgDocument,
  type Figure,
  FIGURE_WIDTH,
  type FigureSlider,
  formatSliderValue,
  type InteractiveFigure,
} from '@tawny/domain/figures';

import type { Panel } from './renderSheet';
import { wrapText } from '../figures/toolkit';
import type { GlyphTable } from '../formulas/simplifyElement';
import type { CompiledLesson } from '../lessons/compileLesson';

const FORMULA_FONT_SIZE = 20;
const LABEL_WIDTH = 2 * FIGURE_WIDTH;
const MAX_STAGE_PANEL_COUNT = 5;
const OTHER_POSITION_RATIO = 0.8;

function createFormulaPanel(formula: Formula, glyphs: GlyphTable, label: string): Panel {
  const { widthEm, heightEm } = formula;
  const height = heightEm * Math.min(FORMULA_FONT_SIZE, FIGURE_WIDTH / widthEm);
  return {
    labels: [label],
    height,
    layers: [createSvgDocument(`<g color="ink">${createFormulaSvg(formula, glyphs)}</g>`, height)],
  };
}

/** Returns a value most of the way from the initial one to the farther end of the range. */
function chooseOtherValue({ min, max, initialValue }: FigureSlider): number {
  const fartherEnd = max - initialValue >= initialValue - min ? max : min;
  return initialValue + OTHER_POSITION_RATIO * (fartherEnd - initialValue);
}

function createFramePanel(
  figure: InteractiveFigure,
  labels: string[],
  chooseValue: (slider: FigureSlider) => number,
): Panel {
  const values = Object.fromEntries(
    figure.sliders.map((slider) => [slider.name, chooseValue(slider)]),
  );
  const { overlaySvg, readouts } = createFigureRenderer(figure)(values);
  const settings = [
    ...figure.sliders.map(
      (slider) => `${slider.label} = ${formatSliderValue(slider, chooseValue(slider))}`,
    ),
    ...readouts.map((readout) => `${readout.label}: ${readout.text}`),
  ];
  return {
    labels: [...labels, ...wrapText(settings.join(' · '), LABEL_WIDTH)],
    height: figure.height,
    layers: [figure.svg, overlaySvg],
  };
}

function createFigurePanels(figure: Figure, label: string): Panel[] {
  const captionLines = figure.caption ? wrapText(`Caption: ${figure.caption}`, LABEL_WIDTH) : [];
  const labels = [label, ...captionLines];
  if (figure.kind === 'static') {
    return [{ labels, height: figure.height, layers: [figure.svg] }];
  }
  const stageSlider = figure.sliders.find(({ valueLabels }) => valueLabels);
  if (stageSlider?.valueLabels) {
    const length = Math.min(stageSlider.valueLabels.length, MAX_STAGE_PANEL_COUNT);
    return Array.from({ length }, (_, index) =>
      createFramePanel(figure, index === 0 ? labels : [label], (slider) =>
        slider === stageSlider
          ? Math.round((index * slider.max) / (length - 1))
          : slider.initialValue,
      ),
    );
  }
  return [
    createFramePanel(figure, labels, ({ initialValue }) => initialValue),
    createFramePanel(figure, [label], chooseOtherValue),
  ];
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
  return panels.filter(
    (panel) => panels.find(({ layers }) => layers.join() === panel.layers.join()) === panel,
  );
}
