import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';

import type { WebViewHost } from '../WebViewHost';
import { DeviceWebView } from './DeviceWebView';

// Metro registers each file as an asset, so no runtime enters the bytecode.
const assetModules = require.context('../../../webview/dist', false, /\.(html|pack)$/);

export function createWebViewHost(readAssetText: (asset: Asset) => Promise<string>): WebViewHost {
  return {
    View: DeviceWebView,
    createNonce: () => randomUUID(),
    readAssetText: async (fileName) =>
      readAssetText(Asset.fromModule(assetModules<number>(`./${fileName}`))),
  };
}
