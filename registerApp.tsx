import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import type { ReactNode } from 'react';

import { App } from './App';
import type { AppServices } from './src/services/AppServices';
import { lockPhoneToPortrait } from './src/services/device/orientationLock';

/** The launch sequence that the production and development entry points share. */
export function registerApp(services: AppServices): void {
  function Root(): ReactNode {
    // The lock belongs to an Android activity, and a widget update loads the bundle without one.
    useEffect(() => lockPhoneToPortrait(), []);
    return <App services={services} />;
  }

  void preventAutoHideAsync();
  registerRootComponent(Root);
}
