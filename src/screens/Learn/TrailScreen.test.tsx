import { buildCoursePack, buildLesson } from '@tawny/domain/testing';
import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { advanceTime } from '../../testing/advanceTime';
import { createLearnerServices, MOTION_LESSON_IDS } from '../../testing/createLearnerServices';
import { createTestServices } from '../../testing/createTestServices';
import { checkOption } from '../../testing/lessonActions';
import {
  PHONE,
  pressControl,
  renderApp,
  resizeWindow,
  TABLET_LANDSCAPE,
} from '../../testing/renderApp';
import { PALETTES } from '../../theme';

const UNLOCK_MESSAGE = 'Finish “Lesson 2” and I’ll open “Lesson 3” for you.';
const INCLUDE_HIDDEN = { includeHiddenElements: true };

function renderTrail({ size = PHONE, ...options } = {}) {
  return renderApp({ services: createLearnerServices(options), path: 'courses/motion', size });
}

function isSegmentLit(lessonId) {
  const row = within(screen.getByTestId(`trail-row-${lessonId}`));
  return row.queryAllByTestId('lit-path', INCLUDE_HIDDEN).length > 0;
}

function emitRowLayout(lessonId, y) {
  return fireEventAsync(screen.getByTestId(`trail-row-${lessonId}`), 'layout', {
    nativeEvent: { layout: { y } },
  });
}

async function samplePulseOpacity() {
  await advanceTime(300);
  return getAnimatedStyle(screen.getByTestId('trail-pulse', INCLUDE_HIDDEN)).opacity;
}

async function getSettledDashOffset() {
  await advanceTime(2000);
  // In Jest, Reanimated writes shared animated props only to the last component that uses them.
  const path = screen
    .UNSAFE_getAllByType(Path)
    .findLast(({ props }) => props.testID === 'lit-path');
  return path.props.jestAnimatedProps.value.strokeDashoffset;
}

describe('TrailScreen', () => {
  beforeEach(() => jest.clearAllMocks());

  it('shows done, available and locked lessons', async () => {
    await renderTrail({ doneLessonIds: ['speed'] });

    expect(screen.getByRole('button', { name: 'Lesson 1, done' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Lesson 2, available' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Lesson 3, locked' })).toBeOnTheScreen();
  });

  it('opens a preview from the notice of a locked lesson', async () => {
    await renderTrail();
    await pressControl('Lesson 3, locked');

    await pressControl('Preview it now');

    expect(await screen.findByText(/^Preview: your progress/)).toBeOnTheScreen();
  });

  it('lights only the segments that leave a done lesson', async () => {
    await renderTrail({ doneLessonIds: ['speed'] });

    expect(MOTION_LESSON_IDS.map(isSegmentLit)).toEqual([true, false, false]);
  });

  it('draws a newly finished segment only after the return from the lesson', async () => {
    const coursePack = buildCoursePack({ lessons: [buildLesson({ id: 'speed', taskCount: 1 })] });
    const services = createTestServices({ packs: { 'course-motion': coursePack } });
    await renderApp({ services, path: 'courses/motion' });
    await pressControl('Lesson 1, available');
    await checkOption('Jupiter');
    await pressControl('Continue');
    const offsetBeforeReturn = await getSettledDashOffset();

    await pressControl('Back to the trail');

    expect(offsetBeforeReturn).toBeGreaterThan(0);
    expect(await getSettledDashOffset()).toBe(0);
  });

  it('uses the dark palette in the light theme', async () => {
    await renderTrail({ settings: { theme: 'light' } });

    expect(screen.getByRole('heading', { name: 'Motion and forces' })).toHaveStyle({
      color: PALETTES.dark.text,
    });
  });

  it('scrolls the next lesson into the upper half of the window', async () => {
    await renderTrail({ doneLessonIds: ['speed'] });

    await emitRowLayout('acceleration', 1000);
    await emitRowLayout('free-fall', 2000);

    const [{ y }] = ScrollView.prototype.scrollTo.mock.lastCall;
    expect(y).toBeGreaterThan(1000 - PHONE.height / 2);
    expect(y).toBeLessThan(1000);
  });

  it.each(['Lesson 1, done', 'Lesson 2, available'])('opens "%s"', async (name) => {
    await renderTrail({ doneLessonIds: ['speed'] });

    await pressControl(name);

    expect(await screen.findByText('Question 1')).toBeOnTheScreen();
  });

  it('pulses the next lesson while it is focused', async () => {
    await renderTrail();

    expect(await samplePulseOpacity()).not.toBe(await samplePulseOpacity());
  });

  it('stops the pulse while a lesson is open', async () => {
    await renderTrail();

    await pressControl('Lesson 1, available');

    expect(await samplePulseOpacity()).toBe(await samplePulseOpacity());
  });

  it('shows and announces which lesson unlocks a locked lesson', async () => {
    await renderTrail();

    await pressControl('Lesson 3, locked');

    expect(screen.getByText(UNLOCK_MESSAGE)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(UNLOCK_MESSAGE);
  });

  it('dismisses the notice about a locked lesson', async () => {
    await renderTrail();
    await pressControl('Lesson 3, locked');

    await pressControl('Dismiss');

    expect(screen.queryByText(UNLOCK_MESSAGE)).not.toBeOnTheScreen();
  });

  it('keeps the notice through the sidebar breakpoint', async () => {
    await renderTrail();
    await pressControl('Lesson 3, locked');

    await resizeWindow(TABLET_LANDSCAPE);

    expect(screen.getByText(UNLOCK_MESSAGE)).toBeOnTheScreen();
  });

  it('leads from a complete course to the next course', async () => {
    await renderTrail({ doneLessonIds: MOTION_LESSON_IDS });

    await pressControl('Go to the next course');

    expect(await screen.findByRole('button', { name: 'Work, available' })).toBeOnTheScreen();
  });

  it('leads from a complete subject to Learn', async () => {
    await renderTrail({ doneLessonIds: [...MOTION_LESSON_IDS, 'work'] });

    await pressControl('Explore other subjects');

    expect(await screen.findByRole('tab', { name: 'Learn' })).toBeSelected();
  });

  it.each([
    ['omits', PHONE, 0],
    ['shows', TABLET_LANDSCAPE, 1],
  ])('%s the course summary at %j', async (_verb, size, expectedCount) => {
    await renderTrail({ size });

    expect(screen.queryAllByText('Predict how things move.')).toHaveLength(expectedCount);
  });

  it('offers a way back when the course is not in the catalogue', async () => {
    await renderApp({ path: 'courses/alchemy' });

    expect(screen.getByRole('button', { name: 'Go back' })).toBeOnTheScreen();
  });
});
