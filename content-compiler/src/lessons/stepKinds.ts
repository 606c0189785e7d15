import { type Step, TASK_TYPES, type TaskType } from '@tawny/domain/content';

import type { SourceNode } from '../sources/SourceNode';

/** In order of precedence, for a step with several kinds of media. */
const KIND_BY_MEDIA_KEY: [string, Step['kind']][] = [
  ['audio', 'audio'],
  ['formula', 'formula'],
  ['figure', 'graphic'],
];

export function findTaskType({ keys }: SourceNode): TaskType | undefined {
  return TASK_TYPES.find((type) => keys.includes(type));
}

export function getStepKind(stepNode: SourceNode): Step['kind'] {
  if (findTaskType(stepNode)) {
    return 'task';
  }
  return KIND_BY_MEDIA_KEY.find(([key]) => stepNode.keys.includes(key))?.[1] ?? 'text';
}
