import type { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** In a release build `downloadAsync` uses no network: it resolves the file in the app's bundle. */
export async function resolveAssetFile(asset: Asset): Promise<File> {
  const { localUri } = await asset.downloadAsync();
  if (localUri === null) {
    throw new Error(`asset "${asset.name}.${asset.type}" has no localUri after downloadAsync`);
  }
  return new File(localUri);
}
