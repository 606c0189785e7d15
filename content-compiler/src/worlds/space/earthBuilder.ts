import { EARTH_PACK } from '@tawny/domain/weather';
import { z } from 'zod';

import { openEarthMap } from './earthMaps';
import { numberSchema } from '../../sources/sourceSchemas';
import { encodeTexture } from '../artwork/encodeTexture';
import { createSceneBuilder } from '../createSceneBuilder';

const sourceSchema = z.strictObject({ mapWidth: numberSchema.pipe(z.int().min(256).max(2048)) });

export const earthBuilder = createSceneBuilder({
  file: 'scenes/weather.yaml',
  descriptor: EARTH_PACK,
  async compileScene(root) {
    const source = root.parseValue(sourceSchema);
    return (
      source && {
        dayMap: await encodeTexture(openEarthMap('day').resize(source.mapWidth), 'jpeg'),
        nightMap: await encodeTexture(openEarthMap('night').resize(source.mapWidth), 'jpeg'),
      }
    );
  },
});
