import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { getDevApiBaseUrl } from './apiBaseUrl';
import { registerApp } from '../registerApp';
import { createFakeBilling } from './billing.fake';
import { createBrowserServices } from './browser/createBrowserServices';
import { createFakeWidget } from './widget.fake';
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { createHomeWidget } from '../src/widgets/homeWidget';

registerApp({
  ...createDeviceServices(getDevApiBaseUrl()),
  ...(Platform.OS === 'web' && createBrowserServices()),
  billing: createFakeBilling(AsyncStorage),
  widget: Platform.OS === 'web' ? createFakeWidget() : createHomeWidget(),
});
