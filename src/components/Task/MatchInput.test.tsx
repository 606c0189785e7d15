import { buildMatchTask } from '@tawny/domain/testing';
import { screen } from '@testing-library/react-native';

import { CORRECT_HEADLINE_PATTERN, openTask } from '../../testing/lessonActions';
import { PHONE, pressControl } from '../../testing/renderApp';

async function pressCards(...names) {
  for (const name of names) {
    await pressControl(name);
  }
}

describe('a match task', () => {
  beforeEach(() => openTask(buildMatchTask()));

  it.each([
    ['Peru', 'Lima'],
    ['Lima', 'Peru'],
  ])('links %s and then %s', async (firstName, secondName) => {
    await pressCards(firstName, secondName);

    expect(screen.getByRole('button', { name: 'Peru, paired with Lima' })).toBeOnTheScreen();
  });

  it('undoes a link when one of its cards is tapped', async () => {
    await pressCards('Peru', 'Tokyo');

    await pressControl('Tokyo, paired with Peru');

    expect(screen.queryByRole('button', { name: /paired with/ })).toBeNull();
  });

  it('moves a linked option to another term', async () => {
    await pressCards('Peru', 'Tokyo');

    await pressCards('Japan', 'Tokyo, paired with Peru');

    expect(screen.getByRole('button', { name: 'Tokyo, paired with Japan' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Peru, paired/ })).toBeNull();
  });

  it('cannot be checked while a term has no link', async () => {
    await pressCards('Peru', 'Lima', 'Kenya', 'Nairobi');

    expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
  });

  it('accepts the correct pairs', async () => {
    await pressCards('Peru', 'Lima', 'Kenya', 'Nairobi', 'Japan', 'Tokyo');

    await pressControl('Check');

    expect(screen.getByRole('heading', { name: CORRECT_HEADLINE_PATTERN })).toBeOnTheScreen();
  });

  it('corrects only the incorrect pairs', async () => {
    await pressCards('Peru', 'Nairobi', 'Kenya', 'Lima', 'Japan', 'Tokyo');

    await pressControl('Check');

    expect(screen.getByText('Peru → Lima')).toBeOnTheScreen();
    expect(screen.queryByText('Japan → Tokyo')).toBeNull();
  });
});

describe('a match task in large text on a phone', () => {
  it('names the partner on a linked card, in place of a drawn link', async () => {
    await openTask(buildMatchTask(), { size: { ...PHONE, fontScale: 2 } });

    await pressCards('Peru', 'Lima');

    expect(screen.getByText('paired with Lima')).toBeOnTheScreen();
  });
});
