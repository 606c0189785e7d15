import type { KeyValueStore } from '../src/services/AppServices';
import { SUPPORTER_ENTITLEMENT_ID, SUPPORTER_PRODUCT_ID } from '../src/services/Billing';
import type { Billing } from '../src/services/Billing';

const PURCHASE_KEY = 'tawny.fakePurchase';

interface FakeBilling extends Billing {
  /** "cancellation" applies to `purchase`, and "error" to every method. */
  outcome: 'success' | 'cancellation' | 'error';
}

/** A store that charges nothing and keeps its purchase in `keyValueStore`. */
export function createFakeBilling(keyValueStore: KeyValueStore): FakeBilling {
  function assertAvailable(): void {
    if (billing.outcome === 'error') {
      throw new Error('fake billing is unavailable');
    }
  }

  async function getEntitlements(): Promise<string[]> {
    assertAvailable();
    return (await keyValueStore.getItem(PURCHASE_KEY)) ? [SUPPORTER_ENTITLEMENT_ID] : [];
  }

  const billing: FakeBilling = {
    outcome: 'success',
    getEntitlements,
    restore: getEntitlements,
    purchase: async (productId) => {
      assertAvailable();
      if (productId !== SUPPORTER_PRODUCT_ID) {
        throw new RangeError(`fake billing has no productId "${productId}"`);
      }
      if (billing.outcome === 'cancellation') {
        return { status: 'canceled' };
      }
      await keyValueStore.setItem(PURCHASE_KEY, productId);
      return { status: 'purchased', entitlementIds: await getEntitlements() };
    },
  };
  return billing;
}
