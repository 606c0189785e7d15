import { screen } from '@testing-library/react-native';

import { createFakeBilling } from '../../../dev/billing.fake';
import { createFakeKeyValueStore } from '../../../dev/keyValueStore.fake';
import { SUPPORTER_PRODUCT_ID } from '../../services/Billing';
import { createTestServices } from '../../testing/createTestServices';
import { recordAnnouncements } from '../../testing/recordAnnouncements';
import { pressControl, renderApp, restartApp } from '../../testing/renderApp';

async function openSupporterScreen(outcome = 'success') {
  const billing = Object.assign(createFakeBilling(createFakeKeyValueStore()), { outcome });
  const services = await renderApp({ services: createTestServices({ billing }), path: 'settings' });
  await pressControl(/^Support Tawny/);
  return services;
}

/** Restarts while the store is unavailable, so that only the stored entitlements count. */
async function readOwnershipAfterRestart(services) {
  services.billing.outcome = 'error';
  await restartApp({ services, path: 'profile' });
  return screen.queryByRole('radio', { name: 'Golden feathers' }) !== null;
}

describe('SupporterScreen', () => {
  it('is not offered without a Billing', async () => {
    await renderApp({ path: 'settings' });

    expect(screen.queryByText('Support Tawny')).toBeNull();
  });

  it.each([
    ['success', true],
    ['cancellation', false],
    ['error', false],
  ])(
    'after a purchase that ends in %s, supporter items are owned: %s',
    async (outcome, isOwned) => {
      const services = await openSupporterScreen(outcome);

      await pressControl('Become a supporter');

      expect(await readOwnershipAfterRestart(services)).toBe(isOwned);
    },
  );

  it('announces a purchase to screen readers', async () => {
    await openSupporterScreen();

    const announcements = await recordAnnouncements(() => pressControl('Become a supporter'));

    expect(announcements).toEqual(['Thank you for your support']);
  });

  it('leads to the owl editor after a purchase', async () => {
    await openSupporterScreen();
    await pressControl('Become a supporter');

    await pressControl('Dress your owl');

    expect(await screen.findByRole('radio', { name: 'Golden feathers' })).toBeOnTheScreen();
  });

  it('restores a purchase made on another device', async () => {
    const { billing } = await openSupporterScreen();
    await billing.purchase(SUPPORTER_PRODUCT_ID);

    await pressControl('Restore purchase');

    expect(await screen.findByText('Thank you for your support')).toBeOnTheScreen();
  });

  it.each([
    ['success', /no purchase to restore/],
    ['error', /couldn’t finish/],
  ])('explains a restore without a purchase that ends in %s', async (outcome, message) => {
    await openSupporterScreen(outcome);

    await pressControl('Restore purchase');

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });

  it('removes a refunded entitlement on launch', async () => {
    const billing = createFakeBilling(createFakeKeyValueStore());
    const stores = { entitlements: { entitlementIds: ['supporter'] } };

    const services = await renderApp({ services: createTestServices({ billing, stores }) });

    expect(await readOwnershipAfterRestart(services)).toBe(false);
  });
});
