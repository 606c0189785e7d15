import { createIcon, type Point, type SvgElement } from '@tawny/domain/figures';
import { clampValue } from '@tawny/domain/math';

import { SourceError } from '../../../sources/SourceError';
import {
  type Box,
  clampCenterX,
  containsPoint,
  drawBlock,
  drawDot,
  drawPolyline,
  hasOverlap,
  type Label,
  listAdjacentBoxes,
  MARGIN,
  measureBlock,
  measureNote,
} from '../primitives';

const MAX_LABEL_WIDTH = 104;
const DOT_SIZE = 8;
const ICON_SIZE = 20;
/** Any distance after the first needs a leader line. */
const LABEL_DISTANCES = [3, 16, 30];
/** An overlap with one route sample costs as much as this many positions in the preference order. */
const ROUTE_OVERLAP_COST = 1.5;

export interface MapLabel {
  label: Label;
  point: Point;
}

interface MapLabels {
  /** Each has a dot or an icon. */
  places: MapLabel[];
  /** Names of seas, countries and other features that have no marker. */
  names: MapLabel[];
  /** Points along the routes, which labels avoid where they can. */
  routeSamples: Point[];
}

function getMarkerBox({ label, point }: MapLabel): Box {
  const size = label.icon ? ICON_SIZE : DOT_SIZE;
  return { ...point, width: size, height: size };
}

function drawLeader(point: Point, { x, y, width, height }: Box): SvgElement {
  const nearest = {
    x: clampValue(point.x, x - width / 2, x + width / 2),
    y: clampValue(point.y, y - height / 2, y + height / 2),
  };
  return drawPolyline([point, nearest], 'ink', 0.8);
}

export function drawMapLabels(
  { places, names, routeSamples }: MapLabels,
  frame: Box,
): SvgElement[] {
  const outliers = [...places, ...names].filter(({ point }) => !containsPoint(frame, point));
  if (outliers.length > 0) {
    throw new SourceError(
      outliers.map(
        ({ label }) =>
          `"${label.title}" is outside the map region: check its coordinates or widen region`,
      ),
    );
  }

  const occupiedBoxes = places.map(getMarkerBox);
  const reserveBox = (title: string, candidates: Box[]): Box => {
    const [best] = candidates
      .map((box, index) => ({
        box,
        cost:
          index +
          ROUTE_OVERLAP_COST *
            routeSamples.filter((sample) => containsPoint(box, sample, 1)).length,
      }))
      .filter(
        ({ box }) =>
          clampCenterX(box.x, box.width) === box.x &&
          Math.abs(box.y - frame.y) <= (frame.height - box.height) / 2 - MARGIN,
      )
      .filter(({ box }) => !occupiedBoxes.some((other) => hasOverlap(box, other, 0.5)))
      .sort((first, second) => first.cost - second.cost);
    if (!best)
      throw new SourceError(
        `map label "${title}" has no free position: use a smaller region or fewer labels`,
      );
    occupiedBoxes.push({ ...best.box, width: best.box.width + DOT_SIZE });
    return best.box;
  };

  const placeLabels = places
    .filter(({ label }) => label.title)
    .flatMap((place) => {
      const { label, point } = place;
      const block = measureBlock(
        { title: label.title, detail: label.detail },
        { maxWidth: MAX_LABEL_WIDTH, size: 12 },
      );
      const rings = LABEL_DISTANCES.map((distance) =>
        listAdjacentBoxes(point, block, distance + getMarkerBox(place).width / 2),
      );
      const box = reserveBox(label.title, rings.flat());
      const leaders = rings[0]?.includes(box) ? [] : [drawLeader(point, box)];
      return [...leaders, ...drawBlock(block, { ...box, fill: label.hue, hasHalo: true })];
    });
  const nameLabels = names.flatMap(({ label, point }) => {
    const block = measureNote(label, MAX_LABEL_WIDTH);
    const shiftedPoints = [8, 16, 24].flatMap((distance) =>
      listAdjacentBoxes(point, { width: 0, height: 0 }, distance),
    );
    const candidates = [point, ...shiftedPoints].map(({ x, y }) => ({
      x: clampCenterX(x, block.width + DOT_SIZE),
      y,
      width: block.width,
      height: block.height,
    }));
    return drawBlock(block, {
      ...reserveBox(label.title, candidates),
      fill: label.hue ?? 'muted',
      hasHalo: true,
    });
  });
  const markers = places.map(({ label: { icon, hue = 'ink' }, point }) =>
    icon
      ? createIcon(icon, { ...point, size: ICON_SIZE, color: hue })
      : drawDot(point, DOT_SIZE / 2, hue),
  );
  return [...nameLabels, ...placeLabels, ...markers];
}
