import type { IconTable } from '@tawny/domain/content';
import type { Scene } from '@tawny/domain/hub';
import { z } from 'zod';

import { type CompiledScene, compileIconScene, compileSpaceScene } from './compileScene';
import { type BuildContext, isSelected } from '../sources/buildContext';
import { compileSource } from '../sources/compileSource';
import type { SourceLocation } from '../sources/diagnostics';
import type { SourceNode } from '../sources/SourceNode';
import { listSourceFiles } from '../sources/sourcePaths';
import { limitWords } from '../sources/sourceSchemas';

export const dateSchema = z.iso.date({
  error: ({ input }) => `expected a date as yyyy-mm-dd, received "${input ?? ''}"`,
});
export const bodySchema = limitWords(60);

/** What a compiled post and a compiled moment have in common. */
export interface HubEntry {
  /** The entry's key in its file. */
  id: string;
  title: string;
  body: string;
  lessonId?: string;
  scene: Scene;
  artwork: IconTable;
  location: SourceLocation;
}

export function filterSelected<Entry extends HubEntry>(
  context: BuildContext,
  entries: Entry[],
): Entry[] {
  return entries.filter(({ location }) => isSelected(context, location.file));
}

export async function compileEntryScene(
  node: SourceNode,
  id: string,
  { scene, space }: { scene?: string[]; space?: string[] },
): Promise<CompiledScene | undefined> {
  if (scene && !space) {
    return node.getChild('scene').captureProblems(() => compileIconScene(scene, id));
  }
  if (space && !scene) {
    return node.getChild('space').captureProblems(() => compileSpaceScene(space, id));
  }
  node.reportProblem('expected exactly one of "scene" and "space"');
  return undefined;
}

/** Compiles every file of `directory`, each a map of entries by id, and returns the valid entries. */
export async function loadEntries<Entry extends HubEntry>(
  context: BuildContext,
  directory: string,
  compileEntry: (node: SourceNode, id: string) => Promise<Entry | undefined>,
): Promise<Entry[]> {
  async function compileFile(root: SourceNode): Promise<Entry[]> {
    root.parseValue(z.record(z.string(), z.unknown()));
    const results = await Promise.all(
      [...new Set(root.keys)].map((id) => compileEntry(root.getChild(id), id)),
    );
    return results.filter((entry) => entry !== undefined);
  }

  const entries: Entry[] = [];
  for (const file of listSourceFiles(context, directory)) {
    entries.push(...((await compileSource(context, file, compileFile)) ?? []));
  }
  return entries;
}
