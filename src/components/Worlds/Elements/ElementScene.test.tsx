import { screen, within } from '@testing-library/react-native';

import { readBuiltPacks } from '../../../../dev/testing/builtContent';
import { moveSlider } from '../../../testing/moveSlider';
import { recordAnnouncements } from '../../../testing/recordAnnouncements';
import { PHONE, pressControl } from '../../../testing/renderApp';
import { layOutStage, renderWorld } from '../../../testing/worldActions';

async function openTable(size) {
  await renderWorld('elements', { packs: readBuiltPacks('scene-elements'), size });
  await screen.findByLabelText('Temperature');
  await layOutStage();
}

describe('the periodic table', () => {
  it('colours by phase when the temperature changes', async () => {
    await openTable();

    await moveSlider('Temperature', 0);

    expect(screen.getByText('1 liquid')).toBeOnTheScreen();
  });

  it('announces a selected element', async () => {
    await openTable();

    const announcements = await recordAnnouncements(() => pressControl('80, Mercury', 'radio'));

    expect(announcements).toEqual([expect.stringMatching(/^Mercury, Transition metal, liquid/)]);
  });

  it.each([
    [1, 20],
    [2, 36],
  ])('sets symbols at a font scale of %i in %i points', async (fontScale, fontSize) => {
    await openTable({ ...PHONE, fontScale });

    const tile = screen.getByLabelText('26, Iron');

    expect(within(tile).getByText('Fe')).toHaveStyle({ fontSize });
  });
});
