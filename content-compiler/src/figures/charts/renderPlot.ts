import { createElement, createScope, type SvgElement } from '@tawny/domain/figures';

import {
  createDashedLine,
  createDot,
  createPointDot,
  listGuidePoints,
  listProjectionPoints,
} from './annotationMarks';
import { createFrame, type Frame } from './frame';
import { appendLegend } from './legend';
import { lintPlotExpressions } from './lintPlotExpressions';
import { resolvePlotAxes } from './plotAxes';
import {
  createLegendEntries,
  createSnapshot,
  positionAnnotationLabels,
  positionSeriesLabels,
} from './plotLabels';
import type { Plot, Series } from './plotSchema';
import { createSeriesMarks, toPixelPoint } from './seriesMarks';
import { convertEvaluationErrors } from '../../sources/convertEvaluationErrors';
import { SourceError } from '../../sources/SourceError';
import { createModel } from '../interactive/modelSchema';
import { describeState, listExtremeStates, listKeyStates } from '../interactive/sliderStates';
import { createConstantScope } from '../interactive/splitTemplate';
import type { FigureLayout } from '../toolkit';

const CLIP_ID = 'area';
const MAX_HEIGHT = 480;

/** Keeps the whole stroke of a line that runs along an edge of the plot area. */
const CLIP_MARGIN = 3;

function createClipPath({ area }: Frame): SvgElement {
  const rectangle = createElement('rect', {
    x: area.left - CLIP_MARGIN,
    y: area.top - CLIP_MARGIN,
    width: area.right - area.left + 2 * CLIP_MARGIN,
    height: area.bottom - area.top + 2 * CLIP_MARGIN,
  });
  return createElement('defs', {}, [createElement('clipPath', { id: CLIP_ID }, [rectangle])]);
}

function clipToArea(element: SvgElement): SvgElement {
  return createElement(element.name, { ...element.attributes, 'clip-path': `url(#${CLIP_ID})` });
}

function createSeriesDots({ points = [], dots, color }: Series, frame: Frame): SvgElement[] {
  const style = { fill: color, r: 4.5, 'stroke-width': 1 };
  return dots
    ? points.map((point) => createDot(toPixelPoint(point, frame), frame.area, style))
    : [];
}

function layOutPlot(plot: Plot): FigureLayout {
  const model = createModel(plot);
  const problems = lintPlotExpressions(plot, createScope(model, {}));
  if (problems.length > 0) {
    throw new SourceError(problems);
  }
  const axes = resolvePlotAxes(
    plot,
    listExtremeStates(model.sliders).map((state) => createScope(model, state)),
  );
  const frame = createFrame(axes.x, axes.y, { height: plot.height, hasEqualScales: plot.equal });
  if (frame.height > MAX_HEIGHT) {
    throw new SourceError(
      `equal: expected a height of at most ${MAX_HEIGHT} px, received ${Math.ceil(frame.height)}; widen the x axis`,
    );
  }
  const constantScope = createConstantScope(model);
  const marks = plot.series.map((series) =>
    createSeriesMarks(series, axes.x, frame, constantScope),
  );

  const snapshots = listKeyStates(model.sliders).map((state) =>
    convertEvaluationErrors(
      () => createSnapshot(plot, marks, frame, createScope(model, state)),
      describeState(state),
    ),
  );
  const annotationLabels = positionAnnotationLabels(plot, snapshots, frame);
  const seriesLabels = positionSeriesLabels(plot, snapshots, frame);

  const clippedMarks = [
    ...marks.flatMap(({ fills }) => fills),
    ...plot.guides.map((guide) =>
      createDashedLine(listGuidePoints(guide, frame, [0, 1]), guide.color),
    ),
    ...plot.points
      .filter((point) => point.guides)
      .map((point) => createDashedLine(listProjectionPoints(point, frame), 'muted')),
    ...marks.flatMap(({ strokes }) => strokes),
  ];
  const template = [
    ...clippedMarks.map(clipToArea),
    ...plot.series.flatMap((series) => createSeriesDots(series, frame)),
    ...plot.points.filter((point) => point.dot).map((point) => createPointDot(point, frame)),
    ...(seriesLabels ?? []),
    ...annotationLabels,
  ];
  const layout = {
    height: frame.height,
    elements: [createClipPath(frame), ...frame.elements],
    template,
    model,
  };
  return appendLegend(layout, seriesLabels ? [] : plot.series.flatMap(createLegendEntries));
}

/** The layout evaluates the author's expressions before the lint does, so it reports their errors. */
export function renderPlot(plot: Plot): FigureLayout {
  return convertEvaluationErrors(() => layOutPlot(plot));
}
