import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { LoadTextureSource } from '../../utils/gl/imageTexture';

/** expo-gl decodes images only from files. */
export const writeTextureFile: LoadTextureSource = async ({ format, base64 }) => {
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, base64);
  const file = new File(Paths.cache, `texture-${hash}.${format}`);
  file.create({ overwrite: true });
  file.write(base64, { encoding: 'base64' });
  return { localUri: file.uri };
};
