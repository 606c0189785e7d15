import { basename } from 'node:path';

import type { Step, StepMedia } from '@tawny/domain/content';
import { z } from 'zod';

import { compileMedia, type LessonAssets } from './compileMedia';
import { compileStep } from './compileStep';
import { lintStructure } from '../lint/lintStructure';
import { type CompiledText, compileText, type SourceText } from '../sources/compileText';
import type { SourceLocation } from '../sources/diagnostics';
import { splitSentences } from '../sources/prose';
import type { SourceNode } from '../sources/SourceNode';
import { limitCharacters, limitWords } from '../sources/sourceSchemas';

const lessonSourceSchema = z.strictObject({
  takeaway: limitWords(35).refine(
    (text) => splitSentences(text).length === 1,
    'expected one sentence',
  ),
  keywords: z.array(limitCharacters(40)).min(3).max(12),
  steps: z.record(z.string(), z.unknown()),
});

export interface CompiledStep extends Step {
  location: SourceLocation;
  media?: StepMedia;
}

export interface CompiledLesson extends LessonAssets {
  id: string;
  takeaway: string;
  keywords: string[];
  steps: CompiledStep[];
}

/** Reports every problem of a lesson file, and returns the parts that compile. */
async function compileLesson(root: SourceNode, id: string): Promise<CompiledLesson> {
  const { takeaway = '', keywords = [] } = root.parseValue(lessonSourceSchema) ?? {};
  const stepsNode = root.getChild('steps');
  lintStructure(stepsNode);

  const assets: LessonAssets = { glyphs: {}, icons: {}, sounds: {}, figureKinds: [] };
  const mediaByStepId = await compileMedia(stepsNode, id, assets);
  const steps: CompiledStep[] = [];
  for (const stepId of new Set(stepsNode.keys)) {
    const stepNode = stepsNode.getChild(stepId);
    const step = await compileStep(stepNode, stepId, assets);
    if (step) {
      steps.push({ ...step, location: stepNode.location, media: mediaByStepId.get(stepId) });
    }
  }
  return { id, takeaway, keywords, steps, ...assets };
}

export function compileLessonFile(source: SourceText): Promise<CompiledText<CompiledLesson>> {
  return compileText(source, (root) => compileLesson(root, basename(source.file, '.yaml')));
}

export const LESSON_JOB = { moduleUrl: import.meta.url, processInput: compileLessonFile };
