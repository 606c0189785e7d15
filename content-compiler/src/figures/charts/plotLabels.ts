import type { Scope } from '@tawny/domain/expressions';
import { formatCoordinate, formatPolyline, getShade, type SvgElement } from '@tawny/domain/figures';

import { DOT_RADIUS, listGuidePoints, listProjectionPoints } from './annotationMarks';
import type { Frame } from './frame';
import {
  createRectangle,
  type LabelRequest,
  positionLabel,
  resamplePolyline,
  type Snapshot,
} from './labelPlacement';
import type { LegendEntry } from './legend';
import type { Plot, Series } from './plotSchema';
import { evaluatePoint, type SeriesMarks, toPixelPoint } from './seriesMarks';

const ANCHOR_FRACTIONS = [0, 0.08, 0.16, 0.25, 0.35, 0.45, 0.55, 0.65, 0.75, 0.85, 0.95];

/** The side of the square inscribed in a dot. */
const DOT_BOX_SIZE = DOT_RADIUS * Math.SQRT2;

export function createSnapshot(
  plot: Plot,
  marks: SeriesMarks[],
  frame: Frame,
  scope: Scope,
): Snapshot {
  const dashedLines = [
    ...plot.guides.map((guide) => listGuidePoints(guide, frame, [0, 1])),
    ...plot.points
      .filter((point) => point.guides)
      .map((point) => listProjectionPoints(point, frame)),
  ].map((points) => [points.map((point) => evaluatePoint(point, scope))]);
  const dots = [
    ...plot.points.filter((point) => point.dot),
    ...plot.series.flatMap((series) => (series.dots && series.points) || []),
  ].map((point) => evaluatePoint(toPixelPoint(point, frame), scope));
  return {
    scope,
    lines: [...marks.map((mark) => mark.tracePolylines(scope)), ...dashedLines].map((polylines) =>
      polylines.flatMap((polyline) => resamplePolyline(polyline, frame.area)),
    ),
    dots: dots.map((dot) => createRectangle(dot, DOT_BOX_SIZE, DOT_BOX_SIZE)),
    labels: [],
  };
}

export function positionAnnotationLabels(
  plot: Plot,
  snapshots: Snapshot[],
  frame: Frame,
): SvgElement[] {
  const requests: LabelRequest[] = [
    ...plot.points.map((point) => ({
      text: point.label ?? '',
      color: point.color,
      anchors: [toPixelPoint(point, frame)],
      isCentered: !point.dot,
    })),
    ...plot.guides.map((guide, index) => ({
      text: guide.label ?? '',
      color: guide.color,
      anchors: listGuidePoints(guide, frame, ANCHOR_FRACTIONS.slice(1)),
      lineIndex: plot.series.length + index,
    })),
  ];
  return requests
    .filter(({ text }) => text)
    .map((request) => positionLabel(request, snapshots, frame.area).element);
}

/** Returns undefined unless every labelled series is constant and has a clear position for its label. */
export function positionSeriesLabels(
  plot: Plot,
  snapshots: Snapshot[],
  frame: Frame,
): SvgElement[] | undefined {
  const elements: SvgElement[] = [];
  for (const [lineIndex, { label, color, line }] of plot.series.entries()) {
    if (!label) {
      continue;
    }
    const traces = snapshots.map(({ lines }) => lines[lineIndex] ?? []);
    const [points = []] = traces;
    if (!line || points.length === 0 || new Set(traces.map(formatPolyline)).size > 1) {
      return undefined;
    }
    const anchors = ANCHOR_FRACTIONS.flatMap(
      (fraction) => points[Math.round((points.length - 1) * (1 - fraction))] ?? [],
    ).map(({ x, y }) => ({ x: formatCoordinate(x), y: formatCoordinate(y) }));
    const { element, isClear } = positionLabel(
      { text: label, color, anchors, lineIndex },
      snapshots,
      frame.area,
    );
    if (!isClear) {
      return undefined;
    }
    elements.push(element);
  }
  return elements;
}

export function createLegendEntries({ label, color, line, dashed, dots }: Series): LegendEntry[] {
  if (!label) {
    return [];
  }
  if (line) {
    return [{ label, color, symbol: dashed ? 'dashed' : 'line' }];
  }
  return [
    dots
      ? { label, color, symbol: 'dot' }
      : { label, color: getShade(color, 'mid'), symbol: 'square' },
  ];
}
