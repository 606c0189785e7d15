import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createTestServices } from '../testing/createTestServices';
import { pressControl, renderApp, restartApp } from '../testing/renderApp';

async function selectThemeWithFullStorage() {
  const services = await renderApp({ path: 'settings' });
  services.keyValueStore.isFull = true;
  await pressControl('Dark', 'radio');
  return services;
}

describe('StartupGate', () => {
  it('tells the learner about unreadable stored data', async () => {
    const services = createTestServices();
    services.keyValueStore.items.set('tawny.progress', '{"version":1,"sta');

    await renderApp({ services });

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be read/);
  });

  it('tells the learner about a failed write', async () => {
    await selectThemeWithFullStorage();

    expect(await screen.findByRole('alert')).toHaveTextContent(/aren’t saved yet/);
  });

  it('announces a failed write to screen readers', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();

    await selectThemeWithFullStorage();
    await screen.findByRole('alert');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('aren’t saved yet'),
    );
  });

  it('stores the unsaved change when the learner retries', async () => {
    const services = await selectThemeWithFullStorage();
    services.keyValueStore.isFull = false;

    await pressControl('Save again');
    await restartApp({ services, path: 'settings' });

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it('starts on a retry after the catalogue failed to load', async () => {
    const services = createTestServices();
    jest.spyOn(services.bundledContent, 'readPackText').mockRejectedValueOnce(new Error('I/O'));
    await renderApp({ services });

    await pressControl('Try again');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
  });
});
