import { basename } from 'node:path';

import { idSchema } from '@tawny/domain/content';
import type { TrainingTemplate } from '@tawny/domain/training';
import { z } from 'zod';

import { compileTable, type FactTable, tableSourceSchema } from './compileTable';
import { lintInstances } from './lintInstances';
import {
  compileNumericTemplate,
  NUMERIC_SOURCE_SCHEMAS,
  type NumericSource,
} from './numericTemplate';
import {
  compileTableTemplate,
  TABLE_SOURCE_SCHEMAS,
  type TableTemplateSource,
} from './tableTemplate';
import type { TemplateIdentity } from './templateFields';
import { type CompiledText, compileText, type SourceText } from '../sources/compileText';
import { convertEvaluationErrors } from '../sources/convertEvaluationErrors';
import type { SourceLocation } from '../sources/diagnostics';
import { SourceError } from '../sources/SourceError';
import type { SourceNode } from '../sources/SourceNode';

/** Leaves room for the subject's id in front. */
const MAX_SLUG_LENGTH = 60;

const fileSchema = z.strictObject({
  tables: z.record(idSchema, z.unknown()).optional(),
  templates: z.record(idSchema.max(MAX_SLUG_LENGTH), z.unknown()),
});

export interface CompiledTemplate {
  template: TrainingTemplate;
  /** The location of its `lesson` key. */
  location: SourceLocation;
}

/** Parses `node` with the schema of the task type that it has as a key. */
function parseByTaskType<Source>(
  node: SourceNode,
  schemas: Record<string, z.ZodType<Source>>,
): Source | undefined {
  const entry = Object.entries(schemas).find(([taskType]) => node.keys.includes(taskType));
  if (!entry) throw new SourceError(`expected one of the keys ${Object.keys(schemas).join(', ')}`);
  const [, schema] = entry;
  return node.parseValue(schema);
}

function compileTemplate(
  node: SourceNode,
  identity: TemplateIdentity,
  tables: Map<string, FactTable>,
): TrainingTemplate | undefined {
  if (node.keys.includes('table')) {
    const source = parseByTaskType<TableTemplateSource>(node, TABLE_SOURCE_SCHEMAS);
    return source && compileTableTemplate(source, identity, tables);
  }
  const source = parseByTaskType<NumericSource>(node, NUMERIC_SOURCE_SCHEMAS);
  return source && compileNumericTemplate(source, identity);
}

function compileValidTemplate(
  node: SourceNode,
  identity: TemplateIdentity,
  tables: Map<string, FactTable>,
): TrainingTemplate | undefined {
  return convertEvaluationErrors(() => {
    const template = compileTemplate(node, identity, tables);
    if (template) lintInstances(template);
    return template;
  });
}

async function compileTables(tablesNode: SourceNode): Promise<Map<string, FactTable>> {
  const tables = new Map<string, FactTable>();
  for (const id of tablesNode.keys) {
    const node = tablesNode.getChild(id);
    const source = node.parseValue(tableSourceSchema);
    const table = source && (await node.captureProblems(() => compileTable(source)));
    if (table) tables.set(id, table);
  }
  return tables;
}

/** Compiles one subject's file, and returns the templates whose instances are all valid. */
async function compileTemplates(root: SourceNode, subjectId: string): Promise<CompiledTemplate[]> {
  if (!root.parseValue(fileSchema)) return [];

  const tables = await compileTables(root.getChild('tables'));
  const templatesNode = root.getChild('templates');
  const templates: CompiledTemplate[] = [];
  for (const slug of templatesNode.keys) {
    const node = templatesNode.getChild(slug);
    const identity = { id: `${subjectId}-${slug}`, subjectId };
    const template = await node.captureProblems(() => compileValidTemplate(node, identity, tables));
    if (template) templates.push({ template, location: node.getChild('lesson').location });
  }
  return templates;
}

export function compileTrainingFile(source: SourceText): Promise<CompiledText<CompiledTemplate[]>> {
  return compileText(source, (root) => compileTemplates(root, basename(source.file, '.yaml')));
}

export const TRAINING_JOB = {
  moduleUrl: import.meta.url,
  processInput: compileTrainingFile,
  minParallelInputCount: 4,
};
