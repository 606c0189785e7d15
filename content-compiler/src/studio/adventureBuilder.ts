import { ADVENTURE_ICON_NAMES, ADVENTURE_PACK } from '@tawny/domain/studio';

import { adventureSourceSchema } from './adventureSource';
import { createPack, type PackBuilder } from '../packs/packBuilder';
import { compileIcons } from '../sources/compileIcons';
import { compileSource } from '../sources/compileSource';
import { hasSource } from '../sources/sourcePaths';

const ADVENTURE_FILE = 'adventure.yaml';

export const adventureBuilder: PackBuilder = {
  sourcePaths: [ADVENTURE_FILE],

  async buildPacks(context) {
    const pack =
      hasSource(context, ADVENTURE_FILE) &&
      (await compileSource(context, ADVENTURE_FILE, async (root) => {
        const adventure = root.parseValue(adventureSourceSchema);
        const icons = await compileIcons(root, Object.values(ADVENTURE_ICON_NAMES));
        return adventure && { ...adventure, icons };
      }));
    if (!pack) {
      return { packs: [], summaryLines: [] };
    }
    return {
      packs: [createPack(ADVENTURE_PACK, pack, ADVENTURE_FILE)],
      summaryLines: [`Adventure levels: ${pack.chapters.flatMap(({ levels }) => levels).length}`],
    };
  },
};
