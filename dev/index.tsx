import { Platform } from 'react-native';

import { registerApp } from '../registerApp';
import { createBrowserServices } from './browser/createBrowserServices';
import { createDeviceServices } from '../src/services/device/createDeviceServices';

registerApp({
  ...createDeviceServices(),
  ...(Platform.OS === 'web' && createBrowserServices()),
});
