import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { getDevApiBaseUrl } from './apiBaseUrl';
import { registerApp } from '../registerApp';
import { createFakeBilling } from './billing.fake';
import { createBrowserServices } from './browser/createBrowserServices';
import { createDeviceServices } from '../src/services/device/createDeviceServices';

registerApp({
  ...createDeviceServices(getDevApiBaseUrl()),
  ...(Platform.OS === 'web' && createBrowserServices()),
  billing: createFakeBilling(AsyncStorage),
});
