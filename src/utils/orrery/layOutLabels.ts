import type { StagePoint } from '../worlds/stage';

/** Below, above, right and left of a marker, in order of preference. */
const DIRECTIONS = [
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
];
const LABEL_GAP = 1;

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the centre. */
type Box = StagePoint & Size;

interface Marker extends Box {
  labelSize: Size;
  isSelected: boolean;
}

function hasOverlap(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

function listLabelBoxes({ x, y, width, height, labelSize }: Marker): Box[] {
  return DIRECTIONS.map((direction) => ({
    x: x + direction.x * ((width + labelSize.width) / 2 + LABEL_GAP),
    y: y + direction.y * ((height + labelSize.height) / 2 + LABEL_GAP),
    ...labelSize,
  }));
}

/**
 * Returns the centre of each marker's label, clear of `obstacle`, all markers and the other labels.
 * A label without such a position is undefined, unless its marker is selected.
 */
export function layOutLabels(markers: Marker[], obstacle: Box): (StagePoint | undefined)[] {
  const occupiedBoxes = [obstacle, ...markers];

  function reserveLabelBox(marker: Marker): Box | undefined {
    const candidates = listLabelBoxes(marker);
    const freeBox = candidates.find(
      (box) => !occupiedBoxes.some((other) => hasOverlap(box, other)),
    );
    const labelBox = freeBox ?? (marker.isSelected ? candidates[0] : undefined);
    if (labelBox) {
      occupiedBoxes.push(labelBox);
    }
    return labelBox;
  }

  const selectedMarker = markers.find(({ isSelected }) => isSelected);
  const selectedBox = selectedMarker && reserveLabelBox(selectedMarker);
  return markers.map((marker) =>
    marker === selectedMarker ? selectedBox : reserveLabelBox(marker),
  );
}
