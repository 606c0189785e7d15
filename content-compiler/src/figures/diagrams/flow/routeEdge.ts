import type { Point } from '@tawny/domain/figures';

import type { Box } from '../primitives';

const PORT_GAP = 1.5;
/** The straight length beside a node that holds an arrowhead. */
const ARROWHEAD_CLEARANCE = 11;
const MIN_PORT_SPACING = 9;
const MAX_PORT_SPACING = 30;

/** Ranks follow each other along `main`, and the nodes of one rank along `cross`. */
export const FLOW_AXES = {
  vertical: { main: 'y', cross: 'x', depth: 'height', breadth: 'width' },
  horizontal: { main: 'x', cross: 'y', depth: 'width', breadth: 'height' },
} as const;

type FlowAxes = (typeof FLOW_AXES)[keyof typeof FLOW_AXES];

interface EdgeRoute {
  source: Box;
  /** The edge runs straight through each: its label, or a rank that it passes. */
  waypoints: Box[];
  target: Box;
}

interface EdgeEnd {
  route: EdgeRoute;
  node: Box;
  towards: Point;
}

function listEnds(route: EdgeRoute): [EdgeEnd, EdgeEnd] {
  const { source, waypoints, target } = route;
  return [
    { route, node: source, towards: waypoints[0] ?? target },
    { route, node: target, towards: waypoints.at(-1) ?? source },
  ];
}

/** Edges on one side of a node get separate ports, or share the middle where the side is short. */
function getPort(end: EdgeEnd, allEnds: EdgeEnd[], axes: FlowAxes, distance: number): Point {
  const { main, cross, depth, breadth } = axes;
  const { node } = end;
  const getSide = ({ towards }: EdgeEnd): number => Math.sign(towards[main] - node[main]);
  const sideEnds = allEnds
    .filter((other) => other.node === node && getSide(other) === getSide(end))
    .sort((first, second) => first.towards[cross] - second.towards[cross]);
  const spacing = Math.min(MAX_PORT_SPACING, node[breadth] / (sideEnds.length + 1));
  const position =
    sideEnds.findIndex(({ route }) => route === end.route) - (sideEnds.length - 1) / 2;

  const port = { x: node.x, y: node.y };
  port[main] += getSide(end) * (node[depth] / 2 + distance);
  port[cross] += spacing < MIN_PORT_SPACING ? 0 : position * spacing;
  return port;
}

/** Returns the points of a path that leaves and enters its nodes at right angles. */
export function routeEdge(
  route: EdgeRoute,
  allRoutes: EdgeRoute[],
  axes: FlowAxes,
  isDoubleHeaded = false,
): Point[] {
  const allEnds = allRoutes.flatMap(listEnds);
  const [start, end] = listEnds(route);
  const direction = Math.sign(route.target[axes.main] - route.source[axes.main]);
  const startDistances = isDoubleHeaded ? [PORT_GAP, ARROWHEAD_CLEARANCE] : [0];
  return [
    ...startDistances.map((distance) => getPort(start, allEnds, axes, distance)),
    ...route.waypoints.flatMap((box) =>
      [-direction, direction].map((sign) => ({
        ...box,
        [axes.main]: box[axes.main] + (sign * box[axes.depth]) / 2,
      })),
    ),
    ...[ARROWHEAD_CLEARANCE, PORT_GAP].map((distance) => getPort(end, allEnds, axes, distance)),
  ];
}
