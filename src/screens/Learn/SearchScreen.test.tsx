import { fireEventAsync, screen } from '@testing-library/react-native';

import { createOwlServices } from '../../testing/owlActions';
import { pressControl, renderApp } from '../../testing/renderApp';

async function typeQuery(query, path = 'learn') {
  await renderApp({ services: createOwlServices(), path });
  await pressControl('Search lessons');
  await fireEventAsync.changeText(screen.getByRole('searchbox'), query);
}

describe('SearchScreen', () => {
  it.each(['home', 'learn'])('opens a lesson that was found offline from %s', async (path) => {
    await typeQuery('gravty', path);

    await pressControl(/^Free fall, Physics/);

    expect(await screen.findByText('Two balls leave a table.')).toBeOnTheScreen();
  });

  it('searches only after typing has paused', async () => {
    await typeQuery('gravity');

    expect(screen.queryByText('Free fall')).toBeNull();
    expect(await screen.findByText('Free fall')).toBeOnTheScreen();
  });

  it('hands a query without results to the owl', async () => {
    await typeQuery('Who was Cleopatra?');

    await pressControl('Ask Tawny instead');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Who was Cleopatra?');
  });

  it('leaves the index unread until it opens', async () => {
    const { bundledContent } = await renderApp({ services: createOwlServices(), path: 'learn' });

    expect(bundledContent.readPackIds).not.toContain('lesson-index');
  });
});
