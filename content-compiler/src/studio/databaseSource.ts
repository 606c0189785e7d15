import { MAX_STDIN_LENGTH, type SampleDatabase } from '@tawny/domain/studio';
import { z } from 'zod';

import { createEntriesSchema, textSchema } from '../sources/sourceSchemas';

const nameSchema = z.string().regex(/^[a-z][a-z_]*$/, 'expected a name such as orbit_days');

export const rowsSchema = z.array(
  z.array(textSchema.transform((text) => (text === 'NULL' ? null : text))),
);

const tableSchema = z
  .strictObject({ columns: createEntriesSchema(nameSchema, textSchema), rows: rowsSchema.min(1) })
  .refine(({ columns, rows }) => rows.every((row) => row.length === columns.length), {
    path: ['rows'],
    error: 'expected one value for each column in every row',
  });

/** A column's declared type converts a quoted number, so every value can be written as text. */
function formatLiteral(value: string | null): string {
  return value === null ? 'NULL' : `'${value.replaceAll("'", "''")}'`;
}

function formatTable(name: string, { columns, rows }: z.infer<typeof tableSchema>): string {
  const definitions = columns.map((column) => column.join(' '));
  const tuples = rows.map((row) => `(${row.map(formatLiteral).join()})`);
  return `CREATE TABLE ${name} (${definitions.join()}); INSERT INTO ${name} VALUES ${tuples.join()};`;
}

export const databaseSourceSchema: z.ZodType<SampleDatabase> = createEntriesSchema(
  nameSchema,
  tableSchema,
)
  .transform((entries) => ({
    script: entries.map(([name, table]) => formatTable(name, table)).join('\n'),
    tables: entries.map(([name, { columns, rows }]) => ({
      name,
      columns: columns.map(([columnName]) => columnName),
      rows,
    })),
  }))
  .refine(
    ({ script }) => script.length <= MAX_STDIN_LENGTH,
    `expected tables whose SQL has at most ${MAX_STDIN_LENGTH} characters`,
  );
