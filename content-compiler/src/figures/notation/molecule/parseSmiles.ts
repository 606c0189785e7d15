import type { Point } from '@tawny/domain/figures';
import { Molecule } from 'openchemlib';

import { SourceError } from '../../../sources/SourceError';
import { getBounds, getCentroid } from '../../diagrams/primitives';

/** Above this, showing every hydrogen hides the shape of the molecule. */
const MAX_DISPLAYED_HEAVY_ATOM_COUNT = 3;
/** A structure keeps its conventional orientation unless turning it reduces its height this far. */
const MAX_HEIGHT_RATIO = 0.7;

type MoleculeStyle = 'displayed' | 'skeletal';

/** Coordinates are in bond lengths. */
export interface Atom extends Point {
  /** Empty for a carbon that is drawn as a vertex. */
  symbol: string;
  hydrogenCount: number;
  charge: number;
}

export interface Bond {
  from: Atom;
  to: Atom;
  order: number;
  wedge?: 'solid' | 'hashed';
  ringCenter?: Point;
}

export interface Structure {
  atoms: Atom[];
  bonds: Bond[];
}

const WEDGES = new Map<number, Bond['wedge']>([
  [Molecule.cBondTypeUp, 'solid'],
  [Molecule.cBondTypeDown, 'hashed'],
]);

function readMolecule(smiles: string): Molecule {
  try {
    return Molecule.fromSmiles(smiles);
  } catch (error) {
    throw new SourceError(
      `invalid SMILES "${smiles}": ${String(error).replace(/^.*(Exception|SmilesParser): /, '')}`,
    );
  }
}

/** Marked atoms keep their coordinates, so the hydrogens do not distort the skeleton. */
function addHydrogens(molecule: Molecule): void {
  const atomCount = molecule.getAllAtoms();
  for (let index = 0; index < atomCount; index++)
    molecule.setAtomMarker(index, molecule.getConnAtoms(index) > 0);
  molecule.addImplicitHydrogens();
  molecule.inventCoordinates({ keepHydrogens: true, keepMarkedAtomCoordinates: true });
}

/** Turns a structure so that it is wide rather than tall. A rotation preserves chirality. */
function orientPositions(positions: Point[]): Point[] {
  const [flattest = positions] = [-90, -60, -30, 30, 60]
    .map((degrees) => (degrees * Math.PI) / 180)
    .map((angle) =>
      positions.map(({ x, y }) => ({
        x: x * Math.cos(angle) - y * Math.sin(angle),
        y: x * Math.sin(angle) + y * Math.cos(angle),
      })),
    )
    .sort((first, second) => getBounds(first).height - getBounds(second).height);
  return getBounds(flattest).height < MAX_HEIGHT_RATIO * getBounds(positions).height
    ? flattest
    : positions;
}

export function parseSmiles(smiles: string, style?: MoleculeStyle): Structure {
  const molecule = readMolecule(smiles);
  molecule.ensureHelperArrays(Molecule.cHelperParities);
  const isDisplayed = style
    ? style === 'displayed'
    : molecule.getAtoms() <= MAX_DISPLAYED_HEAVY_ATOM_COUNT;
  if (isDisplayed) addHydrogens(molecule);
  molecule.ensureHelperArrays(Molecule.cHelperRings);

  const bondLength = molecule.getAllBonds() > 0 ? molecule.getAverageBondLength(false) : 1;
  const positions = Array.from({ length: molecule.getAllAtoms() }, (_, index) => ({
    x: molecule.getAtomX(index) / bondLength,
    y: molecule.getAtomY(index) / bondLength,
  }));
  const atoms = orientPositions(positions).map((position, index): Atom => {
    const symbol = molecule.getAtomLabel(index);
    const charge = molecule.getAtomCharge(index);
    const isVertex =
      !isDisplayed && symbol === 'C' && charge === 0 && molecule.getConnAtoms(index) > 0;
    return {
      ...position,
      symbol: isVertex ? '' : symbol,
      charge,
      hydrogenCount: isVertex ? 0 : molecule.getImplicitHydrogens(index),
    };
  });

  const ringSet = molecule.getRingSet();
  const ringIndices = Array.from({ length: ringSet.getSize() }, (_, index) => index).sort(
    (first, second) => Number(ringSet.isAromatic(second)) - Number(ringSet.isAromatic(first)),
  );
  const bonds = Array.from({ length: molecule.getAllBonds() }, (_, bondIndex): Bond[] => {
    const from = atoms[molecule.getBondAtom(0, bondIndex)];
    const to = atoms[molecule.getBondAtom(1, bondIndex)];
    const ringIndex = ringIndices.find((index) => ringSet.isBondMember(index, bondIndex));
    const ringCenter =
      ringIndex === undefined
        ? undefined
        : getCentroid(ringSet.getRingAtoms(ringIndex).flatMap((index) => atoms[index] ?? []));
    const wedge = WEDGES.get(molecule.getBondType(bondIndex));
    return from && to
      ? [{ from, to, order: molecule.getBondOrder(bondIndex), wedge, ringCenter }]
      : [];
  });
  return { atoms, bonds: bonds.flat() };
}
