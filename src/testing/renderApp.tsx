import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import { createTestServices } from './createTestServices';
import { App } from '../../App';

export const PHONE = { width: 390, height: 844 };
export const TABLET_PORTRAIT = { width: 820, height: 1180 };
export const TABLET_LANDSCAPE = { width: 1180, height: 820 };

export async function resizeWindow(size) {
  const metrics = { scale: 2, fontScale: 1, ...size };
  await act(async () => Dimensions.set({ window: metrics, screen: metrics }));
}

/** Launches the whole app, optionally through the deep link `tawny://<path>`. */
export async function renderApp({ services = createTestServices(), path = '', size = PHONE } = {}) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `tawny://${path}` : null);
  await resizeWindow(size);
  await renderAsync(<App services={services} />);
  await screen.findAllByRole('button');
  return services;
}

/** Ends the app and launches it again on the same storage. */
export async function restartApp(options) {
  await screen.unmountAsync();
  return renderApp(options);
}

export async function pressControl(name, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}
