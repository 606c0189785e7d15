import {
  createElement,
  createText,
  formatPolyline,
  getDistance,
  movePoint,
  type Point,
  type SvgElement,
  type TextStyle,
} from '@tawny/domain/figures';

import type { Atom, Bond, Structure } from './parseSmiles';
import { type Box, drawPolyline, getBounds, sumValues } from '../../diagrams/primitives';
import { measureText } from '../../toolkit';

const ELEMENT_COLORS: Record<string, string> = {
  O: 'red',
  N: 'blue',
  S: 'yellow',
  P: 'orange',
  F: 'green',
  Cl: 'green',
  Br: 'brown',
  I: 'purple',
  C: 'ink',
  H: 'muted',
};
const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const BOND_WIDTH = 1.5;
const BOND_SPACING = 4;
const WEDGE_HALF_WIDTH = 3;
const HASH_RATIOS = [0.2, 0.4, 0.6, 0.8, 1];

export interface StructureScale {
  bondLength: number;
  fontSize: number;
}

function scalePoint({ x, y }: Point, factor: number): Point {
  return { x: x * factor, y: y * factor };
}

function drawBond(bond: Bond, { bondLength, fontSize }: StructureScale): SvgElement[] {
  const from = scalePoint(bond.from, bondLength);
  const to = scalePoint(bond.to, bondLength);
  const length = getDistance(from, to);
  const normal = { x: (from.y - to.y) / length, y: (to.x - from.x) / length };
  const offsetPoint = ({ x, y }: Point, distance: number): Point => ({
    x: x + normal.x * distance,
    y: y + normal.y * distance,
  });
  const getClearance = ({ symbol }: Atom): number =>
    symbol ? fontSize * (0.5 + 0.1 * symbol.length) : 0;
  const start = movePoint(from, to, getClearance(bond.from));
  const end = movePoint(to, from, getClearance(bond.to));
  const drawLine = (points: Point[], distance: number): SvgElement =>
    drawPolyline(
      points.map((point) => offsetPoint(point, distance)),
      'ink',
      BOND_WIDTH,
    );

  if (bond.wedge === 'solid') {
    const corners = [
      start,
      offsetPoint(end, WEDGE_HALF_WIDTH),
      offsetPoint(end, -WEDGE_HALF_WIDTH),
    ];
    return [createElement('path', { d: `${formatPolyline(corners)}Z`, fill: 'ink' })];
  }
  if (bond.wedge === 'hashed') {
    return HASH_RATIOS.map((ratio) => {
      const center = movePoint(start, end, ratio * getDistance(start, end));
      return drawPolyline(
        [1, -1].map((sign) => offsetPoint(center, sign * ratio * WEDGE_HALF_WIDTH)),
        'ink',
        1.2,
      );
    });
  }
  if (bond.order === 2 && bond.ringCenter) {
    const side = Math.sign(
      (bond.ringCenter.x - bond.from.x) * normal.x + (bond.ringCenter.y - bond.from.y) * normal.y,
    );
    const inset = BOND_SPACING * 0.7;
    const innerLine = [
      bond.from.symbol ? start : movePoint(from, to, inset),
      bond.to.symbol ? end : movePoint(to, from, inset),
    ];
    return [drawLine([start, end], 0), drawLine(innerLine, side * BOND_SPACING)];
  }
  const lineCount = Math.max(1, bond.order);
  return Array.from({ length: lineCount }, (_, index) =>
    drawLine([start, end], (index - (lineCount - 1) / 2) * BOND_SPACING),
  );
}

function formatCount(count: number, digits: string): string {
  return count > 1 ? digits.charAt(count) : '';
}

/** Centres the symbol on the atom and writes its hydrogens and charge on the side away from its bonds. */
function layOutAtom(
  atom: Atom,
  bonds: Bond[],
  style: TextStyle,
): { text: string; offsetX: number } {
  const neighbors = bonds
    .filter(({ from, to }) => from === atom || to === atom)
    .map(({ from, to }) => (from === atom ? to : from));
  const hasBondsOnRight = sumValues(neighbors.map(({ x }) => x - atom.x)) > 0.1;
  const hasLeadingHydrogens =
    neighbors.length > 0 ? hasBondsOnRight : /^(O|S|F|Cl|Br|I)$/.test(atom.symbol);
  const hydrogens =
    atom.hydrogenCount > 0 ? `H${formatCount(atom.hydrogenCount, SUBSCRIPT_DIGITS)}` : '';
  const sign = atom.charge > 0 ? '⁺' : '⁻';
  const charge =
    atom.charge === 0 ? '' : formatCount(Math.abs(atom.charge), SUPERSCRIPT_DIGITS) + sign;
  const prefix = (hasBondsOnRight ? charge : '') + (hasLeadingHydrogens ? hydrogens : '');
  const suffix = (hasLeadingHydrogens ? '' : hydrogens) + (hasBondsOnRight ? '' : charge);
  return {
    text: prefix + atom.symbol + suffix,
    offsetX: -measureText(prefix, style) - measureText(atom.symbol, style) / 2,
  };
}

export function drawStructure(
  { atoms, bonds }: Structure,
  scale: StructureScale,
): { bounds: Box; elements: SvgElement[] } {
  const style: TextStyle = { size: scale.fontSize, font: 'bold' };
  const elements = bonds.flatMap((bond) => drawBond(bond, scale));
  const extremePoints = atoms.map((atom) => scalePoint(atom, scale.bondLength));
  for (const atom of atoms.filter(({ symbol }) => symbol)) {
    const { text, offsetX } = layOutAtom(atom, bonds, style);
    const { x, y } = scalePoint(atom, scale.bondLength);
    const left = x + offsetX;
    const halfHeight = scale.fontSize * 0.6;
    elements.push(
      createText(text, {
        ...style,
        x: left,
        y,
        anchor: 'start',
        fill: ELEMENT_COLORS[atom.symbol] ?? 'teal',
      }),
    );
    extremePoints.push(
      { x: left, y: y - halfHeight },
      { x: left + measureText(text, style), y: y + halfHeight },
    );
  }
  return { bounds: getBounds(extremePoints), elements };
}
