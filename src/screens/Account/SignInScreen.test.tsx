import { buildLesson, buildLessonRecord, buildProgress } from '@tawny/domain/testing';
import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/apiTransport.fake';
import {
  createAccountApi,
  enterCode,
  listRequests,
  signIn,
  signOut,
  submitEmail,
} from '../../testing/accountActions';
import { advanceTime } from '../../testing/advanceTime';
import {
  createSignedInServices,
  TEST_EMAIL,
  TEST_TOKENS,
} from '../../testing/createSignedInServices';
import { createTestServices } from '../../testing/createTestServices';
import {
  answerTapTasks,
  FIRST_LESSON_PATH,
  openLesson,
  readStoredProgress,
} from '../../testing/lessonActions';
import { pressControl, renderApp, restartApp } from '../../testing/renderApp';

const PROGRESS = buildProgress({ doneLessonIds: ['speed'] });
const TRANSITION_DURATION_MS = 2000;

function openSettings(createServices = createTestServices) {
  const services = createServices({
    apiTransport: createAccountApi(),
    stores: { progress: PROGRESS },
  });
  return renderApp({ services, path: 'settings' });
}

describe('SignInScreen', () => {
  it('continues onboarding after a pasted code', async () => {
    const stores = { settings: { isOnboarded: false } };
    await renderApp({ services: createTestServices({ apiTransport: createAccountApi(), stores }) });
    await submitEmail();

    await enterCode('Code: 123 456\n');

    expect(await screen.findByText('What are you curious about?')).toBeOnTheScreen();
  });

  it('explains a malformed email without a request', async () => {
    const { apiTransport } = await openSettings();

    await submitEmail('ada@example');

    expect(screen.getByRole('alert')).toHaveTextContent(/name@example.com/);
    expect(listRequests(apiTransport, 'POST /auth/request-code')).toEqual([]);
  });

  it('says when a rate-limited request can be repeated', async () => {
    const { apiTransport } = await openSettings();
    apiTransport.handlers['POST /auth/request-code'] = () =>
      createErrorResponse(429, 'rate_limited', { 'Retry-After': '530' });

    await submitEmail();

    expect(await screen.findByRole('alert')).toHaveTextContent(/in 9 minutes/);
  });

  it('reports a wrong code and leaves the guest state as it is', async () => {
    const { keyValueStore } = await openSettings();
    await submitEmail();
    const storedItems = new Map(keyValueStore.items);

    await enterCode('000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t right/);
    expect(keyValueStore.items).toEqual(storedItems);
  });

  it('resends a code to the normalised email', async () => {
    const { apiTransport } = await openSettings();
    await submitEmail(' Ada@Example.com ');

    await pressControl('Send a new code');

    const requests = listRequests(apiTransport, 'POST /auth/request-code');
    expect(requests.map(({ body }) => body.email)).toEqual([TEST_EMAIL, TEST_EMAIL]);
  });

  it('stays a guest when it is closed while the code is being verified', async () => {
    const { apiTransport, tokenStore } = await openSettings();
    let resolveVerification;
    apiTransport.handlers['POST /auth/verify'] = () =>
      new Promise((resolve) => (resolveVerification = resolve));
    await submitEmail();
    await enterCode();
    await pressControl('Close');
    await advanceTime(TRANSITION_DURATION_MS);

    await act(async () => resolveVerification(TEST_TOKENS));

    expect(await tokenStore.readText()).toBeNull();
    expect(listRequests(apiTransport, 'POST /auth/sign-out')).toHaveLength(1);
  });

  it('repeats a failed token write without using the code again', async () => {
    const { apiTransport, tokenStore } = await openSettings();
    jest.spyOn(tokenStore, 'writeText').mockRejectedValueOnce(new Error('keystore error'));
    await submitEmail();
    await enterCode();
    await screen.findByRole('alert');

    await pressControl('Confirm code');

    await screen.findByText(/^Last synced/);
    expect(listRequests(apiTransport, 'POST /auth/verify')).toHaveLength(1);
  });

  it('resumes a lesson at step 5 of 8 after signing in', async () => {
    const apiTransport = createAccountApi([buildLessonRecord('nile')]);
    const services = await openLesson(buildLesson({ taskCount: 8 }).steps, { apiTransport });
    await answerTapTasks({ correctCount: 4 });
    await restartApp({ services, path: 'settings' });

    await signIn();

    await restartApp({ services, path: FIRST_LESSON_PATH });
    expect(await screen.findByRole('progressbar', { name: 'Step 5 of 8' })).toBeOnTheScreen();
  });
});

describe('signing in to a different account that has data', () => {
  async function requestOtherAccountCode() {
    const services = await openSettings(createSignedInServices);
    await screen.findByText(/^Last synced/);
    await signOut();
    services.apiTransport.handlers = createAccountApi(
      [buildLessonRecord('nile')],
      'uid-2',
    ).handlers;
    services.apiTransport.requests = [];
    await submitEmail('grace@example.com');
    return services;
  }

  async function listSyncedLessonIds(services) {
    await screen.findByText(/^Last synced/);
    return Object.keys(readStoredProgress(services).lesson);
  }

  it('keeps both accounts’ lessons on merge', async () => {
    const services = await requestOtherAccountCode();
    await enterCode();

    await pressControl('Merge them');

    expect(await listSyncedLessonIds(services)).toEqual(['speed', 'nile']);
  });

  it('removes what it has listed on replace', async () => {
    const services = await requestOtherAccountCode();
    await enterCode();
    await pressControl('Replace this device’s progress');
    await screen.findByText('1 finished lesson');

    await pressControl('Replace');

    expect(await listSyncedLessonIds(services)).toEqual(['nile']);
  });

  it('stays a guest and uploads nothing when the question is closed', async () => {
    const { apiTransport } = await requestOtherAccountCode();
    await enterCode();
    await screen.findByText('Two sets of progress');

    await pressControl('Close');

    expect(await screen.findByRole('button', { name: /^Sign in/ })).toBeOnTheScreen();
    expect(listRequests(apiTransport, 'PUT /sync')).toEqual([]);
  });

  it('repeats a failed pull without using the code again', async () => {
    const { apiTransport } = await requestOtherAccountCode();
    jest
      .spyOn(apiTransport.handlers, 'GET /sync')
      .mockRejectedValueOnce(new Error('connection reset'));
    await enterCode();
    await screen.findByRole('alert');

    await pressControl('Confirm code');

    await screen.findByText('Two sets of progress');
    expect(listRequests(apiTransport, 'POST /auth/verify')).toHaveLength(1);
  });
});
