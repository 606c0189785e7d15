import type { PackDescriptor } from '@tawny/domain/content';

import { checkLessonIds } from './checkLessonIds';
import { createPack, type Pack, type PackBuilder } from '../packs/packBuilder';
import { compileSource } from '../sources/compileSource';
import type { CompileRoot } from '../sources/compileText';
import { hasSource } from '../sources/sourcePaths';

interface SceneDefinition<Data, Compiled> {
  file: string;
  descriptor: PackDescriptor<Data>;
  compileScene: CompileRoot<NoInfer<Compiled> | undefined>;
  /** The lessons that the scene links to, which must be in the curriculum. */
  listLessonIds?: (data: Data) => string[];
  /** For the fields of the compiled scene that `descriptor` omits. */
  createExtraPacks?: (compiled: NoInfer<Compiled>) => Pack[];
}

/** Returns the builder of a scene that has one source file. */
export function createSceneBuilder<Data, Compiled extends Data = Data>({
  file,
  descriptor,
  compileScene,
  listLessonIds,
  createExtraPacks,
}: SceneDefinition<Data, Compiled>): PackBuilder {
  return {
    sourcePaths: [file],
    async buildPacks(context) {
      const data = hasSource(context, file)
        ? await compileSource(context, file, compileScene)
        : undefined;
      if (data === undefined) {
        return { packs: [], summaryLines: [] };
      }
      await checkLessonIds(context, listLessonIds?.(data) ?? [], { file, line: 1 });
      return {
        packs: [createPack(descriptor, data, file), ...(createExtraPacks?.(data) ?? [])],
        summaryLines: [],
      };
    },
  };
}
