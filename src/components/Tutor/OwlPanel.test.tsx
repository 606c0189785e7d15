import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createErrorResponse } from '../../../dev/apiTransport.fake';
import { advanceTime } from '../../testing/advanceTime';
import {
  createOwlServices,
  listOwlRequests,
  sendQuestion,
  typeQuestion,
} from '../../testing/owlActions';
import {
  pressControl,
  renderApp,
  resizeWindow,
  restartApp,
  TABLET_LANDSCAPE,
} from '../../testing/renderApp';

const ANSWER = 'Air scatters it.';
const ONLINE = {
  handleCloudRequest: () => ({ text: ANSWER, lessonIds: ['scattering', 'unknown'] }),
};
const FAILING_DEVICE = {
  ...ONLINE,
  createDeviceReply: () => Promise.reject(new Error('guardrail')),
};

async function openOwl(options = {}) {
  const services = await renderApp({ services: createOwlServices(options), path: 'settings' });
  await pressControl('Ask Tawny');
  return services;
}

async function askOwl(options = {}) {
  const services = await openOwl(options);
  await sendQuestion();
  return services;
}

describe('routing', () => {
  it('answers from the cloud with links to local lessons only', async () => {
    await askOwl(ONLINE);

    expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
    expect(screen.getByText('AI answers, in the cloud')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Lesson: / })).toHaveLength(1);
  });

  it('answers on the device when it has a model', async () => {
    const services = await askOwl({ ...ONLINE, createDeviceReply: () => 'A local answer.' });

    expect(await screen.findByText('A local answer.')).toBeOnTheScreen();
    expect(screen.getByText('AI answers, on this device')).toBeOnTheScreen();
    expect(listOwlRequests(services)).toEqual([]);
  });

  it('sends nothing when the on-device model fails', async () => {
    const services = await askOwl(FAILING_DEVICE);

    expect(await screen.findByText('I couldn’t answer on this device')).toBeOnTheScreen();
    expect(listOwlRequests(services)).toEqual([]);
  });

  it('labels the cloud answer that the learner chose after a failure', async () => {
    await askOwl(FAILING_DEVICE);

    await pressControl('Ask in the cloud');

    expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
    expect(screen.getByText('AI answers, in the cloud')).toBeOnTheScreen();
  });

  it('offers the cloud when the on-device model never replies', async () => {
    await askOwl({ createDeviceReply: () => new Promise(() => {}) });

    await advanceTime(45_000);

    expect(screen.getByRole('button', { name: 'Ask in the cloud' })).toBeOnTheScreen();
  });

  it('acceptance check 6: shows the connection message and lesson search when offline', async () => {
    await askOwl();

    expect(await screen.findByText('The owl needs a connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Search lessons')).toHaveDisplayValue('Why is the sky so blue?');
    expect(await screen.findByRole('button', { name: /^Scattering of light/ })).toBeOnTheScreen();
  });

  it('tells a rate limit from a missing connection', async () => {
    await askOwl({ handleCloudRequest: () => createErrorResponse(429, 'rate_limited') });

    expect(await screen.findByText('The owl needs a rest')).toBeOnTheScreen();
  });
});

describe('the conversation', () => {
  it('retries a failed question without repeating it', async () => {
    const services = await askOwl();
    services.apiTransport.handlers['POST /owl'] = ONLINE.handleCloudRequest;

    await pressControl('Try again');

    expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
    expect(listOwlRequests(services).at(-1).body.messages).toHaveLength(1);
  });

  it('discards the reply to a canceled question', async () => {
    let resolveReply;
    const reply = new Promise((resolve) => (resolveReply = resolve));
    await askOwl({ createDeviceReply: () => reply });

    await pressControl('Stop');
    await act(async () => resolveReply(ANSWER));

    expect(screen.getByRole('button', { name: 'Ask again' })).toBeOnTheScreen();
    expect(screen.queryByText(ANSWER)).toBeNull();
  });

  it('is kept through a restart', async () => {
    const services = await askOwl(ONLINE);

    await restartApp({ services });
    await pressControl('Ask Tawny');

    expect(screen.getByText(ANSWER)).toBeOnTheScreen();
  });

  it('can be cleared', async () => {
    const { keyValueStore } = await askOwl(ONLINE);

    await pressControl('Clear history');
    await pressControl('Clear');

    expect(screen.queryByText(ANSWER)).toBeNull();
    expect(keyValueStore.items.get('tawny.owlChats')).not.toContain('sky');
  });

  it('refuses an overlong question and says why', async () => {
    await openOwl();

    await typeQuestion('a'.repeat(501));

    expect(screen.getByRole('alert')).toHaveTextContent(/500 characters/);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('the sheet', () => {
  it('gives way to the lesson of a chip', async () => {
    await askOwl(ONLINE);

    await pressControl('Lesson: Scattering of light');

    expect(await screen.findByText('Ångström measured the wavelengths.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your question')).toBeNull();
  });

  it('keeps the draft when it becomes a side panel', async () => {
    await openOwl();
    await typeQuestion('What is');

    await resizeWindow(TABLET_LANDSCAPE);

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('What is');
  });

  it('closes on the hardware back button and keeps the screen', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openOwl();
    const [, handleBackPress] = addListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.queryByLabelText('Your question')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});
