import type { Formula, IconTable, StepMedia } from '@tawny/domain/content';

import { compileAudio, getAudioPackId } from '../audio/compileAudio';
import type { Sound } from '../audio/sound';
import type { FigureSource } from '../figures';
import {
  compileFormula,
  describeFormula,
  formulaSourceSchema,
  resemblesStepId,
} from '../formulas/compileFormula';
import type { GlyphTable } from '../formulas/simplifyElement';
import type { SourceNode } from '../sources/SourceNode';

/** What the steps of one lesson add to the packs' shared tables. */
export interface LessonAssets {
  glyphs: GlyphTable;
  icons: IconTable;
  sounds: Record<string, Sound>;
  /** The kind of each distinct figure, for the summary. */
  figureKinds: string[];
}

type MediaKey = 'figure' | 'formula' | 'audio';

/** LaTeX is text too, so a `formula` is a reference only if it is, or resembles, a step id. */
function getReference(stepsNode: SourceNode, stepId: string, key: MediaKey): string | undefined {
  const stepNode = stepsNode.getChild(stepId);
  const { value } = stepNode.getChild(key);
  if (typeof value !== 'string') {
    return undefined;
  }
  const isStepId = stepsNode.keys.includes(value) || resemblesStepId(value);
  return key !== 'formula' || isStepId ? value : undefined;
}

const formulaOverrideSchema = formulaSourceSchema.omit({ formula: true }).partial({ spoken: true });

/** A step that reuses a formula can have its own `spoken` and `symbols`. */
function overrideDescription(formula: Formula, stepNode: SourceNode): Formula {
  const { spoken = formula.alt, symbols = [] } = stepNode.parseValue(formulaOverrideSchema) ?? {};
  return {
    ...formula,
    ...(stepNode.keys.includes('symbols') ? describeFormula({ spoken, symbols }) : { alt: spoken }),
  };
}

function describeInvalidReference(key: MediaKey, stepId: string): string {
  const advice = key === 'formula' ? '; if it is LaTeX, put spaces between its factors' : '';
  return `expected the id of a step that defines its own ${key}, received "${stepId}"${advice}`;
}

async function parseFigure(
  node: SourceNode,
  stepsNode: SourceNode,
): Promise<FigureSource | undefined> {
  const { applyFigureVariant, figureSourceSchema, figureVariantSchema } =
    await import('../figures');
  if (!node.keys.includes('from')) {
    return node.parseValue(figureSourceSchema);
  }
  const variant = node.parseValue(figureVariantSchema);
  if (!variant) {
    return undefined;
  }
  const definitionNode = stepsNode.getChild(variant.from).getChild('figure');
  if (definitionNode.keys.length === 0 || definitionNode.keys.includes('from')) {
    node.getChild('from').reportProblem(describeInvalidReference('figure', variant.from));
    return undefined;
  }
  const source = definitionNode.parseValue(figureSourceSchema);
  return source && applyFigureVariant(source, variant);
}

async function compileDefinition(
  stepsNode: SourceNode,
  stepId: string,
  key: MediaKey,
  lessonId: string,
  assets: LessonAssets,
): Promise<StepMedia> {
  const stepNode = stepsNode.getChild(stepId);
  const node = stepNode.getChild(key);
  if (key === 'audio') {
    const { audioClips, sounds } = await compileAudio(node, getAudioPackId(lessonId));
    Object.assign(assets.sounds, sounds);
    return { audioClips };
  }
  if (key === 'formula') {
    const source = stepNode.parseValue(formulaSourceSchema);
    const compiled = source && (await node.captureProblems(() => compileFormula(source)));
    Object.assign(assets.glyphs, compiled?.glyphs);
    return { formula: compiled?.formula };
  }
  // Loading the figure libraries would dominate a run in which every lesson is cached.
  const { compileFigure } = await import('../figures');
  const source = await parseFigure(node, stepsNode);
  if (!source) {
    return {};
  }
  if (!node.keys.includes('from')) {
    assets.figureKinds.push(source.kind);
  }
  return { figure: await node.captureProblems(() => compileFigure(source)) };
}

/** Returns each step's media by step id, with references resolved, and adds to `assets`. */
export async function compileMedia(
  stepsNode: SourceNode,
  lessonId: string,
  assets: LessonAssets,
): Promise<Map<string, StepMedia>> {
  const mediaByStepId = new Map<string, StepMedia>();
  for (const key of ['figure', 'formula', 'audio'] as const) {
    const stepIds = stepsNode.keys.filter((id) => stepsNode.getChild(id).keys.includes(key));
    const definitions = new Map<string, StepMedia>();
    for (const stepId of stepIds.filter((id) => getReference(stepsNode, id, key) === undefined)) {
      definitions.set(stepId, await compileDefinition(stepsNode, stepId, key, lessonId, assets));
    }
    for (const stepId of stepIds) {
      const definitionId = getReference(stepsNode, stepId, key) ?? stepId;
      const definition = definitions.get(definitionId);
      const stepNode = stepsNode.getChild(stepId);
      if (!definition) {
        stepNode.getChild(key).reportProblem(describeInvalidReference(key, definitionId));
        continue;
      }
      const media =
        definition.formula && definitionId !== stepId
          ? { formula: overrideDescription(definition.formula, stepNode) }
          : definition;
      mediaByStepId.set(stepId, { ...mediaByStepId.get(stepId), ...media });
    }
  }
  return mediaByStepId;
}
