import { buildCoursePack, buildLesson } from '@tawny/domain/testing';
import { screen } from '@testing-library/react-native';

import { HomeScreen } from '../screens/Home/HomeScreen';
import { HubScreen } from '../screens/Hub/HubScreen';
import { LearnScreen } from '../screens/Learn/LearnScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { WorldsScreen } from '../screens/Worlds/WorldsScreen';
import { createTestServices } from '../testing/createTestServices';
import { answerTapTasks, checkOption } from '../testing/lessonActions';
import { pressControl, renderApp } from '../testing/renderApp';

const SCREEN_BY_TAB = {
  Learn: LearnScreen,
  Hub: HubScreen,
  Worlds: WorldsScreen,
  Profile: ProfileScreen,
  Home: HomeScreen,
};
const TAB_NAMES = Object.keys(SCREEN_BY_TAB);

function listProps(tabName) {
  return screen
    .UNSAFE_getByType(SCREEN_BY_TAB[tabName])
    .findAll(() => true)
    .map(({ props }) => props);
}

/** A component that renders gives its children new props objects. */
async function listRenderedTabs(performAction) {
  const previousProps = new Set(TAB_NAMES.flatMap(listProps));
  await performAction();
  return TAB_NAMES.filter((tabName) =>
    listProps(tabName).some((props) => !previousProps.has(props)),
  );
}

describe('the mounted tabs behind a lesson', () => {
  beforeEach(async () => {
    const coursePack = buildCoursePack({ lessons: [buildLesson({ id: 'speed', taskCount: 2 })] });
    await renderApp({ services: createTestServices({ packs: { 'course-motion': coursePack } }) });
    for (const tabName of TAB_NAMES) {
      await pressControl(tabName, 'tab');
    }
    await pressControl(/Lesson 1/);
    await answerTapTasks({ correctCount: 1 });
  });

  it('do not render when a task is answered', async () => {
    const renderedTabs = await listRenderedTabs(() => checkOption('Jupiter'));

    expect(renderedTabs).toEqual([]);
  });

  it('render when the lesson is passed', async () => {
    const renderedTabs = await listRenderedTabs(() => answerTapTasks({ correctCount: 1 }));

    expect(renderedTabs).toContain('Home');
  });
});
