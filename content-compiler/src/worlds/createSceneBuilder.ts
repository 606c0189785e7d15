import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { PackDescriptor } from '@tawny/domain/content';

import { checkLessonIds } from './checkLessonIds';
import { createPack, type PackBuilder } from '../packs/packBuilder';
import { compileSource } from '../sources/compileSource';
import type { CompileRoot } from '../sources/compileText';

interface SceneDefinition<Data> {
  file: string;
  descriptor: PackDescriptor<Data>;
  compileScene: CompileRoot<NoInfer<Data> | undefined>;
  /** The lessons that the scene links to, which must be in the curriculum. */
  listLessonIds?: (data: Data) => string[];
}

/** Returns the builder of a scene that has one source file and one pack. */
export function createSceneBuilder<Data>({
  file,
  descriptor,
  compileScene,
  listLessonIds,
}: SceneDefinition<Data>): PackBuilder {
  return {
    sourcePaths: [file],
    async buildPacks(context) {
      const hasSource = existsSync(join(context.contentDirectory, file));
      const data = hasSource ? await compileSource(context, file, compileScene) : undefined;
      if (data === undefined) {
        return { packs: [], summaryLines: [] };
      }
      await checkLessonIds(context, listLessonIds?.(data) ?? [], { file, line: 1 });
      return { packs: [createPack(descriptor, data, file)], summaryLines: [] };
    },
  };
}
