import { isReservedName } from '@tawny/domain/expressions';

import { convertQuotes } from '../sources/prose';
import { SourceError } from '../sources/SourceError';
import { numberSchema } from '../sources/sourceSchemas';

export type Row = Record<string, string | number>;

const NAME_PATTERN = /^[a-z]\w*$/i;
const DIGIT_STRING_PATTERN = /^0\d/;

export function splitCells(line: string): string[] {
  return line.split('|').map((cell) => convertQuotes(cell.trim()));
}

/** Parses "name | mass" into names that expressions can use. */
export function parseNames(line: string): string[] {
  const names = splitCells(line);
  const invalidName = names.find((name) => !NAME_PATTERN.test(name) || isReservedName(name));
  if (invalidName !== undefined) {
    throw new SourceError(`"${invalidName}" is reserved or is not a single word`);
  }
  return names;
}

function parseCell(cell: string): string | number {
  return DIGIT_STRING_PATTERN.test(cell) ? cell : (numberSchema.safeParse(cell).data ?? cell);
}

export function parseRow(names: string[], line: string): Row {
  const cells = splitCells(line);
  if (cells.length !== names.length || cells.includes('')) {
    throw new SourceError(`expected a cell for each of ${names.join(', ')}, received "${line}"`);
  }
  return Object.fromEntries(cells.map((cell, index) => [names[index], parseCell(cell)]));
}
