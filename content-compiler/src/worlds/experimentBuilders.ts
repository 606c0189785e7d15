import {
  describeExperimentPack,
  type Experiment,
  EXPERIMENT_IDS,
  EXPERIMENT_VIEW_SIZE,
} from '@tawny/domain/experiments';

import { createSceneBuilder } from './createSceneBuilder';
import { questionSourceSchema } from './questionSource';
import { renderArtwork } from './renderArtwork';
import { createModel, modelSchema } from '../figures/interactive/modelSchema';
import type { SourceNode } from '../sources/SourceNode';
import { limitCharacters, limitWords, textSchema } from '../sources/sourceSchemas';

const OVERLAY_FORMAT = { viewBox: `0 0 ${EXPERIMENT_VIEW_SIZE} ${EXPERIMENT_VIEW_SIZE}`, scale: 4 };

const sourceSchema = modelSchema.extend({
  alt: limitWords(40),
  overlay: textSchema,
  prediction: questionSourceSchema,
  method: limitWords(25),
  action: limitCharacters(10),
  conclusion: questionSourceSchema,
  explanation: limitWords(80),
});

async function compileExperiment(
  id: Experiment['id'],
  root: SourceNode,
): Promise<Experiment | undefined> {
  const source = root.parseValue(sourceSchema);
  if (!source) {
    return undefined;
  }
  const overlayUri = await root
    .getChild('overlay')
    .captureProblems(() => renderArtwork(source.overlay, OVERLAY_FORMAT));
  return overlayUri === undefined
    ? undefined
    : { ...source, ...createModel(source), id, overlayUri };
}

export const experimentBuilders = EXPERIMENT_IDS.map((id) =>
  createSceneBuilder({
    file: `scenes/experiment/${id}.yaml`,
    descriptor: describeExperimentPack(id),
    compileScene: (root) => compileExperiment(id, root),
  }),
);
