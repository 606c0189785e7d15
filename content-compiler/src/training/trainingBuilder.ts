import { basename } from 'node:path';

import { TASK_TYPES } from '@tawny/domain/content';
import { describeTrainingPack } from '@tawny/domain/training';

import { type CompiledTemplate, TRAINING_JOB } from './compileTemplates';
import { INSTANCE_COUNT } from './lintInstances';
import { loadCurriculum, type PlannedCourse } from '../catalogue/loadCurriculum';
import { createPack, type Pack, type PackBuilder } from '../packs/packBuilder';
import { compileSources } from '../sources/compileSource';
import type { Diagnostic } from '../sources/diagnostics';
import { listSelectedFiles } from '../sources/sourcePaths';

const TRAINING_DIRECTORY = 'training';

function lintLessonId(
  { template: { subjectId, lessonId }, location }: CompiledTemplate,
  courses: PlannedCourse[],
): Diagnostic[] {
  const isPlanned = courses.some(
    (course) => course.subjectId === subjectId && course.lessons.some(([id]) => id === lessonId),
  );
  const message = `no lesson of the subject "${subjectId}" has the id "${lessonId}"`;
  return isPlanned ? [] : [{ ...location, message }];
}

function summarizeTemplates(entries: CompiledTemplate[]): string {
  const counts = TASK_TYPES.map(
    (type) => `${entries.filter(({ template }) => template.taskType === type).length} ${type}`,
  );
  return `Training templates: ${entries.length} (${counts.join(', ')}), each checked with ${INSTANCE_COUNT} seeds`;
}

export const trainingBuilder: PackBuilder = {
  sourcePaths: [TRAINING_DIRECTORY],
  async buildPacks(context) {
    const { subjects, courses } = await loadCurriculum(context);
    const files = listSelectedFiles(context, TRAINING_DIRECTORY);
    const entriesByFile = await compileSources(context, files, TRAINING_JOB);

    const packs: Pack[] = [];
    for (const [file, entries] of entriesByFile) {
      const subject = subjects.find(({ id }) => basename(file) === `${id}.yaml`);
      if (subject) {
        const templates = entries.map(({ template }) => template);
        packs.push(createPack(describeTrainingPack(subject.id), { templates }, file));
        context.diagnostics.push(...entries.flatMap((entry) => lintLessonId(entry, courses)));
      } else {
        const message = 'expected <subjectId>.yaml for a valid subject';
        context.diagnostics.push({ file, line: 1, message });
      }
    }
    const allEntries = [...entriesByFile.values()].flat();
    return { packs, summaryLines: files.length > 0 ? [summarizeTemplates(allEntries)] : [] };
  },
};
