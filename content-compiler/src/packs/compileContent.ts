import { hash } from 'node:crypto';

import { type Manifest, PACK_FORMAT_VERSION } from '@tawny/domain/content';
import { z } from 'zod';

import type { BuilderOutput, Pack, PackBuilder } from './packBuilder';
import { lintPackSizes, summarizePacks } from './packSizes';
import { catalogueBuilder } from '../catalogue/catalogueBuilder';
import { creditsBuilder } from '../credits/creditsBuilder';
import { hubBuilder } from '../hub/hubBuilder';
import { courseBuilder } from '../lessons/courseBuilder';
import { lessonIndexBuilder } from '../search/lessonIndexBuilder';
import {
  type BuildContext,
  type BuildOptions,
  createBuildContext,
  isSelected,
  listSelectedDiagnostics,
} from '../sources/buildContext';
import { compileSource } from '../sources/compileSource';
import type { Diagnostic } from '../sources/diagnostics';
import { numberSchema } from '../sources/sourceSchemas';
import { adventureBuilder } from '../studio/adventureBuilder';
import { studioBuilder } from '../studio/studioBuilder';
import { trainingBuilder } from '../training/trainingBuilder';
import { WORLD_BUILDERS } from '../worlds/worldBuilders';

const PACK_BUILDERS: PackBuilder[] = [
  catalogueBuilder,
  courseBuilder,
  lessonIndexBuilder,
  trainingBuilder,
  studioBuilder,
  adventureBuilder,
  hubBuilder,
  creditsBuilder,
  ...WORLD_BUILDERS,
];

const versionSchema = z.strictObject({ contentVersion: numberSchema.pipe(z.int().positive()) });

export interface CompiledContent extends BuilderOutput {
  manifest: Manifest;
  diagnostics: Diagnostic[];
}

async function createManifest(context: BuildContext, packs: Pack[]): Promise<Manifest> {
  const version = await compileSource(context, 'version.yaml', (root) =>
    root.parseValue(versionSchema),
  );
  return {
    formatVersion: PACK_FORMAT_VERSION,
    contentVersion: version?.contentVersion ?? 0,
    packs: packs.map(({ id, bytes }) => ({
      id,
      hash: hash('sha256', bytes),
      byteCount: bytes.length,
    })),
  };
}

/** Runs the pack builders that own the selected paths. Writes nothing but the cache. */
export async function compileContent(options: BuildOptions): Promise<CompiledContent> {
  const context = createBuildContext(options);
  const builders = PACK_BUILDERS.filter(({ sourcePaths }) =>
    sourcePaths.some((sourcePath) => isSelected(context, sourcePath)),
  );
  // The builders mostly wait for worker processes and sharp's threads, so they run concurrently.
  const outputs = await Promise.all(builders.map((builder) => builder.buildPacks(context)));
  const packs = outputs.flatMap((output) => output.packs);
  const summaryLines = outputs.flatMap((output) => output.summaryLines);

  context.diagnostics.push(...lintPackSizes(packs));
  summaryLines.push(`All packs: ${summarizePacks(packs)}`);
  const manifest = await createManifest(context, packs);
  return { packs, summaryLines, manifest, diagnostics: listSelectedDiagnostics(context) };
}
