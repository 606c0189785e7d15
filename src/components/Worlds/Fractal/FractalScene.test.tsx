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
    expect(screen.getByRole('radio', { name: 'Seahorse valley' })).toBeChecked();
  });

  it('adds up zoom presses that are made during a transition', async () => {
    await openFractal();

    await pressControl('Zoom in');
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
