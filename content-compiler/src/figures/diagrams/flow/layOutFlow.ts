import { type EdgeLabel, Graph, type GraphLabel, layout, type NodeLabel } from '@dagrejs/dagre';
import type { Point, SvgElement } from '@tawny/domain/figures';
import { curveBumpX, curveBumpY } from 'd3-shape';

import {
  type Box,
  drawEdge,
  drawEdgeLabel,
  drawNode,
  getBounds,
  getMaxSize,
  getNodeSize,
  measureBlock,
  measureNote,
} from '../primitives';
import type { Flow } from './parseFlow';
import { FLOW_AXES, routeEdge } from './routeEdge';

const MAX_EDGE_LABEL_WIDTH = 130;
const CHAIN_RANK_GAP = 30;
const BRANCH_RANK_GAP = 52;
const RANK_DIRECTIONS = { down: 'TB', up: 'BT', right: 'LR' } as const;

export interface FlowOptions {
  direction: keyof typeof RANK_DIRECTIONS;
  maxWidth: number;
  size: number;
  paddingX: number;
}

function isSingleChain({ nodes, edges }: Flow): boolean {
  const sourceIds = new Set(edges.map(({ sourceId }) => sourceId));
  const targetIds = new Set(edges.map(({ targetId }) => targetId));
  return [edges.length, sourceIds.size, targetIds.size].every((count) => count === nodes.size - 1);
}

function listCorners({ x, y, width, height }: Box): Point[] {
  return [-0.5, 0.5].map((ratio) => ({ x: x + ratio * width, y: y + ratio * height }));
}

export function layOutFlow(
  flow: Flow,
  options: FlowOptions,
): { bounds: Box; elements: SvgElement[] } {
  const { direction, maxWidth, size, paddingX } = options;
  const isHorizontal = direction === 'right';
  const axes = isHorizontal ? FLOW_AXES.horizontal : FLOW_AXES.vertical;
  const isChain = isSingleChain(flow);
  const iconPosition = isChain === isHorizontal ? 'top' : 'left';
  const nodes = [...flow.nodes].map(([id, label]) => ({
    id,
    block: measureBlock(label, { maxWidth, size, iconPosition }),
  }));
  const edges = flow.edges.map((edge, index) => ({
    ...edge,
    key: { v: edge.sourceId, w: edge.targetId, name: String(index) },
    block: measureNote(edge.label, Math.min(maxWidth, MAX_EDGE_LABEL_WIDTH)),
  }));

  const graph = new Graph<GraphLabel, NodeLabel, EdgeLabel>({ multigraph: true });
  graph.setGraph({
    rankdir: RANK_DIRECTIONS[direction],
    nodesep: paddingX * 1.3,
    edgesep: 14,
    ranksep: isChain ? CHAIN_RANK_GAP : BRANCH_RANK_GAP,
  });
  const chainSize = { [axes.breadth]: getMaxSize(nodes.map(({ block }) => block))[axes.breadth] };
  for (const { id, block } of nodes) {
    graph.setNode(id, { ...getNodeSize(isChain ? { ...block, ...chainSize } : block, paddingX) });
  }
  for (const { key, block } of edges) {
    graph.setEdge(key, { width: block.width, height: block.height, labelpos: 'c' });
  }
  layout(graph);

  // dagre orders siblings from last to first, so the cross axis is mirrored. Every box also takes
  // the full depth of its rank, which keeps curves out of the ranks.
  const occupants = [
    ...graph.nodes().map((id) => graph.node(id)),
    ...graph.edges().map((key) => graph.edge(key)),
  ];
  const createBox = ({ x = 0, y = 0, width = 0, height = 0 }: Partial<Box>): Box => {
    const box = { x, y, width, height };
    const rank = occupants.filter((other) => other[axes.main] === box[axes.main]);
    box[axes.depth] = Math.max(0, ...rank.map((other) => other[axes.depth] ?? 0));
    box[axes.cross] *= -1;
    return box;
  };
  const positionedNodes = nodes.map((node) => ({ ...node, box: createBox(graph.node(node.id)) }));
  const routes = edges.flatMap((edge) => {
    const [source, target] = [edge.sourceId, edge.targetId].map(
      (id) => positionedNodes.find((node) => node.id === id)?.box,
    );
    const { points = [], ...labelBox } = graph.edge(edge.key);
    const waypoints = points
      .slice(1, -1)
      .map(createBox)
      .filter((box) => box[axes.depth] > 0);
    return source && target
      ? [{ ...edge, source, target, waypoints, labelBox: createBox(labelBox) }]
      : [];
  });
  const labeledRoutes = routes.filter(({ block }) => block.width > 0);

  const boxes = [
    ...positionedNodes.map(({ box }) => box),
    ...routes.flatMap(({ waypoints }) => waypoints),
    ...labeledRoutes.map(({ labelBox }) => labelBox),
  ];
  const curve = isHorizontal ? curveBumpX : curveBumpY;
  const elements = [
    ...routes.flatMap((route) =>
      drawEdge(routeEdge(route, routes, axes, route.style.isDoubleHeaded), curve, {
        ...route.style,
        color: route.label.hue ?? 'muted',
      }),
    ),
    ...labeledRoutes.flatMap(({ block, labelBox }) => drawEdgeLabel(block, labelBox)),
    ...positionedNodes.flatMap(({ block, box }) =>
      drawNode(block, box, block.label.title.endsWith('?') ? 'yellow' : 'blue'),
    ),
  ];
  return { bounds: getBounds(boxes.flatMap(listCorners)), elements };
}
