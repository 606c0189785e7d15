import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { buildRunEvents, STUDIO_PACKS, typeCode } from './testing/studioFixtures';
import { advanceTime } from '../../testing/advanceTime';
import { createSignedInServices } from '../../testing/createSignedInServices';
import { createTestServices } from '../../testing/createTestServices';
import { pressControl, renderApp, restartApp } from '../../testing/renderApp';

async function createProject() {
  const services = await renderApp({ services: createTestServices({ packs: STUDIO_PACKS }) });
  await pressControl('Code studio');
  await pressControl('New project');
  await pressControl('Hello');
  await screen.findByDisplayValue('example code');
  return services;
}

describe('a code project', () => {
  it('keeps its code and new name across a restart', async () => {
    const services = await createProject();
    await typeCode('print("mine")');
    await pressControl('Rename or delete');
    await fireEventAsync.changeText(screen.getByLabelText('Name'), '  Dice   game ');
    await pressControl('Save name');

    await restartApp({ services, path: 'code' });
    await pressControl('Dice game, Python');

    expect(await screen.findByDisplayValue('print("mine")')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    await createProject();

    await pressControl('Rename or delete');
    await pressControl('Delete project');
    await pressControl('Delete for good');

    expect(await screen.findByText(/an idea of your own/)).toBeOnTheScreen();
  });

  it('asks for missing input and runs again with it', async () => {
    const { webViewHost } = await createProject();
    webViewHost.runEvents = buildRunEvents('', { status: 'inputRequired' });
    await pressControl('Run');

    await pressControl('Add input');
    await fireEventAsync.changeText(screen.getByLabelText('Lines of input'), '21');
    await pressControl('Run with this input');

    expect(webViewHost.programs.map(({ stdin }) => stdin)).toEqual(['', '21']);
  });

  it('can be stopped while it runs', async () => {
    await createProject();
    await pressControl('Run');

    await pressControl('Stop');

    expect(await screen.findByText('Stopped')).toBeOnTheScreen();
  });

  it('reopens the editor with the latest code after Stop has terminated the renderer', async () => {
    await renderApp({
      services: createTestServices({ packs: STUDIO_PACKS }),
      path: 'code/languages/html',
    });
    await pressControl('Hello');
    await typeCode('<p>Mine</p>');
    const firstEditor = screen.getByLabelText('Code');
    await pressControl('Run');

    await pressControl('Stop');
    await advanceTime(1000);

    expect(firstEditor).not.toBeOnTheScreen();
    expect(screen.getByDisplayValue('<p>Mine</p>')).toBeOnTheScreen();
  });

  describe('whose run ends the renderer process', () => {
    async function crashRun() {
      const { webViewHost } = await createProject();
      await typeCode('grow()');
      await pressControl('Run');
      await act(async () => webViewHost.crashPages());
      return webViewHost;
    }

    it('reports that the memory ran out', async () => {
      await crashRun();

      expect(screen.getByText('Stopped: out of memory')).toBeOnTheScreen();
    });

    it('reopens the editor with the latest code', async () => {
      await crashRun();

      expect(await screen.findByDisplayValue('grow()')).toBeOnTheScreen();
    });

    it('runs again', async () => {
      const webViewHost = await crashRun();
      webViewHost.runEvents = buildRunEvents('Hoot');

      await pressControl('Run');

      expect(await screen.findByText('Hoot')).toBeOnTheScreen();
    });
  });

  it('jumps to the end of long output', async () => {
    const { webViewHost } = await createProject();
    webViewHost.runEvents = buildRunEvents(`${'Hoot\n'.repeat(50_000)}Last line`);
    await pressControl('Run');

    await pressControl('Jump to the end');

    expect(screen.getByText(/Last line$/)).toBeOnTheScreen();
  });

  it('discards the late result of a server run that a newer run replaced', async () => {
    const services = createSignedInServices({ packs: STUDIO_PACKS });
    services.apiTransport.handlers['POST /run'] = async ({ body: { stdin } }) => {
      await new Promise((resolve) => setTimeout(resolve, stdin === '' ? 3000 : 0));
      return { stdout: `Read [${stdin}]`, stderr: '', timedOut: false };
    };
    await renderApp({ services, path: 'code/languages/java' });
    await pressControl('Hello');
    await pressControl('Run');

    await pressControl('Input');
    await fireEventAsync.changeText(screen.getByLabelText('Lines of input'), '21');
    await pressControl('Run with this input');
    await advanceTime(3000);

    expect(screen.getByText(/^Read/)).toHaveTextContent('Read [21]');
  });

  it('loads no page or runtime before one is opened', async () => {
    const services = await renderApp({
      services: createTestServices({ packs: STUDIO_PACKS }),
      path: 'code',
    });

    await screen.findByText('Your projects');

    expect(services.webViewHost.readFileNames).toEqual([]);
  });
});
