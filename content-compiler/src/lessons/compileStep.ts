import { idSchema, type Step, TASK_TYPES, type TaskType } from '@tawny/domain/content';
import { z } from 'zod';

import type { LessonAssets } from './compileMedia';
import { findTaskType, getStepKind } from './stepKinds';
import { TASK_SOURCE_SCHEMAS } from './taskSourceSchemas';
import { lintTask } from '../lint/lintTask';
import { compileIcons } from '../sources/compileIcons';
import type { SourceNode } from '../sources/SourceNode';
import { limitCharacters, proseSchema, textSchema } from '../sources/sourceSchemas';

const passiveStepSchema = z.object({
  title: limitCharacters(60).optional(),
  text: proseSchema,
  reveal: proseSchema.optional(),
  icon: textSchema.optional(),
});
const taskStepSchema = passiveStepSchema.partial();

function reportUnknownKeys(node: SourceNode, taskType: TaskType | undefined): void {
  const knownKeys = [
    ...(taskType ? Object.keys(TASK_SOURCE_SCHEMAS[taskType].in.shape) : ['reveal', ...TASK_TYPES]),
    ...['title', 'text', 'icon', 'figure', 'formula', 'audio'],
    ...(node.keys.includes('formula') ? ['symbols', 'spoken'] : []),
  ];
  for (const key of node.keys.filter((key) => !knownKeys.includes(key))) {
    node.getChild(key).reportProblem(`unknown key; this step accepts ${knownKeys.join(', ')}`);
  }
}

/** Compiles a step without its media, and adds its icons to `assets`. */
export async function compileStep(
  node: SourceNode,
  id: string,
  assets: LessonAssets,
): Promise<Step | undefined> {
  const idError = idSchema.safeParse(id).error;
  idError?.issues.forEach(({ message }) => node.reportProblem(message));
  const taskType = findTaskType(node);
  reportUnknownKeys(node, taskType);

  const fields = node.parseValue(taskType ? taskStepSchema : passiveStepSchema);
  if (fields?.icon) {
    Object.assign(assets.icons, await compileIcons(node.getChild('icon'), [fields.icon]));
  }
  const task = taskType && node.parseValue(TASK_SOURCE_SCHEMAS[taskType]);
  if (task) {
    lintTask(node, task);
    const iconNames = Object.values(task.optionIcons ?? {});
    Object.assign(assets.icons, await compileIcons(node.getChild('icons'), iconNames));
  }

  if (idError || !fields || (taskType && !task)) {
    return undefined;
  }
  const { text: body = '', ...optionalFields } = fields;
  return { id, kind: getStepKind(node), body, ...optionalFields, task };
}
