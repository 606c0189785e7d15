import {
  describeExperimentPack,
  type Experiment,
  EXPERIMENT_IDS,
  EXPERIMENT_VIEW_SIZE,
} from '@tawny/domain/experiments';
import { serializeNode } from '@tawny/domain/figures';

import { createSceneBuilder } from './createSceneBuilder';
import { questionSourceSchema } from './questionSource';
import { createModel, modelSchema } from '../figures/interactive/modelSchema';
import { lintMarkup } from '../figures/lint/lintMarkup';
import { parseSvg } from '../figures/toolkit/parseSvg';
import { SourceError } from '../sources/SourceError';
import type { SourceNode } from '../sources/SourceNode';
import { limitCharacters, limitWords, textSchema } from '../sources/sourceSchemas';

const sourceSchema = modelSchema.extend({
  alt: limitWords(40),
  overlay: textSchema,
  prediction: questionSourceSchema,
  method: limitWords(25),
  action: limitCharacters(10),
  conclusion: questionSourceSchema,
  explanation: limitWords(80),
});

function compileOverlay(markup: string): string {
  const nodes = parseSvg(markup);
  const problems = nodes.flatMap(lintMarkup);
  if (problems.length > 0) {
    throw new SourceError(problems);
  }
  return `<svg viewBox="0 0 ${EXPERIMENT_VIEW_SIZE} ${EXPERIMENT_VIEW_SIZE}" stroke-linecap="round" stroke-linejoin="round">${nodes.map(serializeNode).join('')}</svg>`;
}

async function compileExperiment(
  id: Experiment['id'],
  root: SourceNode,
): Promise<Experiment | undefined> {
  const source = root.parseValue(sourceSchema);
  if (!source) {
    return undefined;
  }
  const overlaySvg = await root
    .getChild('overlay')
    .captureProblems(() => compileOverlay(source.overlay));
  return overlaySvg === undefined
    ? undefined
    : { ...source, ...createModel(source), id, overlaySvg };
}

export const experimentBuilders = EXPERIMENT_IDS.map((id) =>
  createSceneBuilder({
    file: `scenes/experiment/${id}.yaml`,
    descriptor: describeExperimentPack(id),
    compileScene: (root) => compileExperiment(id, root),
  }),
);
