export const SUPPORTER_ENTITLEMENT_ID = 'supporter';
export const SUPPORTER_PRODUCT_ID = 'app.tawny.supporter';

type PurchaseResult = { status: 'purchased'; entitlementIds: string[] } | { status: 'canceled' };

/** The app store's billing. Each method reports all of the learner's entitlements, or rejects. */
export interface Billing {
  getEntitlements(): Promise<string[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<string[]>;
}
