import type { FigureKind } from '../toolkit';
import { codeKind } from './code/codeKind';
import { moleculeKind } from './molecule/moleculeKind';
import { pianoKind } from './music/pianoKind';
import { staffKind } from './music/staffKind';

export const NOTATION_KINDS: Record<string, FigureKind> = {
  molecule: moleculeKind,
  staff: staffKind,
  piano: pianoKind,
  code: codeKind,
};
