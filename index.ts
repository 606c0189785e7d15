import { registerApp } from './registerApp';
import { createDeviceServices } from './src/services/device/createDeviceServices';

registerApp(createDeviceServices());
