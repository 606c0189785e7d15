import AsyncStorage from '@react-native-async-storage/async-storage';

import { registerAndroidWidget } from './registerAndroidWidget';
import type { HomeWidget } from '../services/AppServices';

/** The Android implementation. Metro resolves homeWidget.ios.ts for iOS. */
export function createHomeWidget(): HomeWidget {
  return registerAndroidWidget(AsyncStorage, { getNow: () => new Date() });
}
