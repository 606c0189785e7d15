import { renderHook } from '@testing-library/react-native';

import { useDeferredItems } from './useDeferredItems';

function listRenderedItems(items, initialCount) {
  const renderedItems = [];
  renderHook(() => renderedItems.push(useDeferredItems(items, initialCount)));
  return renderedItems;
}

describe('useDeferredItems', () => {
  it('returns the initial items first, and then all items', () => {
    expect(listRenderedItems([1, 2, 3], 2)).toEqual([
      [1, 2],
      [1, 2, 3],
    ]);
  });

  it('causes no second render when there are at most initialCount items', () => {
    expect(listRenderedItems([1, 2], 2)).toEqual([[1, 2]]);
  });
});
