import type { PackDescriptor } from '@tawny/domain/content';

import type { BuildContext } from '../sources/buildContext';

export interface Pack {
  id: string;
  /** UTF-8 JSON. */
  bytes: Buffer;
  /** The file or directory at which a problem with the pack is reported. */
  sourcePath: string;
}

export interface BuilderOutput {
  packs: Pack[];
  /** The counts that `content:check` prints. */
  summaryLines: string[];
}

export interface PackBuilder {
  /** The files and directories of content/ that it owns. It runs when any of them is selected. */
  sourcePaths: string[];
  /** Adds problems to `context.diagnostics`, and returns what compiles despite them. */
  buildPacks(context: BuildContext): Promise<BuilderOutput>;
}

/** Parsing with the app's schema removes the compiler's own fields and fixes the key order. */
export function createPack<Data>(
  { id, schema }: PackDescriptor<Data>,
  data: NoInfer<Data>,
  sourcePath: string,
): Pack {
  return { id, bytes: Buffer.from(JSON.stringify(schema.parse(data))), sourcePath };
}
