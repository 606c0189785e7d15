import { requireOptionalNativeModule } from 'expo';
import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';

import type { WebViewHost } from '../WebViewHost';
import { DeviceWebView } from './DeviceWebView';

// Metro registers each file as an asset, so no runtime enters the bytecode.
const assetModules = require.context('../../../webview/dist', false, /\.(html|pack)$/);

/** modules/web-view-renderer, which only Android has. */
const rendererModule = requireOptionalNativeModule<{ terminateRenderer(): Promise<void> }>(
  'WebViewRenderer',
);

export function createWebViewHost(readAssetText: (asset: Asset) => Promise<string>): WebViewHost {
  return {
    View: DeviceWebView,
    createNonce: () => randomUUID(),
    terminateRenderer: () => void rendererModule?.terminateRenderer(),
    readAssetText: async (fileName) =>
      readAssetText(Asset.fromModule(assetModules<number>(`./${fileName}`))),
  };
}
