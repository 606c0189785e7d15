import type { AppServices } from '../../src/services/AppServices';
import { createBundledContent } from '../../src/services/device/bundledContent';
import { createFakeHaptics } from '../haptics.fake';
import { configureLottiePlayer } from './lottiePlayer';

/** Replacements for the device services that do not work in the browser preview. */
export function createBrowserServices(): Partial<AppServices> {
  configureLottiePlayer();
  return {
    bundledContent: createBundledContent(async (asset) => (await fetch(asset.uri)).text()),
    haptics: createFakeHaptics(),
  };
}
