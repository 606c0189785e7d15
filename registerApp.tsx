import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import type { AppServices } from './src/services/AppServices';
import { lockPhoneToPortrait } from './src/services/device/orientationLock';

/** The launch sequence that the production and development entry points share. */
export function registerApp(services: AppServices): void {
  void preventAutoHideAsync();
  lockPhoneToPortrait();
  registerRootComponent(() => <App services={services} />);
}
