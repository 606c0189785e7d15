import { screen, within } from '@testing-library/react-native';

import { buildRunEvents, STUDIO_PACKS, typeCode } from './testing/studioFixtures';
import { createSignedInServices } from '../../testing/createSignedInServices';
import { createTestServices } from '../../testing/createTestServices';
import { pressControl, renderApp, restartApp, TABLET_PORTRAIT } from '../../testing/renderApp';

const PATH = 'code/lessons/python-1';

async function runLesson(
  runEvents,
  { path = PATH, services = createTestServices({ packs: STUDIO_PACKS }) } = {},
) {
  services.webViewHost.runEvents = runEvents;
  await renderApp({ services, path });
  await pressControl('Run');
  return services;
}

function createOnlineServices() {
  const services = createSignedInServices({ packs: STUDIO_PACKS });
  services.apiTransport.handlers['POST /run'] = () => ({
    stdout: '42\n',
    stderr: '',
    timedOut: false,
  });
  return services;
}

describe('a studio lesson', () => {
  it('rewards two passes once, also after a restart', async () => {
    const services = await runLesson(buildRunEvents('42\n'));
    await screen.findByText('+10 feathers, +10 XP');
    await pressControl('Run');

    await restartApp({ services });

    expect(screen.getByRole('button', { name: '10 feathers' })).toBeOnTheScreen();
  });

  it('shows the expected output beside the actual one', async () => {
    await runLesson(buildRunEvents('2121\n'));

    expect(within(await screen.findByLabelText('Expected')).getByText('42')).toBeOnTheScreen();
    expect(within(screen.getByLabelText('Yours')).getByText('2121')).toBeOnTheScreen();
  });

  it('opens the next lesson without the result of the last', async () => {
    await runLesson(buildRunEvents('42\n'));

    await pressControl('Next');

    expect(screen.getByRole('heading', { name: 'Lesson 2' })).toBeOnTheScreen();
    expect(screen.queryByText('That’s it!')).not.toBeOnTheScreen();
  });

  it.each([
    [1, true],
    [2, false],
  ])(
    'on a portrait tablet at font scale %d, shows the output pane before a run: %s',
    async (fontScale, isPaneExpected) => {
      const services = createTestServices({ packs: STUDIO_PACKS });

      await renderApp({ services, path: PATH, size: { ...TABLET_PORTRAIT, fontScale } });

      await screen.findByText('A task.');
      expect(screen.queryByRole('heading', { name: 'Output' }) !== null).toBe(isPaneExpected);
    },
  );

  it('keeps typed code across a restart', async () => {
    const services = await renderApp({
      services: createTestServices({ packs: STUDIO_PACKS }),
      path: PATH,
    });
    await typeCode('print(6 * 7)');

    await restartApp({ services, path: PATH });

    expect(await screen.findByDisplayValue('print(6 * 7)')).toBeOnTheScreen();
  });

  it.each([
    ['Java', 'code/lessons/java-1'],
    ['Python without WebAssembly', PATH],
  ])('passes %s on the server', async (_description, path) => {
    await runLesson(buildRunEvents('', { status: 'unsupported' }), {
      path,
      services: createOnlineServices(),
    });

    expect(await screen.findByText('That’s it!')).toBeOnTheScreen();
  });

  it('says when the server cannot be reached', async () => {
    await runLesson([], {
      path: 'code/lessons/java-1',
      services: createSignedInServices({ packs: STUDIO_PACKS }),
    });

    expect(await screen.findByText(/can’t connect/)).toBeOnTheScreen();
  });

  it('tells a guest that Java needs an account before any run', async () => {
    await renderApp({
      services: createTestServices({ packs: STUDIO_PACKS }),
      path: 'code/lessons/java-1',
    });

    expect(await screen.findByText(/needs a free account/)).toBeOnTheScreen();
  });
});
