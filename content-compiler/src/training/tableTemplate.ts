import { type FactRow, renderText, type TableTemplate } from '@tawny/domain/training';
import { z } from 'zod';

import type { Row } from './cells';
import type { FactTable } from './compileTable';
import { commonShape, separationSchema, sortShape, type TemplateIdentity } from './templateFields';
import { parseDate } from '../figures/diagrams/timeline/parseDate';
import { SourceError } from '../sources/SourceError';
import { proseSchema, textSchema } from '../sources/sourceSchemas';

/** `answer` and `item` name columns. */
const baseSchema = z.strictObject({ ...commonShape, table: textSchema, answer: textSchema });
const arrangementSchema = baseSchema.extend({ item: textSchema });

export const TABLE_SOURCE_SCHEMAS = {
  tap: baseSchema.extend({ tap: proseSchema }),
  gap: baseSchema.extend({ gap: proseSchema }),
  match: arrangementSchema.extend({ match: proseSchema }),
  sort: arrangementSchema.extend(sortShape),
  timeline: arrangementSchema.extend({ timeline: proseSchema, separation: separationSchema }),
};

export type TableTemplateSource = z.infer<
  (typeof TABLE_SOURCE_SCHEMAS)[keyof typeof TABLE_SOURCE_SCHEMAS]
>;

function getRowTextTemplate(source: TableTemplateSource): string {
  if ('tap' in source) return source.tap;
  return 'gap' in source ? source.gap : `{${source.item}}`;
}

function getSortKey(source: TableTemplateSource, cells: Row): number {
  if (!('separation' in source)) return 0;
  const cell = cells[source.answer];
  const isTimeline = 'timeline' in source;
  const sortKey = isTimeline ? parseDate(String(cell)) : cell;
  if (typeof sortKey !== 'number') {
    const expected = isTimeline ? 'a date' : 'a number';
    throw new SourceError(`expected ${expected} in column "${source.answer}", received "${cell}"`);
  }
  return sortKey;
}

/** Renders every row's texts, so that the app only has to draw rows. */
export function compileTableTemplate(
  source: TableTemplateSource,
  identity: TemplateIdentity,
  tables: Map<string, FactTable>,
): TableTemplate {
  const table = tables.get(source.table);
  if (!table) throw new SourceError(`no valid table has the id "${source.table}"`);

  const rows = table.map(({ cells, groupIndexes }): FactRow => ({
    text: renderText(getRowTextTemplate(source), cells),
    value: renderText(`{${source.answer}}`, cells),
    sortKey: getSortKey(source, cells),
    explanation: renderText(source.why, cells),
    groupIndexes,
  }));
  const { lesson: lessonId, hint } = source;
  const base = { ...identity, kind: 'table' as const, lessonId, hint, rows };
  if ('sort' in source) {
    const { sort: prompt, separation, ends: endLabels } = source;
    return { ...base, taskType: 'sort', prompt, separation, endLabels };
  }
  if ('timeline' in source) {
    const { timeline: prompt, separation } = source;
    return { ...base, taskType: 'timeline', prompt, separation };
  }
  if ('match' in source) return { ...base, taskType: 'match', prompt: source.match };
  return { ...base, taskType: 'tap' in source ? 'tap' : 'gap' };
}
