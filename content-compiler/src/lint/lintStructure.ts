import { TASK_TYPES } from '@tawny/domain/content';

import { findTaskType } from '../lessons/stepKinds';
import { countWords } from '../sources/prose';
import type { SourceNode } from '../sources/SourceNode';

const MIN_STEP_COUNT = 8;
const MAX_STEP_COUNT = 12;
const MIN_TASK_COUNT = 4;
const MIN_TASK_TYPE_COUNT = 3;
const MAX_CONSECUTIVE_PASSIVE_COUNT = 2;
const MAX_STEP_WORD_COUNT = 60;

function lintWordCount(stepNode: SourceNode): void {
  const texts = ['text', 'reveal', ...TASK_TYPES].map((key) => stepNode.getChild(key).value);
  const wordCount = countWords(texts.filter((text) => typeof text === 'string').join(' '));
  if (wordCount > MAX_STEP_WORD_COUNT) {
    stepNode.reportProblem(
      `expected at most ${MAX_STEP_WORD_COUNT} words in prompt, text and reveal together, received ${wordCount}`,
    );
  }
}

function lintStepOrder(stepNodes: SourceNode[]): void {
  let passiveCount = 0;
  stepNodes.forEach((stepNode, index) => {
    passiveCount = findTaskType(stepNode) ? 0 : passiveCount + 1;
    if (index === 0 && passiveCount === 0) {
      stepNode.reportProblem('the first step is a scored task; use text with a reveal for a guess');
    }
    if (passiveCount === MAX_CONSECUTIVE_PASSIVE_COUNT + 1) {
      stepNode.reportProblem(
        `expected a task after ${MAX_CONSECUTIVE_PASSIVE_COUNT} consecutive steps without one`,
      );
    }
  });
}

/** Reads only keys and raw text, so these rules also apply to steps that have schema errors. */
export function lintStructure(stepsNode: SourceNode): void {
  const stepNodes = stepsNode.keys.map((stepId) => stepsNode.getChild(stepId));
  const taskTypes = stepNodes.flatMap((stepNode) => findTaskType(stepNode) ?? []);
  const typeCount = new Set(taskTypes).size;

  if (stepNodes.length < MIN_STEP_COUNT || stepNodes.length > MAX_STEP_COUNT) {
    stepsNode.reportProblem(
      `expected ${MIN_STEP_COUNT} to ${MAX_STEP_COUNT} steps, received ${stepNodes.length}`,
    );
  }
  if (taskTypes.length < MIN_TASK_COUNT) {
    stepsNode.reportProblem(
      `expected at least ${MIN_TASK_COUNT} tasks, received ${taskTypes.length}`,
    );
  }
  if (typeCount < MIN_TASK_TYPE_COUNT) {
    stepsNode.reportProblem(
      `expected at least ${MIN_TASK_TYPE_COUNT} task types, received ${typeCount}`,
    );
  }
  if (!stepNodes.some(({ keys }) => keys.includes('figure'))) {
    stepsNode.reportProblem('expected at least one figure');
  }
  lintStepOrder(stepNodes);
  stepNodes.forEach(lintWordCount);
}
