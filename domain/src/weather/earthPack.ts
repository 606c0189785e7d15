import { z } from 'zod';

import type { PackDescriptor } from '../content';
import { textureImageSchema } from '../worlds';

/** Equirectangular maps, from 180° west and 90° north. */
const earthPackSchema = z.object({ dayMap: textureImageSchema, nightMap: textureImageSchema });

export type EarthPack = z.infer<typeof earthPackSchema>;

export const EARTH_PACK: PackDescriptor<EarthPack> = { id: 'scene-earth', schema: earthPackSchema };
