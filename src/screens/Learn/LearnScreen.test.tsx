import { screen } from '@testing-library/react-native';

import { createLearnerServices } from '../../testing/createLearnerServices';
import { renderApp } from '../../testing/renderApp';

function renderLearn(options) {
  return renderApp({ services: createLearnerServices(options), path: 'learn' });
}

function listSubjectNames() {
  return screen.getAllByText(/^(Physics|History|Music|Botany)$/).map((text) => text.props.children);
}

describe('LearnScreen', () => {
  it('lists only the subjects that have a course', async () => {
    await renderLearn();

    expect(listSubjectNames()).toEqual(['Physics', 'History', 'Music']);
  });

  it('lists the selected subjects first', async () => {
    await renderLearn({ settings: { selectedSubjectIds: ['music'] } });

    expect(listSubjectNames()).toEqual(['Music', 'Physics', 'History']);
  });

  it('sums the progress of all courses in a subject', async () => {
    await renderLearn({ doneLessonIds: ['speed', 'work', 'nile'] });

    expect(
      screen.getByRole('button', { name: 'Physics, 2 courses, 2 of 4 lessons done' }),
    ).toBeOnTheScreen();
  });
});
