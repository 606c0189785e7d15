import { registerApp } from './registerApp';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { createHomeWidget } from './src/widgets/homeWidget';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_BASE_URL;
if (!apiBaseUrl) {
  throw new Error('EXPO_PUBLIC_API_BASE_URL was not set when the app was bundled');
}

registerApp({ ...createDeviceServices(apiBaseUrl), widget: createHomeWidget() });
