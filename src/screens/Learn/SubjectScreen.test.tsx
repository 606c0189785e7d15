import { screen, within } from '@testing-library/react-native';

import { createLearnerServices } from '../../testing/createLearnerServices';
import { renderApp, TABLET_PORTRAIT } from '../../testing/renderApp';

describe('SubjectScreen', () => {
  it('shows a course with its level, goal and progress', async () => {
    await renderApp({
      services: createLearnerServices({ doneLessonIds: ['speed'] }),
      path: 'subjects/physics',
    });

    const card = within(screen.getByRole('button', { name: /^Motion and forces,/ }));
    expect(card.getByText('Level 1')).toBeOnTheScreen();
    expect(card.getByText('Predict how things move.')).toBeOnTheScreen();
    expect(card.getByText('1 of 3 lessons done')).toBeOnTheScreen();
  });

  it('lists the lessons of a course on a tablet', async () => {
    await renderApp({
      services: createLearnerServices(),
      path: 'subjects/history',
      size: TABLET_PORTRAIT,
    });

    const card = within(screen.getByRole('button', { name: /^Ancient Egypt,/ }));
    expect(card.getByText('The Nile')).toBeOnTheScreen();
  });

  it('has the owl button when the subject is unknown', async () => {
    await renderApp({ services: createLearnerServices(), path: 'subjects/alchemy' });

    expect(screen.getByRole('button', { name: 'Ask Tawny' })).toBeOnTheScreen();
  });

  it('lists only the courses of its subject', async () => {
    await renderApp({ services: createLearnerServices(), path: 'subjects/history' });

    expect(screen.getByRole('button', { name: /, level \d/ })).toHaveAccessibleName(
      /^Ancient Egypt/,
    );
  });

  it.each([
    ['is not in the catalogue', 'alchemy'],
    ['has no course', 'botany'],
  ])('offers a way back when the subject %s', async (_description, subjectId) => {
    await renderApp({ services: createLearnerServices(), path: `subjects/${subjectId}` });

    expect(screen.getByRole('button', { name: 'Go back' })).toBeOnTheScreen();
  });
});
