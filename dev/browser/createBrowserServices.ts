import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Asset } from 'expo-asset';

import type { AppServices } from '../../src/services/AppServices';
import { createAudioOutput } from '../../src/services/device/audioOutput';
import { createBundledContent } from '../../src/services/device/bundledContent';
import { createWebViewHost } from '../../src/services/device/webViewHost';
import { createFakeHaptics } from '../haptics.fake';
import { downloadView } from './downloadView';
import { FrameWebView, terminateFrameRenderer } from './FrameWebView';
import { loadBrowserImage } from './loadBrowserImage';
import { configureLottiePlayer } from './lottiePlayer';
import { createFakeMotionSensor } from '../sensors.fake';
import { createFakeTokenStore } from '../tokenStore.fake';

async function readAssetText(asset: Asset): Promise<string> {
  return (await fetch(asset.uri)).text();
}

/** Replacements for the device services that do not work in the browser preview. */
export function createBrowserServices(): Partial<AppServices> {
  configureLottiePlayer();
  return {
    audio: createAudioOutput(({ base64Mp3 }) => `data:audio/mpeg;base64,${base64Mp3}`),
    bundledContent: createBundledContent(readAssetText),
    haptics: createFakeHaptics(),
    loadTextureSource: loadBrowserImage,
    motionSensor: createFakeMotionSensor(),
    setNativeColorScheme: () => undefined,
    sharing: { shareView: downloadView },
    tokenStore: createFakeTokenStore(AsyncStorage),
    webViewHost: {
      ...createWebViewHost(readAssetText),
      View: FrameWebView,
      terminateRenderer: terminateFrameRenderer,
    },
  };
}
