import { buildCourse, buildWorld } from '@tawny/domain/testing';
import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../testing/createTestServices';
import { pressControl, renderApp } from '../../testing/renderApp';
import { layOutStage } from '../../testing/worldActions';

const FRACTAL = buildWorld({ lessonIds: [buildCourse().lessonIds[0], 'not-in-catalogue'] });
const ORRERY = buildWorld({ id: 'orrery', title: 'Orrery', kind: 'orrery', group: 'Space' });
const UNSUPPORTED = buildWorld({ id: 'hologram', title: 'Hologram', kind: 'hologram' });

function renderWorlds(worlds, path = 'worlds') {
  return renderApp({
    services: createTestServices({
      packs: { worlds: { worlds }, 'scene-fractal': { landmarks: [] } },
    }),
    path,
  });
}

describe('Worlds', () => {
  it('filters the gallery by group', async () => {
    await renderWorlds([FRACTAL, ORRERY]);

    await pressControl('Space', 'radio');

    expect(screen.getByText('Orrery')).toBeOnTheScreen();
    expect(screen.queryByText('Fractal explorer')).toBeNull();
  });

  it('badges exactly one world as today’s', async () => {
    await renderWorlds([FRACTAL, ORRERY]);

    expect(await screen.findAllByText('Today')).toHaveLength(1);
  });

  it('hides a world of an unknown kind', async () => {
    await renderWorlds([UNSUPPORTED, FRACTAL]);

    await screen.findAllByText('Fractal explorer');
    expect(screen.queryByText('Hologram')).toBeNull();
  });

  it('offers a way back from a link to a world of an unknown kind', async () => {
    await renderWorlds([UNSUPPORTED], 'worlds/hologram');

    expect(await screen.findByRole('button', { name: 'Go back' })).toBeOnTheScreen();
  });

  it('opens the world of the day from Home', async () => {
    await renderWorlds([FRACTAL], 'home');

    await pressControl(/World of the day/);

    expect(await screen.findByRole('radio', { name: 'Mandelbrot' })).toBeOnTheScreen();
  });

  it('links to the related lessons that the catalogue has', async () => {
    await renderWorlds([FRACTAL], 'worlds/fractal-explorer');
    await screen.findByRole('radio', { name: 'Mandelbrot' });

    await pressControl('About this world');

    expect(screen.getAllByRole('button', { name: /^Lesson:/ })).toHaveLength(1);
  });

  it('keeps the back button when the scene’s pack cannot be read', async () => {
    await renderWorlds([ORRERY], 'worlds/orrery');
    await layOutStage();

    await screen.findByText('This didn’t open');
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });
});
