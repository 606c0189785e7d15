import type { Point } from '@tawny/domain/figures';
import { Molecule } from 'openchemlib';

import { getBounds, getCentroid } from '../../diagrams/shared';
import { FigureError } from '../../toolkit';

/** Above this, showing every hydrogen hides the shape of the molecule. */
const MAX_DISPLAYED_HEAVY_ATOM_COUNT = 3;

export type MoleculeStyle = 'displayed' | 'skeletal';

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
    throw new FigureError(
      `invalid SMILES "${smiles}": ${String(error).replace(/^.*(Exception|SmilesParser): /, '')}`,
    );
  }
}

export function parseSmiles(smiles: string, style?: MoleculeStyle): Structure {
  const molecule = readMolecule(smiles);
  molecule.ensureHelperArrays(Molecule.cHelperParities);
  const isDisplayed = style
    ? style === 'displayed'
    : molecule.getAtoms() <= MAX_DISPLAYED_HEAVY_ATOM_COUNT;
  if (isDisplayed) {
    molecule.addImplicitHydrogens();
    molecule.inventCoordinates({ keepHydrogens: true });
  }
  molecule.ensureHelperArrays(Molecule.cHelperRings);

  const bondLength = molecule.getAllBonds() > 0 ? molecule.getAverageBondLength(false) : 1;
  const positions = Array.from({ length: molecule.getAllAtoms() }, (_, index) => ({
    x: molecule.getAtomX(index) / bondLength,
    y: molecule.getAtomY(index) / bondLength,
  }));
  const bounds = getBounds(positions);
  const atoms = positions.map(({ x, y }, index): Atom => {
    const symbol = molecule.getAtomLabel(index);
    const charge = molecule.getAtomCharge(index);
    const isVertex =
      !isDisplayed && symbol === 'C' && charge === 0 && molecule.getConnAtoms(index) > 0;
    // A rotation, unlike a reflection, preserves chirality.
    const position = bounds.height > bounds.width + 0.5 ? { x: -y, y: x } : { x, y };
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
