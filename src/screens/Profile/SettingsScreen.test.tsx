import { fireEventAsync, screen } from '@testing-library/react-native';

import { createTestServices } from '../../testing/createTestServices';
import { pressControl, renderApp, restartApp } from '../../testing/renderApp';
import { PALETTES } from '../../theme';

describe('SettingsScreen', () => {
  it('applies the dark palette when Dark is selected', async () => {
    await renderApp({ path: 'settings' });

    await pressControl('Dark', 'radio');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: PALETTES.dark.text,
    });
  });

  it('applies the selected theme to native views', async () => {
    const setNativeColorScheme = jest.fn();
    await renderApp({ services: createTestServices({ setNativeColorScheme }), path: 'settings' });

    await pressControl('Dark', 'radio');

    expect(setNativeColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
  });

  it('keeps the theme after a restart', async () => {
    const services = await renderApp({ path: 'settings' });
    await pressControl('Dark', 'radio');

    await restartApp({ services, path: 'settings' });

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it('toggles haptics when the row is pressed outside the switch', async () => {
    const { keyValueStore } = await renderApp({ path: 'settings' });

    await fireEventAsync.press(screen.getByText('A gentle tap for a correct answer'));

    expect(JSON.parse(keyValueStore.items.get('tawny.settings')).state.haptics).toBe(false);
  });

  it('stores the haptics setting', async () => {
    const { keyValueStore } = await renderApp({ path: 'settings' });

    await fireEventAsync(screen.getByLabelText('Haptics'), 'valueChange', false);

    expect(JSON.parse(keyValueStore.items.get('tawny.settings')).state.haptics).toBe(false);
  });
});
