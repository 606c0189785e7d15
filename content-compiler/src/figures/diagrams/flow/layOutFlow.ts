import { type EdgeLabel, Graph, type GraphLabel, layout, type NodeLabel } from '@dagrejs/dagre';
import type { Point, SvgElement } from '@tawny/domain/figures';
import { curveMonotoneX, curveMonotoneY } from 'd3-shape';

import {
  type Box,
  clampValue,
  drawEdge,
  drawEdgeLabel,
  drawNode,
  getBounds,
  getMaxSize,
  getNodeSize,
  measureBlock,
  measureNote,
  type Size,
  translateElements,
} from '../shared';
import type { Flow } from './parseFlow';

const PORT_GAP = 2;
const PORT_CORNER_INSET = 10;
/** The share of an edge's sideways offset by which its port leaves the middle of the node's side. */
const PORT_OFFSET_RATIO = 0.45;
const MAX_EDGE_LABEL_WIDTH = 130;

export interface FlowOptions {
  direction: 'down' | 'up' | 'right';
  maxWidth: number;
  size: number;
  paddingX: number;
}

const RANK_DIRECTIONS = { down: 'TB', up: 'BT', right: 'LR' } as const;

/** dagre aims edges at node centres, which lets them clip neighbours; ports face the next rank. */
function getPort(box: Box, towards: Point, isHorizontal: boolean): Point {
  const getOffset = (distance: number, sideLength: number): number => {
    const limit = sideLength / 2 - PORT_CORNER_INSET;
    return clampValue(distance * PORT_OFFSET_RATIO, -limit, limit);
  };
  const distanceX = towards.x - box.x;
  const distanceY = towards.y - box.y;
  return isHorizontal
    ? {
        x: box.x + Math.sign(distanceX) * (box.width / 2 + PORT_GAP),
        y: box.y + getOffset(distanceY, box.height),
      }
    : {
        x: box.x + getOffset(distanceX, box.width),
        y: box.y + Math.sign(distanceY) * (box.height / 2 + PORT_GAP),
      };
}

function isSingleChain({ nodes, edges }: Flow): boolean {
  const sourceIds = new Set(edges.map(({ sourceId }) => sourceId));
  const targetIds = new Set(edges.map(({ targetId }) => targetId));
  return [edges.length, sourceIds.size, targetIds.size].every((count) => count === nodes.size - 1);
}

export function layOutFlow(flow: Flow, options: FlowOptions): Size & { content: SvgElement } {
  const { direction, maxWidth, size, paddingX } = options;
  const isHorizontal = direction === 'right';
  const isChain = isSingleChain(flow);
  const iconPosition = isChain && !isHorizontal ? 'left' : 'top';
  const nodes = [...flow.nodes].map(([id, label]) => ({
    id,
    block: measureBlock(label, { maxWidth, size, iconPosition }),
  }));
  const edges = flow.edges.map((edge, index) => ({
    ...edge,
    key: { v: edge.sourceId, w: edge.targetId, name: String(index) },
    block: measureNote(edge.label, Math.min(maxWidth, MAX_EDGE_LABEL_WIDTH)),
  }));
  const largest = getMaxSize(nodes.map(({ block }) => block));
  const chainSize = isHorizontal ? { height: largest.height } : { width: largest.width };

  const graph = new Graph<GraphLabel, NodeLabel, EdgeLabel>({ multigraph: true });
  graph.setGraph({
    rankdir: RANK_DIRECTIONS[direction],
    nodesep: paddingX * 1.5,
    edgesep: 14,
    ranksep: isChain ? 28 : 38,
  });
  for (const { id, block } of nodes) {
    graph.setNode(id, { ...getNodeSize(isChain ? { ...block, ...chainSize } : block, paddingX) });
  }
  for (const { key, block } of edges) {
    graph.setEdge(key, { width: block.width, height: block.height, labelpos: 'c' });
  }
  layout(graph);

  const getBox = (id: string): Box => ({ x: 0, y: 0, ...graph.node(id) });
  const edgeElements: SvgElement[] = [];
  const labelElements: SvgElement[] = [];
  const { width = 0, height = 0 } = graph.graph();
  const extremePoints = [
    { x: 0, y: 0 },
    { x: width, y: height },
  ];
  for (const { key, block, style, label } of edges) {
    const { points = [], x = 0, y = 0 } = graph.edge(key);
    const bends = points.slice(1, -1);
    const source = getBox(key.v);
    const target = getBox(key.w);
    const path = [
      getPort(source, bends[0] ?? target, isHorizontal),
      ...bends,
      getPort(target, bends.at(-1) ?? source, isHorizontal),
    ];
    const curve = isHorizontal ? curveMonotoneX : curveMonotoneY;
    edgeElements.push(...drawEdge(path, curve, { ...style, color: label.hue ?? 'muted' }));
    labelElements.push(...drawEdgeLabel(block, { x, y }));
    extremePoints.push(...bends);
  }
  const nodeElements = nodes.flatMap(({ id, block }) =>
    drawNode(block, getBox(id), block.label.title.endsWith('?') ? 'yellow' : 'blue'),
  );

  // dagre's own size omits the bends of unlabelled edges.
  const bounds = getBounds(extremePoints);
  const offset = { x: bounds.width / 2 - bounds.x, y: bounds.height / 2 - bounds.y };
  return {
    ...bounds,
    content: translateElements([...edgeElements, ...labelElements, ...nodeElements], offset),
  };
}
