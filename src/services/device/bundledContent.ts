import { Asset } from 'expo-asset';

import type { BundledContent } from '../AppServices';

// Metro registers each `.pack` file as an asset, so packs add nothing to the bytecode.
const contentModules = require.context('../../../content/dist', false, /\.(pack|json)$/);

export function createBundledContent(
  readAssetText: (asset: Asset) => Promise<string>,
): BundledContent {
  return {
    manifest: contentModules<unknown>('./manifest.json'),
    readPackText: async (packId) =>
      readAssetText(Asset.fromModule(contentModules<number>(`./${packId}.pack`))),
  };
}
