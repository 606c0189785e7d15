import { File, Paths } from 'expo-file-system';

import type { Sound } from '../AppServices';

/** Returns the file's URI. A clip is small, so each call rewrites it and repairs a partial file. */
export function writeSoundFile({ id, base64Mp3 }: Sound): string {
  const file = new File(Paths.cache, `sound-${encodeURIComponent(id)}.mp3`);
  file.create({ overwrite: true });
  file.write(base64Mp3, { encoding: 'base64' });
  return file.uri;
}
