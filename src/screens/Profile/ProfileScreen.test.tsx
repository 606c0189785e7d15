import { buildProgress } from '@tawny/domain/testing';
import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../testing/createTestServices';
import { renderApp } from '../../testing/renderApp';

function renderProfile(progressOptions) {
  const services = createTestServices({ stores: { progress: buildProgress(progressOptions) } });
  return renderApp({ services, path: 'profile' });
}

describe('ProfileScreen', () => {
  it('shows the growth stage and level for the stored XP', async () => {
    await renderProfile({ xp: 1370 });

    expect(screen.getByText('Young owl · Level 6')).toBeVisible();
  });

  it('shows the XP remaining to the next level', async () => {
    await renderProfile({ xp: 1370 });

    expect(screen.getByText('430 XP to level 7')).toBeVisible();
  });

  it('shows a streak that was active yesterday', async () => {
    await renderProfile({ activeDates: ['2027-03-08', '2027-03-09'] });

    expect(screen.getByText('2 days in a row')).toBeVisible();
  });

  it('shows a lapsed streak as an invitation', async () => {
    await renderProfile({ activeDates: ['2027-03-07', '2027-03-08'] });

    expect(screen.getByText('One lesson starts a streak')).toBeVisible();
  });

  it('marks only the stored badges as earned', async () => {
    await renderProfile({ badges: ['streak-7'] });

    expect(screen.getByRole('img', { name: /, earned$/ })).toHaveAccessibleName('7 days, earned');
  });
});
