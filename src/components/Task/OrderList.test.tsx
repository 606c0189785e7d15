import { buildSortTask, buildTimelineTask } from '@tawny/domain/testing';
import { act, waitFor, fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { CORRECT_HEADLINE_PATTERN, openTask } from '../../testing/lessonActions';
import {
  pressControl,
  resizeWindow,
  TABLET_LANDSCAPE,
  TABLET_PORTRAIT,
} from '../../testing/renderApp';

function getRows() {
  return screen.getAllByRole('button', { name: /, \d of \d/ });
}

function getOrder() {
  return getRows().map((row) => row.props.accessibilityLabel.split(',')[0]);
}

async function moveRow(index, actionName) {
  await fireEventAsync(getRows()[index], 'accessibilityAction', { nativeEvent: { actionName } });
}

async function arrangeRows(targetOrder) {
  for (const [targetIndex, option] of targetOrder.entries()) {
    for (let index = getOrder().indexOf(option); index > targetIndex; index -= 1) {
      await moveRow(index, 'moveUp');
    }
  }
}

// React Native's ScrollView mock has no view tag, and auto-scrolling warns without one.
beforeAll(() => {
  jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);
});

describe('a sort task', () => {
  it('can be solved with accessibility actions only', async () => {
    await openTask(buildSortTask());

    await arrangeRows(['Snail', 'Horse', 'Falcon']);
    await pressControl('Check');

    expect(screen.getByRole('heading', { name: CORRECT_HEADLINE_PATTERN })).toBeOnTheScreen();
  });

  it.each([
    ['moveUp', 1],
    ['moveDown', 3],
  ])('announces %s of the second row as position %i', async (actionName, position) => {
    await openTask(buildSortTask());
    const [, option] = getOrder();

    await moveRow(1, actionName);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      `${option} moved to position ${position} of 3`,
    );
  });

  it('swaps two rows that are tapped in turn', async () => {
    await openTask(buildSortTask());
    const [first, second, third] = getOrder();

    await pressControl(`${first}, 1 of 3`);
    await pressControl(`${third}, 3 of 3`);

    expect(getOrder()).toEqual([third, second, first]);
  });

  it('adopts the order at the end of a drag', async () => {
    await openTask(buildSortTask({ answer: ['A', 'B', 'C', 'D', 'E', 'F'] }));
    const [first, ...others] = getOrder();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('row-drag-0'), [
        { translationY: 0 },
        { translationY: 1 },
        { translationY: 1000 },
      ]),
    );

    await waitFor(() => expect(getOrder()).toEqual([...others, first]));
  });

  it('keeps an unsubmitted order when the tablet is rotated', async () => {
    await openTask(buildSortTask(), { size: TABLET_PORTRAIT });
    const [first, second, third] = getOrder();
    await moveRow(0, 'moveDown');

    await resizeWindow(TABLET_LANDSCAPE);

    expect(getOrder()).toEqual([second, first, third]);
  });

  it('marks the misplaced rows and gives the correct order', async () => {
    await openTask(buildSortTask());
    await arrangeRows(['Snail', 'Falcon', 'Horse']);

    await pressControl('Check');

    expect(screen.getByRole('heading', { name: 'Nearly. Two are swapped.' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Snail, 1 of 3, correct' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Falcon, 2 of 3, incorrect' })).toBeDisabled();
    expect(screen.getByText('3. Falcon')).toBeOnTheScreen();
  });
});

describe('a timeline task', () => {
  it('hides its dates before the check', async () => {
    await openTask(buildTimelineTask());

    expect(screen.queryByText('105 CE')).toBeNull();
  });

  it('reveals its dates after the check', async () => {
    await openTask(buildTimelineTask());

    await pressControl('Check');

    expect(screen.getByText('105 CE')).toBeOnTheScreen();
  });
});
