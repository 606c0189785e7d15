import { basename } from 'node:path';

import { describeExpeditionPack, type Expedition } from '@tawny/domain/expeditions';

import { EXPEDITION_JOB } from './compileExpedition';
import { createPack, type Pack, type PackBuilder } from '../../packs/packBuilder';
import type { BuildContext } from '../../sources/buildContext';
import { compileSources } from '../../sources/compileSource';
import { hasSource, listSelectedFiles } from '../../sources/sourcePaths';
import { checkLessonIds } from '../checkLessonIds';

const EXPEDITIONS_DIRECTORY = 'scenes/expedition';
const MIN_DISCOVERY_COUNT = 25;

async function lintExpedition(
  context: BuildContext,
  file: string,
  { discoveries }: Expedition,
): Promise<void> {
  const location = { file, line: 1 };
  const cardFile = `worlds/${basename(file)}`;
  if (discoveries.length < MIN_DISCOVERY_COUNT) {
    context.diagnostics.push({
      ...location,
      message: `expected at least ${MIN_DISCOVERY_COUNT} discoveries, received ${discoveries.length}`,
    });
  }
  if (!hasSource(context, cardFile)) {
    context.diagnostics.push({ ...location, message: `expected a card in ${cardFile}` });
  }
  await checkLessonIds(
    context,
    discoveries.flatMap(({ lessonId }) => lessonId ?? []),
    location,
  );
}

export const expeditionBuilder: PackBuilder = {
  sourcePaths: [EXPEDITIONS_DIRECTORY],
  async buildPacks(context) {
    const files = listSelectedFiles(context, EXPEDITIONS_DIRECTORY);
    const packs: Pack[] = [];
    for (const [file, expedition] of await compileSources(context, files, EXPEDITION_JOB)) {
      if (expedition) {
        await lintExpedition(context, file, expedition);
        packs.push(createPack(describeExpeditionPack(basename(file, '.yaml')), expedition, file));
      }
    }
    return { packs, summaryLines: packs.length > 0 ? [`Expeditions: ${packs.length}`] : [] };
  },
};
