import { z } from 'zod';

import { parseNames, parseRow, type Row, splitCells } from './cells';
import { SourceError } from '../sources/SourceError';
import { proseSchema, textSchema } from '../sources/sourceSchemas';

const MIN_ROW_COUNT = 20;

export const tableSourceSchema = z.strictObject({
  columns: textSchema,
  /** One row a line. */
  rows: textSchema,
  /** The text of the extra column `note`, by the value of the last column. */
  notes: z.record(proseSchema, proseSchema).optional(),
  /** Each line names cells whose rows must not appear in one task. */
  similar: z.array(textSchema).default([]),
});

type TableSource = z.infer<typeof tableSourceSchema>;

export type FactTable = { cells: Row; groupIndexes: number[] }[];

function parseRows({ columns, rows, notes }: TableSource): Row[] {
  const names = parseNames(columns);
  return rows.split(/\s*\n\s*/).map((line) => {
    const row = parseRow(names, line);
    if (!notes) return row;
    const note = notes[splitCells(line).at(-1) ?? ''];
    if (note === undefined) throw new SourceError(`"notes" has no entry for the row "${line}"`);
    return { ...row, note };
  });
}

function hasCell(row: Row, text: string): boolean {
  return Object.values(row).map(String).includes(text);
}

export function compileTable(source: TableSource): FactTable {
  const rows = parseRows(source);
  const rowCount = new Set(rows.map((row) => JSON.stringify(row))).size;
  if (rowCount < MIN_ROW_COUNT) {
    throw new SourceError(`expected at least ${MIN_ROW_COUNT} distinct rows, received ${rowCount}`);
  }

  const groups = source.similar.map(splitCells);
  const unknownText = groups.flat().find((text) => !rows.some((row) => hasCell(row, text)));
  if (unknownText !== undefined) {
    throw new SourceError(`"similar" names "${unknownText}", which is in no row`);
  }
  return rows.map((cells) => ({
    cells,
    groupIndexes: groups.flatMap((group, index) =>
      group.some((text) => hasCell(cells, text)) ? index : [],
    ),
  }));
}
