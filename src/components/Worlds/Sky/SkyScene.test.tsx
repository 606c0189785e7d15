import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { createFakeLocationSensor } from '../../../../dev/sensors.fake';
import { readBuiltPacks } from '../../../../dev/testing/builtContent';
import { advanceTime } from '../../../testing/advanceTime';
import { moveSlider } from '../../../testing/moveSlider';
import { sendQuestion } from '../../../testing/owlActions';
import { recordAnnouncements } from '../../../testing/recordAnnouncements';
import { pressControl, restartApp } from '../../../testing/renderApp';
import { layOutStage, renderWorld } from '../../../testing/worldActions';

const packs = readBuiltPacks('scene-sky');
const POSITION = { latitude: 48.8566, longitude: 2.3522 };
const LONDON = { name: 'London', latitude: 51.51, longitude: -0.13 };

async function openLocatedSky(preferences = {}) {
  const locationSensor = createFakeLocationSensor({ isGranted: true, position: POSITION });
  const services = await renderWorld('sky', {
    packs,
    locationSensor,
    stores: { sky: preferences },
  });
  await screen.findByRole('button', { name: /^Change place/ });
  await layOutStage();
  return services;
}

async function selectSearchResult(query, name) {
  await fireEventAsync.changeText(await screen.findByRole('searchbox'), query);
  await pressControl(name);
}

describe('Live sky location', () => {
  it('acceptance check 9: shows manual mode with the city picker when location is denied', async () => {
    await renderWorld('sky', {
      packs,
      locationSensor: createFakeLocationSensor({ isGranted: false }),
    });
    await layOutStage();

    expect(await screen.findByRole('heading', { name: 'Manual mode' })).toBeOnTheScreen();
    expect(screen.getByRole('searchbox', { name: 'Search cities' })).toBeOnTheScreen();
  });

  it('shows the city picker when the position request times out', async () => {
    await renderWorld('sky', {
      packs,
      locationSensor: createFakeLocationSensor({ isGranted: true }),
    });
    await layOutStage();
    await screen.findByText('Finding your sky…');

    await advanceTime(10_000);

    expect(await screen.findByText(/Your location couldn’t be found/)).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /Star map/ })).toBeNull();
  });

  it('announces a timeout of the position request', async () => {
    await renderWorld('sky', {
      packs,
      locationSensor: createFakeLocationSensor({ isGranted: true }),
    });
    await layOutStage();

    const announcements = await recordAnnouncements(() => advanceTime(10_000));

    expect(announcements).toEqual([expect.stringMatching(/^Your location couldn’t be found/)]);
  });

  it('keeps the chosen city across a restart', async () => {
    const services = await renderWorld('sky', { packs });
    await layOutStage();
    await selectSearchResult('sao paulo', 'São Paulo, Brazil');

    await restartApp({ services, path: 'worlds/sky' });

    expect(
      await screen.findByRole('button', { name: 'Change place: São Paulo' }),
    ).toBeOnTheScreen();
  });

  it('neither stores the position nor sends it with a question to the owl', async () => {
    const { apiTransport, keyValueStore } = await openLocatedSky();
    await pressControl('Allow motion');

    await pressControl('Ask Tawny');
    await sendQuestion('What is above me?');

    expect(apiTransport.requests.map(({ route }) => route)).toContain('POST /owl');
    expect(JSON.stringify([apiTransport.requests, [...keyValueStore.items]])).not.toMatch(
      /48\.8|2\.35|latitude/,
    );
  });
});

describe('Live sky motion', () => {
  it('starts the sensor only after consent', async () => {
    const { motionSensor } = await openLocatedSky();
    expect(motionSensor.listeners.size).toBe(0);

    await pressControl('Allow motion');

    expect(motionSensor.listeners.size).toBe(1);
  });

  it('announces the consent question that the compass button opens', async () => {
    await openLocatedSky({ city: LONDON });

    const announcements = await recordAnnouncements(() => pressControl('Point to look'));

    expect(announcements).toEqual(['Point at the sky?']);
  });

  it('changes to manual mode and gives the reason after 2 s without a sample', async () => {
    const { motionSensor } = await openLocatedSky({ allowsMotion: true });

    await advanceTime(2000);

    expect(screen.getByText(/motion sensors aren’t responding/)).toBeOnTheScreen();
    expect(motionSensor.listeners.size).toBe(0);
  });

  it('stays in sensor mode while samples arrive', async () => {
    const { motionSensor } = await openLocatedSky({ allowsMotion: true });
    const [listener] = motionSensor.listeners;

    for (const alpha of [0, 0.1, 0.2]) {
      listener({ alpha, beta: 1, gamma: 0, northAxis: 'y', screenRotationDegrees: 0 });
      await advanceTime(1500);
    }

    expect(screen.getByRole('button', { name: 'Drag to look' })).toBeOnTheScreen();
  });

  it('stops the sensor in the background', async () => {
    const addListenerSpy = jest.spyOn(AppState, 'addEventListener').mockClear();
    const { motionSensor } = await openLocatedSky({ allowsMotion: true });
    expect(motionSensor.listeners.size).toBe(1);

    await act(async () =>
      addListenerSpy.mock.calls.forEach(([, listener]) => listener('background')),
    );

    expect(motionSensor.listeners.size).toBe(0);
  });
});

describe('Live sky objects', () => {
  it('shows the details of a search result', async () => {
    await openLocatedSky({ city: LONDON });

    await pressControl('Search the sky');
    await selectSearchResult('north star', /^Polaris,/);

    expect(screen.getByText(/magnitude 2\.0 · 5[12]° up, N$/)).toBeOnTheScreen();
  });

  it('announces the selected object', async () => {
    await openLocatedSky({ city: LONDON });
    await pressControl('Search the sky');

    const announcements = await recordAnnouncements(() => selectSearchResult('moon', /^Moon,/));

    expect(announcements).toEqual([expect.stringMatching(/^Moon\. /)]);
  });

  it('does not announce the selected object again when it moves', async () => {
    await openLocatedSky({ city: LONDON });
    await pressControl('Search the sky');
    await selectSearchResult('moon', /^Moon,/);
    await pressControl('Change time');

    const announcements = await recordAnnouncements(() => moveSlider('Days', 12));

    expect(announcements).toEqual([]);
  });

  it('closes only the search on going back', async () => {
    await openLocatedSky({ city: LONDON });
    await pressControl('Search the sky');

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Change place: London' })).toBeOnTheScreen();
  });

  it('follows a deep link while the search is open', async () => {
    const addListenerSpy = jest.spyOn(Linking, 'addEventListener');
    await openLocatedSky({ city: LONDON });
    await pressControl('Search the sky');
    const [, handleUrl] = addListenerSpy.mock.lastCall;

    await act(async () => handleUrl({ url: 'tawny://home' }));

    expect(await screen.findByRole('button', { name: 'Code studio' })).toBeOnTheScreen();
  });

  it('updates the selected Moon when the time changes', async () => {
    await openLocatedSky({ city: LONDON });
    await pressControl('Search the sky');
    await selectSearchResult('moon', /^Moon,/);

    await pressControl('Change time');
    await moveSlider('Days', 12);
    await pressControl('Close details');

    // The Moon is full on 22 March 2027.
    expect(screen.getByText(/(99|100)% lit/)).toBeOnTheScreen();
  });
});
