import { screen } from '@testing-library/react-native';

import { readBuiltPack } from '../../../../dev/testing/builtContent';
import { advanceTime } from '../../../testing/advanceTime';
import { moveSlider } from '../../../testing/moveSlider';
import { recordAnnouncements } from '../../../testing/recordAnnouncements';
import { PHONE, pressControl } from '../../../testing/renderApp';
import { renderWorld } from '../../../testing/worldActions';

const RAMP = readBuiltPack('scene-experiment-galileo-ramp');
const LARGE_TEXT_PHONE = { ...PHONE, fontScale: 2 };

async function openRamp(size) {
  await renderWorld('experiment', { packs: { 'scene-experiment-experiment': RAMP }, size });
  await pressControl('Twice as far');
}

const setRollingTime = (seconds) => moveSlider('Rolling time', seconds);

async function runTrials(rollingTimes) {
  for (const seconds of rollingTimes) {
    await setRollingTime(seconds);
    await pressControl('Release');
    await advanceTime(seconds * 1000 + 100);
  }
}

describe('an experiment at twice the text size', () => {
  it('describes the apparatus in text', async () => {
    await openRamp(LARGE_TEXT_PHONE);

    expect(screen.getByText(RAMP.alt)).toBeOnTheScreen();
  });

  it('labels each read-out of a run', async () => {
    await openRamp(LARGE_TEXT_PHONE);

    await runTrials([1]);

    expect(screen.getByText(/Distance: 1.48 m/)).toBeOnTheScreen();
  });
});

describe('an experiment', () => {
  it('records a measurement when a trial ends', async () => {
    await openRamp();

    await runTrials([1]);

    expect(screen.getByLabelText(/^Run 1: .*Distance 1.48 m/)).toBeOnTheScreen();
  });

  it('discards a trial whose settings change while it runs', async () => {
    await openRamp();
    await pressControl('Release');

    await setRollingTime(0.4);
    await advanceTime(2500);

    expect(screen.queryByLabelText(/^Run 1/)).toBeNull();
  });

  it('does not count a repeated setting towards the conclusion', async () => {
    await openRamp();

    await runTrials([0.4, 0.4, 0.6]);

    expect(screen.getByText('2 of 3 settings tried')).toBeOnTheScreen();
  });

  it('names the slider to change after a trial that varied only another one', async () => {
    await openRamp();
    await runTrials([0.4]);

    await moveSlider('Slope', 10);
    await runTrials([0.4]);

    expect(screen.getByText('Change “Rolling time” to try a new setting.')).toBeOnTheScreen();
  });

  it('compares the conclusion with the prediction', async () => {
    await openRamp();
    await runTrials([0.4, 0.6, 0.8]);

    await pressControl('Draw a conclusion');
    await pressControl('Distance grows with time squared');

    expect(screen.getByText(/You predicted “Twice as far”. That would need/)).toBeOnTheScreen();
  });

  it('announces the measurement of a trial once', async () => {
    await openRamp();

    const announcements = await recordAnnouncements(() => runTrials([1]));

    expect(announcements).toEqual([expect.stringMatching(/^Run 1: .*Distance 1.48 m/)]);
  });
});
