export const NODE_SIZE = 56;
/** The next lesson's node, including its halo. */
export const NEXT_NODE_SIZE = 88;
/** The space between two rows, in which the path crosses from one node to the next. */
export const ROW_GAP = 48;
/** The widest stroke of a segment. */
export const GLOW_WIDTH = 34;

/** Distances from the centre line as fractions of the trail's width. They vary to avoid a zigzag. */
const NODE_OFFSET_RATIOS = [-0.22, 0.14, -0.17, 0.21, -0.13, 0.17];
/** Keeps room for the owl between the next lesson's node and the nearest edge. */
const NEXT_NODE_EDGE_DISTANCE = 124;
const LEFT_EDGE_NODE_X = 52;
const LEFT_EDGE_OFFSET_SCALE = 40;
/** The vertical extent of each Bézier handle, as a fraction of the curve's height. */
const HANDLE_RATIO = 0.66;

export interface NodeLayout {
  /** The centre of the node, from the trail's left edge. */
  x: number;
  size: number;
  labelSide: 'left' | 'right';
  /** The owl stands opposite the label if there is room, or else above it. */
  owlPosition: 'opposite' | 'aboveLabel';
}

export interface TrailMetrics {
  width: number;
  /** Large titles need the whole width, so all nodes move to the left edge. */
  isLargeText: boolean;
}

export interface SegmentLayout {
  /** SVG path data, in the coordinates of the row that the segment starts in. */
  pathData: string;
  /** An upper bound, which is all that a dash animation needs. */
  maxLength: number;
  /** The smallest rectangle that contains the path and its glow. */
  bounds: { left: number; top: number; width: number; height: number };
}

export function layOutNode(
  index: number,
  isNext: boolean,
  { width, isLargeText }: TrailMetrics,
): NodeLayout {
  const offsetRatio = NODE_OFFSET_RATIOS[index % NODE_OFFSET_RATIOS.length] ?? 0;
  const size = isNext ? NEXT_NODE_SIZE : NODE_SIZE;
  if (isLargeText) {
    const x = LEFT_EDGE_NODE_X + (isNext ? 0 : Math.round(offsetRatio * LEFT_EDGE_OFFSET_SCALE));
    return { x, size, labelSide: 'right', owlPosition: 'aboveLabel' };
  }
  const edgeDistance = isNext ? NEXT_NODE_EDGE_DISTANCE : size;
  const offset = Math.min(Math.abs(offsetRatio) * width, width / 2 - edgeDistance);
  const x = Math.round(width / 2 + Math.sign(offsetRatio) * offset);
  return { x, size, labelSide: offsetRatio < 0 ? 'right' : 'left', owlPosition: 'opposite' };
}

/**
 * Joins the node at the top of a row to the node of the following row. The path runs straight down
 * beside a title that is taller than its node, so it never crosses text.
 */
export function layOutSegment(
  start: NodeLayout,
  end: Pick<NodeLayout, 'x' | 'size'>,
  rowHeight: number,
): SegmentLayout {
  const startY = start.size / 2;
  const curveStartY = Math.max(rowHeight, start.size) - start.size / 2;
  const curveHeight = start.size / 2 + ROW_GAP + end.size / 2;
  const endY = curveStartY + curveHeight;
  const handleLength = Math.round(curveHeight * HANDLE_RATIO);
  const width = Math.abs(end.x - start.x);
  const height = endY - startY;
  return {
    pathData: `M${start.x} ${startY}V${curveStartY}C${start.x} ${curveStartY + handleLength} ${end.x} ${endY - handleLength} ${end.x} ${endY}`,
    maxLength: width + height,
    bounds: {
      left: Math.min(start.x, end.x) - GLOW_WIDTH / 2,
      top: startY - GLOW_WIDTH / 2,
      width: width + GLOW_WIDTH,
      height: height + GLOW_WIDTH,
    },
  };
}
