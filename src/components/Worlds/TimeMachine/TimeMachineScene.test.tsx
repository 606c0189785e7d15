import { fireEventAsync, screen } from '@testing-library/react-native';

import { readBuiltPacks } from '../../../../dev/testing/builtContent';
import { advanceTime } from '../../../testing/advanceTime';
import { recordAnnouncements } from '../../../testing/recordAnnouncements';
import { PHONE, pressControl } from '../../../testing/renderApp';
import { layOutStage, renderWorld } from '../../../testing/worldActions';

const packs = readBuiltPacks('time-');

async function travelToYear(text) {
  await renderWorld('time-machine', { packs });
  await fireEventAsync.changeText(await screen.findByLabelText('Type a year'), text);
  await layOutStage();
  await pressControl('Travel');
  await advanceTime(1000);
}

describe('Time machine', () => {
  it('shows the events of a typed year', async () => {
    await travelToYear('44 BC');

    expect(screen.getByRole('heading', { name: /Julius Caesar/ })).toBeOnTheScreen();
  });

  it('labels an approximate date', async () => {
    await travelToYear('-3000');

    expect(screen.getByText(/^About 3000 BCE .*Africa$/)).toBeOnTheScreen();
  });

  it('shows the nearest events under their own year for the current year', async () => {
    await travelToYear('2027');

    expect(screen.getByText(/^No events for 2027/)).toBeOnTheScreen();
    expect(screen.getByText(/^2024 .*Space$/)).toBeOnTheScreen();
  });

  it.each([
    ['0', /no year 0/],
    ['2028', /hasn’t happened/],
  ])('explains why "%s" is rejected and keeps the text', async (text, message) => {
    await travelToYear(text);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Type a year')).toHaveDisplayValue(text);
  });

  it('has an event in the year of every landmark', () => {
    const eventYears = packs['time-events'].events.map(({ year }) => year);

    const landmarkYears = packs['time-scenery'].landmarks.map(({ year }) => year);

    expect(landmarkYears.filter((year) => !eventYears.includes(year))).toEqual([]);
  });

  it('announces the events at the destination, and none on the way', async () => {
    await travelToYear('2000');
    await fireEventAsync.changeText(screen.getByLabelText('Type a year'), '44 BC');

    const announcements = await recordAnnouncements(() => pressControl('Travel'));

    expect(announcements).toEqual([expect.stringMatching(/^44 BCE: .*Julius Caesar/)]);
  });
});

describe('Time machine on a short stage', () => {
  async function openShortStage(fontScale) {
    await renderWorld('time-machine', { packs, size: { ...PHONE, fontScale } });
    await screen.findByLabelText('Type a year');
    await layOutStage({ width: 360, height: 320 });
  }

  const getLandmarkName = (name) => screen.getByText(name, { includeHiddenElements: true });

  it('names the neighbouring landmarks at the default text size', async () => {
    await openShortStage(1);

    expect(getLandmarkName('Space Shuttle')).not.toHaveStyle({ opacity: 0 });
  });

  it('names only the nearest landmark at twice the text size', async () => {
    await openShortStage(2);

    expect(getLandmarkName('Moon landing')).not.toHaveStyle({ opacity: 0 });
    expect(getLandmarkName('Space Shuttle')).toHaveStyle({ opacity: 0 });
  });

  it.each([1, 2])('shows the age of the year once at a font scale of %i', async (fontScale) => {
    await openShortStage(fontScale);

    expect(screen.getAllByText('58 years ago')).toHaveLength(1);
  });
});
