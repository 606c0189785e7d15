import type { IconTable } from '@tawny/domain/content';
import { LANGUAGES, STUDIO_PACK, type Track } from '@tawny/domain/studio';

import { databaseSourceSchema } from './databaseSource';
import { createTrackSchema } from './trackSource';
import { createPack, type PackBuilder } from '../packs/packBuilder';
import { compileIcons } from '../sources/compileIcons';
import { compileSource } from '../sources/compileSource';
import { hasSource } from '../sources/sourcePaths';

const STUDIO_DIRECTORY = 'studio';

export const studioBuilder: PackBuilder = {
  sourcePaths: [STUDIO_DIRECTORY],

  async buildPacks(context) {
    if (!hasSource(context, STUDIO_DIRECTORY)) {
      return { packs: [], summaryLines: [] };
    }
    const tracks: Track[] = [];
    const icons: IconTable = {};
    for (const language of LANGUAGES) {
      const file = `${STUDIO_DIRECTORY}/${language}.yaml`;
      const compiled = await compileSource(context, file, async (root) => {
        const track = root.parseValue(createTrackSchema(language));
        return track && { track, icons: await compileIcons(root.getChild('icon'), [track.icon]) };
      });
      if (compiled) {
        tracks.push(compiled.track);
        Object.assign(icons, compiled.icons);
      }
    }
    const database = await compileSource(context, `${STUDIO_DIRECTORY}/database.yaml`, (root) =>
      root.parseValue(databaseSourceSchema),
    );
    const lessonCount = tracks.flatMap(({ lessons }) => lessons).length;
    return {
      packs: database
        ? [createPack(STUDIO_PACK, { tracks, database, icons }, STUDIO_DIRECTORY)]
        : [],
      summaryLines: [`Studio lessons: ${lessonCount} in ${tracks.length} languages`],
    };
  },
};
