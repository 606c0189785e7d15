import { buildHubPacks, buildMoment, buildPost } from '@tawny/domain/testing';
import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../testing/advanceTime';
import { trackAppState } from '../../testing/appState';
import { createTestServices } from '../../testing/createTestServices';
import { getVisibleHeading, layOutFeed } from '../../testing/hubActions';
import { pressControl, renderApp } from '../../testing/renderApp';

const DATES = ['2027-02-28', '2027-03-09', '2027-03-10', '2027-03-11', '2027-04-01'];

/** The fake API has no handlers, so the device is offline. */
function createDailyServices(dates = DATES) {
  const moments = dates.map((date) => buildMoment({ date }));
  const posts = dates.map((date) => buildPost({ id: date, publishedAt: date }));
  return createTestServices({ packs: buildHubPacks({ moments, posts }) });
}

describe('DailyCards', () => {
  it('shows a bundled moment on a first launch without a connection', async () => {
    await renderApp({ services: createDailyServices() });

    expect(await screen.findByRole('button', { name: /Today’s moment/ })).toHaveTextContent(
      /Moment of 2027-03-10/,
    );
  });

  it("shows yesterday's moment when today's could not be fetched", async () => {
    await renderApp({ services: createDailyServices(['2027-03-09']) });

    expect(await screen.findByRole('button', { name: /Latest moment/ })).toHaveTextContent(
      /Moment of 2027-03-09/,
    );
  });

  it("reads only the current month's posts and moments", async () => {
    const { bundledContent } = await renderApp({ services: createDailyServices() });
    await screen.findByText('Title of 2027-03-10');

    const packIds = bundledContent.readPackIds.filter((id) => /^(posts|moments)-/.test(id));

    expect(packIds.sort()).toEqual(['moments-2027-03', 'posts-2027-03']);
  });

  it('changes the moment and the teaser at local midnight', async () => {
    const services = createDailyServices();
    services.clock.setNow(new Date(2027, 2, 10, 23, 59));
    await renderApp({ services });
    await screen.findByText('Moment of 2027-03-10');

    services.clock.setNow(new Date(2027, 2, 11));
    await advanceTime(60_000);

    expect(await screen.findByText('Moment of 2027-03-11')).toBeOnTheScreen();
    expect(await screen.findByText('Title of 2027-03-11')).toBeOnTheScreen();
  });

  it('changes the moment on return to the foreground', async () => {
    const enterForeground = trackAppState();
    const { clock } = await renderApp({ services: createDailyServices() });

    clock.setNow(new Date(2027, 3, 1, 9));
    await enterForeground();

    expect(await screen.findByText('Moment of 2027-04-01')).toBeOnTheScreen();
  });

  it('opens the moment with its source and illustration label', async () => {
    await renderApp({ services: createDailyServices() });

    await pressControl(/Today’s moment/);

    expect(await screen.findByText('Source: NASA')).toBeOnTheScreen();
    expect(screen.getByText('Illustration')).toBeOnTheScreen();
  });

  it("opens the feed at the teaser's post", async () => {
    await renderApp({ services: createDailyServices() });

    await pressControl(/New in the Hub/);
    await layOutFeed();

    expect(getVisibleHeading()).toHaveTextContent('Title of 2027-03-10');
  });
});
