import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useForegroundEffect } from '../useForegroundEffect';

/** Adopts refunds and purchases on other devices, on launch and in the foreground. */
export function useEntitlementRefresh(): void {
  const { billing } = useServices();
  const { entitlements } = useStores();

  async function refreshEntitlements(): Promise<void> {
    const previousState = entitlements.getState();
    const entitlementIds = await billing?.getEntitlements().catch(() => undefined);
    // Closing the store's payment sheet starts a refresh, whose answer can predate the purchase.
    if (entitlementIds && entitlements.getState() === previousState) {
      entitlements.updateState(() => ({ entitlementIds }));
    }
  }

  useForegroundEffect(() => void refreshEntitlements());
  const handleLaunch = useEffectEvent(refreshEntitlements);
  useEffect(() => void handleLaunch(), []);
}
