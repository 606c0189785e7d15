import { buildProgress } from '@tawny/domain/testing';
import { screen } from '@testing-library/react-native';

import { listRequests } from '../testing/accountActions';
import { advanceTime } from '../testing/advanceTime';
import { trackAppState } from '../testing/appState';
import { buildCoursePacks, publishPacks } from '../testing/contentApi';
import { createSignedInServices } from '../testing/createSignedInServices';
import { createTestServices } from '../testing/createTestServices';
import { pressControl, renderApp } from '../testing/renderApp';

describe('ContentUpdater', () => {
  it('keeps progress when lessons are added, reordered and removed', async () => {
    const progress = buildProgress({ doneLessonIds: ['speed', 'acceleration'] });
    const services = createTestServices({ stores: { progress } });
    publishPacks(services, buildCoursePacks(['units', 'free-fall', 'speed']));

    await renderApp({ services, path: 'courses/motion' });

    expect(await screen.findByRole('button', { name: 'units, available' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'speed, done' })).toBeOnTheScreen();
  });

  it('switches content only after the open lesson is closed', async () => {
    const enterForeground = trackAppState();
    const services = await renderApp({ path: 'courses/motion' });
    await pressControl('Lesson 1, available');
    publishPacks(services, buildCoursePacks(['units']));
    await enterForeground();
    await advanceTime(1000);

    await pressControl('Close lesson');

    expect(await screen.findByRole('button', { name: 'units, available' })).toBeOnTheScreen();
  });

  it('sends no access token for a signed-in learner', async () => {
    const { apiTransport } = await renderApp({ services: createSignedInServices() });

    expect(listRequests(apiTransport, 'GET /content/manifest')).toMatchObject([
      { authorization: null },
    ]);
  });

  it('shows the progress of a long download', async () => {
    const services = createTestServices();
    publishPacks(services, { first: 'equal size', second: 'equal size' });
    services.apiTransport.handlers['GET /content/packs/second'] = () => new Promise(() => {});
    await renderApp({ services });

    await advanceTime(2000);

    expect(
      screen.getByRole('progressbar', { name: 'Getting new lessons' }),
    ).toHaveAccessibilityValue({ now: 50 });
  });
});
