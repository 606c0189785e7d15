import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Asset } from 'expo-asset';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

import type { AppServices } from '../AppServices';
import { resolveAssetFile } from './assetFile';
import { createAudioOutput } from './audioOutput';
import { createBundledContent } from './bundledContent';
import { createLocationSensor } from './locationSensor';
import { createMotionSensor } from './motionSensor';
import { findOnDeviceModel } from './onDeviceModel';
import { shareView } from './shareView';
import { writeSoundFile } from './soundFile';
import { writeTextureFile } from './textureFile';
import { createTokenStore } from './tokenStore';
import { createWebViewHost } from './webViewHost';

async function readAssetText(asset: Asset): Promise<string> {
  return (await resolveAssetFile(asset)).text();
}

/** The widget renders components, which services cannot import, so an entry point adds it. */
export function createDeviceServices(apiBaseUrl: string): Omit<AppServices, 'widget'> {
  return {
    apiTransport: {
      sendRequest: (path, init) => fetch(apiBaseUrl.replace(/\/$/, '') + path, init),
    },
    appVersion: Constants.expoConfig?.version,
    audio: createAudioOutput(writeSoundFile),
    bundledContent: createBundledContent(readAssetText),
    clock: { getNow: () => new Date() },
    findOnDeviceModel,
    haptics: { notifySuccess: () => void notificationAsync(NotificationFeedbackType.Success) },
    hasher: { calculateSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text) },
    keyValueStore: AsyncStorage,
    loadTextureSource: writeTextureFile,
    locale: { getLanguageTag: () => getLocales()[0].languageTag },
    locationSensor: createLocationSensor(),
    motionSensor: createMotionSensor(),
    setNativeColorScheme: Appearance.setColorScheme,
    sharing: { shareView },
    tokenStore: createTokenStore(),
    webViewHost: createWebViewHost(readAssetText),
  };
}
