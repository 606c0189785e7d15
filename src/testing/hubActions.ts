import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { advanceTime } from './advanceTime';

const PAGE_SIZE = { width: 390, height: 600 };
/** Exceeds the batching period of FlatList's rendering. */
const RENDER_DELAY_MS = 100;

/** Jest has no layout engine, so this sends the feed the events that a device would. */
export async function layOutFeed() {
  const layoutEvent = { nativeEvent: { layout: { x: 0, y: 0, ...PAGE_SIZE } } };
  await fireEventAsync(await screen.findByTestId('feed'), 'layout', layoutEvent);
  const list = screen.getByTestId('feed-list');
  await fireEventAsync(list, 'layout', layoutEvent);
  await fireEventAsync(
    list,
    'contentSizeChange',
    PAGE_SIZE.width,
    list.props.data.length * PAGE_SIZE.height,
  );
}

export async function scrollFeedTo(index, { visiblePageCount = 1 } = {}) {
  const list = screen.getByTestId('feed-list');
  await fireEventAsync.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: index * PAGE_SIZE.height },
      contentSize: { ...PAGE_SIZE, height: list.props.data.length * PAGE_SIZE.height },
      layoutMeasurement: { ...PAGE_SIZE, height: visiblePageCount * PAGE_SIZE.height },
    },
  });
  // The first batch mounts the page, and the second reports it as viewable.
  await advanceTime(RENDER_DELAY_MS);
  await advanceTime(RENDER_DELAY_MS);
}

export function getVisibleHeading() {
  return within(screen.getByTestId('feed')).getByRole('heading');
}
