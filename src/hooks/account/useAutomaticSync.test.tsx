import { listTableRecords } from '@tawny/domain/sync';
import {
  buildHatRecord,
  buildLessonRecord,
  buildProgress,
  buildStreakDates,
} from '@tawny/domain/testing';
import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/apiTransport.fake';
import { createAccountApi, signIn, signOut } from '../../testing/accountActions';
import { advanceTime } from '../../testing/advanceTime';
import { trackAppState } from '../../testing/appState';
import { createSignedInServices, TEST_TOKENS } from '../../testing/createSignedInServices';
import { createTestServices } from '../../testing/createTestServices';
import { answerTapTasks, FIRST_LESSON_PATH, readStoredProgress } from '../../testing/lessonActions';
import { pressControl, renderApp, restartApp } from '../../testing/renderApp';

const PROGRESS = buildProgress({ doneLessonIds: ['speed'], xp: 10, feathers: 10 });

describe('useAutomaticSync', () => {
  it('uploads a finished lesson shortly afterwards', async () => {
    const apiTransport = createAccountApi();
    await renderApp({
      services: createSignedInServices({ apiTransport }),
      path: FIRST_LESSON_PATH,
    });

    await answerTapTasks({ correctCount: 4 });
    await advanceTime(2000);

    expect(apiTransport.server.listRecords().map(({ key }) => key)).toContain('speed');
  });

  it('pulls on return to the foreground', async () => {
    const enterForeground = trackAppState();
    const apiTransport = createAccountApi();
    await renderApp({ services: createSignedInServices({ apiTransport }), path: 'courses/motion' });
    await apiTransport.server.pushBatch([buildLessonRecord('speed')]);

    await enterForeground();

    expect(await screen.findByRole('button', { name: 'Lesson 1, done' })).toBeOnTheScreen();
  });

  it.each([
    ['takes over 10 s', () => new Promise(() => {}), /took too long/],
    ['is unreachable', undefined, /can’t connect/],
    ['is refused', () => createErrorResponse(409, 'quota_exceeded'), /account is full/],
  ])('keeps local data and says why when a call %s', async (_, handler, message) => {
    const apiTransport = createAccountApi();
    apiTransport.handlers['PUT /sync'] = handler;
    const services = createSignedInServices({ apiTransport, stores: { progress: PROGRESS } });

    await renderApp({ services, path: 'settings' });
    await advanceTime(10_000);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(readStoredProgress(services)).toEqual(PROGRESS);
  });

  it('retries a failed sync a minute later', async () => {
    const services = await renderApp({
      services: createSignedInServices({ stores: { progress: PROGRESS } }),
    });
    const { handlers, server } = createAccountApi();
    services.apiTransport.handlers = handlers;

    await advanceTime(60_000);

    expect(server.listRecords()).toEqual(listTableRecords(PROGRESS));
  });

  it('uploads unsynced progress after the access token has expired', async () => {
    const apiTransport = createAccountApi();
    apiTransport.handlers['POST /auth/refresh'] = () => TEST_TOKENS;
    jest
      .spyOn(apiTransport.handlers, 'PUT /sync')
      .mockReturnValueOnce(createErrorResponse(401, 'unauthorized'));
    const services = createSignedInServices({ apiTransport, stores: { progress: PROGRESS } });

    await renderApp({ services, path: 'settings' });

    await screen.findByText('Last synced today at 19:00');
    expect(apiTransport.server.listRecords()).toEqual(listTableRecords(PROGRESS));
  });

  it('merges a lesson finished while signed out with the cloud’s', async () => {
    const apiTransport = createAccountApi([buildLessonRecord('speed')]);
    const services = await renderApp({
      services: createSignedInServices({ apiTransport }),
      path: 'settings',
    });
    await signOut();
    await restartApp({ services, path: 'lessons/acceleration' });
    await answerTapTasks({ correctCount: 4 });
    await restartApp({ services, path: 'settings' });

    await signIn();

    const doneRecords = apiTransport.server
      .listRecords()
      .filter(({ value }) => value.state === 'done');
    expect(doneRecords.map(({ key }) => key)).toEqual(['speed', 'acceleration']);
  });

  it('extends a 30-day cloud streak from a fresh install and keeps its unlocked hat', async () => {
    const cloud = buildProgress({ activeDates: buildStreakDates(30, '2027-03-09'), xp: 300 });
    const apiTransport = createAccountApi([
      ...listTableRecords(cloud),
      buildHatRecord('hat-party'),
    ]);
    const services = await renderApp({
      services: createTestServices({ apiTransport }),
      path: FIRST_LESSON_PATH,
    });
    await answerTapTasks({ correctCount: 4 });
    await restartApp({ services, path: 'profile' });
    await pressControl('Settings');

    await signIn();

    await pressControl('Back');
    await pressControl('Hat', 'tab');
    expect(screen.getByText('31 days in a row')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Party hat' })).toBeChecked();
  });

  it('awards a badge for a streak that only the merge completes', async () => {
    const cloud = buildProgress({ activeDates: buildStreakDates(4, '2027-03-06') });
    const progress = buildProgress({ activeDates: buildStreakDates(3, '2027-03-09') });
    const apiTransport = createAccountApi(listTableRecords(cloud));

    await renderApp({
      services: createSignedInServices({ apiTransport, stores: { progress } }),
      path: 'profile',
    });

    expect(await screen.findByRole('img', { name: '7 days, earned' })).toBeOnTheScreen();
  });
});
