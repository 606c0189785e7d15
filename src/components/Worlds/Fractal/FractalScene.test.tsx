import { screen } from '@testing-library/react-native';

import { readBuiltPacks } from '../../../../dev/testing/builtContent';
import { advanceTime } from '../../../testing/advanceTime';
import { recordAnnouncements } from '../../../testing/recordAnnouncements';
import { pressControl } from '../../../testing/renderApp';
import { renderWorld } from '../../../testing/worldActions';

const openFractal = () => renderWorld('fractal', { packs: readBuiltPacks('scene-fractal') });

describe('the fractal explorer', () => {
  it('zooms to a landmark gradually', async () => {
    await openFractal();

    await pressControl('Seahorse valley', 'radio');
    await advanceTime(1250);

    expect(screen.getByLabelText(/^Zoom: \d\d(\.\d)?×$/)).toBeOnTheScreen();
  });

  it('keeps a landmark checked in every frame, during and after its transition', async () => {
    await openFractal();

    await pressControl('Dendrite', 'radio');

    for (let frameIndex = 0; frameIndex < 40; frameIndex += 1) {
      await advanceTime(16);
      expect(screen.getByRole('radio', { name: 'Dendrite' })).toBeChecked();
    }
  });

  it('adds up zoom presses that are made during a transition', async () => {
    await openFractal();

    await pressControl('Zoom in');
    await pressControl('Zoom in');
    await advanceTime(1000);

    expect(screen.getByLabelText('Zoom: 4×')).toBeOnTheScreen();
  });

  it('zooms a Julia set at the normal speed after a second press', async () => {
    await openFractal();
    await pressControl('Julia', 'radio');
    await pressControl('Zoom in');
    await advanceTime(100);

    await pressControl('Zoom in');
    await advanceTime(1000);

    expect(screen.getByLabelText('Zoom: 4×')).toBeOnTheScreen();
  });

  it('announces only the view at the end of a transition', async () => {
    await openFractal();

    const announcements = await recordAnnouncements(() => pressControl('Zoom in'));

    expect(announcements).toEqual(['Centre −0.700 + 0.000i, Zoom 2×']);
  });
});
