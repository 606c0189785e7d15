import { useStore } from 'zustand';

import { useStores } from '../../context/StoresContext';
import { SUPPORTER_ENTITLEMENT_ID } from '../../services/Billing';

export function useIsSupporter(): boolean {
  return useStore(useStores().entitlements, ({ entitlementIds }) =>
    entitlementIds.includes(SUPPORTER_ENTITLEMENT_ID),
  );
}
