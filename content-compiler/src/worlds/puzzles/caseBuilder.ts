import { basename } from 'node:path';

import { idSchema } from '@tawny/domain/content';
import {
  CASE_INDEX_PACK,
  CASE_PICTURE_SIZE,
  describeCasePack,
  type DetectiveCase,
} from '@tawny/domain/puzzles';

import { caseSourceSchema } from './caseSource';
import { createPack, type Pack, type PackBuilder } from '../../packs/packBuilder';
import { compileSource } from '../../sources/compileSource';
import type { SourceLocation } from '../../sources/diagnostics';
import type { SourceNode } from '../../sources/SourceNode';
import { listSelectedFiles } from '../../sources/sourcePaths';
import { renderArtwork } from '../artwork/renderArtwork';
import { checkLessonIds } from '../checkLessonIds';

const CASES_DIRECTORY = 'scenes/detective';
const PICTURE_FORMAT = {
  viewBox: `0 0 ${CASE_PICTURE_SIZE} ${CASE_PICTURE_SIZE}`,
  scale: 3,
  quality: 58,
};

type CompiledCase = DetectiveCase & { order: number; lessonLocation: SourceLocation };

async function compileCase(root: SourceNode): Promise<CompiledCase | undefined> {
  const id = basename(root.location.file, '.yaml');
  if (!idSchema.safeParse(id).success) {
    root.reportProblem('expected a file name such as burst-pipe.yaml');
    return undefined;
  }
  const source = root.parseValue(caseSourceSchema);
  return (
    source &&
    root.getChild('picture').captureProblems(async () => ({
      ...source,
      id,
      lessonId: source.lesson,
      lessonLocation: root.getChild('lesson').location,
      imageUri: await renderArtwork(source.picture, PICTURE_FORMAT),
    }))
  );
}

export const caseBuilder: PackBuilder = {
  sourcePaths: [CASES_DIRECTORY],
  async buildPacks(context) {
    const cases: CompiledCase[] = [];
    const packs: Pack[] = [];
    for (const file of listSelectedFiles(context, CASES_DIRECTORY)) {
      const compiledCase = await compileSource(context, file, compileCase);
      if (compiledCase) {
        await checkLessonIds(context, [compiledCase.lessonId], compiledCase.lessonLocation);
        cases.push(compiledCase);
        packs.push(createPack(describeCasePack(compiledCase.id), compiledCase, file));
      }
    }
    if (cases.length === 0) {
      return { packs, summaryLines: [] };
    }
    cases.sort((left, right) => left.order - right.order);
    return {
      packs: [createPack(CASE_INDEX_PACK, { cases }, CASES_DIRECTORY), ...packs],
      summaryLines: [`Detective cases: ${cases.length}`],
    };
  },
};
