import { DEFAULT_OWL_APPEARANCE } from '@tawny/domain/companion';
import { addLocalDays } from '@tawny/domain/progress';
import { buildHubPacks, buildMoment, buildPost, buildProgress } from '@tawny/domain/testing';
import { waitFor } from '@testing-library/react-native';

import { createFakeClock } from '../../dev/clock.fake';
import { advanceTime } from '../testing/advanceTime';
import { trackAppState } from '../testing/appState';
import { createTestServices } from '../testing/createTestServices';
import { pressControl, renderApp } from '../testing/renderApp';
import { renderOwlSvg } from '../utils/owl/renderOwlSvg';

const MONDAY = '2027-03-29';
const PACKS = buildHubPacks({
  moments: Array.from({ length: 8 }, (_value, index) =>
    buildMoment({ date: addLocalDays(MONDAY, index) }),
  ),
  posts: [
    buildPost({ id: 'quiz', kind: 'quiz', quiz: { options: ['One', 'Three'], answer: 'Three' } }),
  ],
});
const PUBLISH_TIMEOUT_MS = 5000;

async function launchOnMonday(progressOptions) {
  const services = createTestServices({
    packs: PACKS,
    clock: createFakeClock(new Date(`${MONDAY}T19:00`)),
    stores: { progress: buildProgress(progressOptions) },
  });
  await renderApp({ services, path: 'posts/quiz' });
  await waitFor(() => expect(services.widget.timelines).toHaveLength(1), {
    timeout: PUBLISH_TIMEOUT_MS,
  });
  return services;
}

describe('WidgetUpdater', () => {
  it("schedules Wednesday's moment and no stale streak after a streak of 4 on Monday", async () => {
    const { widget } = await launchOnMonday({
      activeDates: [-3, -2, -1, 0].map((offset) => addLocalDays(MONDAY, offset)),
    });

    expect(widget.timelines[0].days.slice(0, 3)).toEqual([
      { date: '2027-03-29', streakText: '4-day streak', momentTitle: 'Moment of 2027-03-29' },
      { date: '2027-03-30', streakText: '4-day streak', momentTitle: 'Moment of 2027-03-30' },
      { date: '2027-03-31', streakText: 'Start a streak', momentTitle: 'Moment of 2027-03-31' },
    ]);
  });

  it("schedules the moment of a week later from the next month's pack", async () => {
    const { widget } = await launchOnMonday();

    expect(widget.timelines[0].days[7].momentTitle).toBe('Moment of 2027-04-05');
  });

  it('sends the owl at its growth stage', async () => {
    const { widget } = await launchOnMonday({ xp: 800 });

    expect(widget.timelines[0].owlSvg).toBe(
      renderOwlSvg({ ...DEFAULT_OWL_APPEARANCE, growthStage: 'young' }),
    );
  });

  it('sends a new timeline after progress', async () => {
    const { widget } = await launchOnMonday();

    await pressControl('Three', 'radio');

    await waitFor(() => expect(widget.timelines.at(-1).days[0].streakText).toBe('1-day streak'));
  });

  it('does not send an unchanged timeline again', async () => {
    const enterForeground = trackAppState();
    const { widget, clock } = await launchOnMonday();

    clock.setNow(new Date(`${MONDAY}T21:00`));
    await enterForeground();
    await advanceTime(PUBLISH_TIMEOUT_MS);

    expect(widget.timelines).toHaveLength(1);
  });
});
