import { buildCourse } from '@tawny/domain/testing';
import { screen } from '@testing-library/react-native';

import { readBuiltPack } from '../../../../dev/testing/builtContent';
import { advanceTime } from '../../../testing/advanceTime';
import { moveSlider } from '../../../testing/moveSlider';
import { recordAnnouncements } from '../../../testing/recordAnnouncements';
import { pressControl } from '../../../testing/renderApp';
import { renderWorld } from '../../../testing/worldActions';

const pack = readBuiltPack('scene-orrery');

async function openOrrery() {
  const planets = pack.planets.map((planet) => ({
    ...planet,
    lessonId: buildCourse().lessonIds[0],
  }));
  await renderWorld('orrery', { packs: { 'scene-orrery': { ...pack, planets } } });
  await screen.findByLabelText('Year');
}

describe('Orrery', () => {
  it('stops playing at the last supported year', async () => {
    await openOrrery();
    await moveSlider('Year', 2298);

    await pressControl('Fastest', 'radio');
    await advanceTime(2000);

    expect(screen.getByLabelText('Year')).toHaveAccessibilityValue({ text: '2300' });
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it('stops its frame loop while a lesson covers it', async () => {
    await openOrrery();
    await pressControl('Next planet');
    await pressControl('Fast', 'radio');

    await pressControl(/^Lesson:/);
    await advanceTime(10_000);
    await pressControl(/^(Close|Leave)/);
    await advanceTime(200);

    expect(screen.getByLabelText('Year')).toHaveAccessibilityValue({ text: '2027' });
  });

  it('announces a planet once while its distances keep changing', async () => {
    await openOrrery();
    await pressControl('Fast', 'radio');

    const announcements = await recordAnnouncements(() => pressControl('Next planet'));

    expect(announcements).toEqual([`Mercury. ${pack.planets[0].fact}`]);
  });

  it('announces nothing once a lesson covers it', async () => {
    await openOrrery();

    const announcements = await recordAnnouncements(async () => {
      await pressControl('Next planet');
      await pressControl(/^Lesson:/);
    });

    expect(announcements).not.toContainEqual(expect.stringContaining('Mercury'));
  });
});
