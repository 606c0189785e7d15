import { buildLiveWeather } from '@tawny/domain/testing';
import { screen } from '@testing-library/react-native';

import { createFakeApiTransport } from '../../../../dev/apiTransport.fake';
import { FROZEN_CACHE_ITEMS } from '../../../storage/testing/frozenItems';
import { pressControl, restartApp } from '../../../testing/renderApp';
import { renderWorld } from '../../../testing/worldActions';

const CACHE_KEY = 'tawny.weatherCache';
const MAP = { format: 'jpeg', base64: '' };
const packs = { 'scene-earth': { dayMap: MAP, nightMap: MAP } };
const ONLINE_HANDLERS = {
  'GET /weather/live': () => buildLiveWeather({ fetchedAt: new Date(2027, 2, 9, 8, 15) }),
};

describe('Live Earth weather', () => {
  it('shows "Offline" with the cached data and its timestamp after a restart', async () => {
    const services = await renderWorld('weather', {
      packs,
      apiTransport: createFakeApiTransport(ONLINE_HANDLERS),
    });
    await screen.findByText('Updated 9 Mar 2027, 08:15');
    services.apiTransport.handlers = {};

    await restartApp({ services, path: 'worlds/weather' });

    expect(await screen.findByText('Offline · 9 Mar 2027, 08:15')).toBeOnTheScreen();
  });

  it('opens the cache that release 1.0.0 stored', async () => {
    const services = await renderWorld('weather', { packs });
    services.keyValueStore.items.set(CACHE_KEY, FROZEN_CACHE_ITEMS[CACHE_KEY]);

    await restartApp({ services, path: 'worlds/weather' });

    expect(await screen.findByText(/Cached source/)).toBeOnTheScreen();
  });

  it('treats a corrupt cache as absent', async () => {
    const services = await renderWorld('weather', { packs });
    services.keyValueStore.items.set(CACHE_KEY, '{"fetchedAt":');

    await restartApp({ services, path: 'worlds/weather' });

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
  });

  it('fetches the weather on a retry', async () => {
    const { apiTransport } = await renderWorld('weather', { packs });
    await screen.findByText('Offline');
    apiTransport.handlers = ONLINE_HANDLERS;

    await pressControl('Try again');

    expect(await screen.findByText('Updated 9 Mar 2027, 08:15')).toBeOnTheScreen();
  });
});
