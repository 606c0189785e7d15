import { createRequire } from 'node:module';

import { z } from 'zod';

const require = createRequire(import.meta.url);

const GROUP_COUNT = 18;
const PERIOD_ENDS = [2, 10, 18, 36, 54, 86, 118];
const SERIES_ROWS: Record<string, number> = { Lanthanide: 7, Actinide: 8 };

const measurementSchema = z.number().nullable();

const recordSchema = z.object({
  atomicNumber: z.int(),
  symbol: z.string(),
  name: z.string(),
  groupBlock: z.string(),
  electronConfiguration: z.string(),
  atomicMass: z.number(),
  electronegativity: measurementSchema,
  ionizationEnergy: measurementSchema,
  meltingPoint: measurementSchema,
  boilingPoint: measurementSchema,
  density: measurementSchema,
});

export type ElementRecord = z.infer<typeof recordSchema>;

/** Returns PubChem's table, in the order of atomic number. */
export function readElementRecords(): ElementRecord[] {
  return z.array(recordSchema).parse(require('periodic-table-data/periodicTableData.json'));
}

export function getTablePosition({ atomicNumber, symbol, groupBlock }: ElementRecord): {
  row: number;
  column: number;
} {
  const periodEnd = Math.min(...PERIOD_ENDS.filter((end) => end >= atomicNumber));
  const row = PERIOD_ENDS.indexOf(periodEnd);
  const indexInPeriod = atomicNumber - 1 - (PERIOD_ENDS[row - 1] ?? 0);
  const seriesRow = SERIES_ROWS[groupBlock];
  if (seriesRow !== undefined) {
    return { row: seriesRow, column: indexInPeriod };
  }
  const isLeftAligned = indexInPeriod < 2 && symbol !== 'He';
  return {
    row,
    column: isLeftAligned ? indexInPeriod : GROUP_COUNT - 1 - (periodEnd - atomicNumber),
  };
}

/** Sums a configuration such as "[Ar]4s2 3d6" by principal quantum number. */
export function countShellElectrons(
  { electronConfiguration }: ElementRecord,
  records: ElementRecord[],
): number[] {
  const core = records.find(({ symbol }) => electronConfiguration.startsWith(`[${symbol}]`));
  const shells = core ? countShellElectrons(core, records) : [];
  for (const [, shellNumber, electronCount] of electronConfiguration.matchAll(/(\d)[spdf](\d+)/g)) {
    const index = Number(shellNumber) - 1;
    shells[index] = (shells[index] ?? 0) + Number(electronCount);
  }
  return shells;
}
