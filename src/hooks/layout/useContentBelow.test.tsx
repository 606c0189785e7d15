import { act, renderHook } from '@testing-library/react-native';

import { useContentBelow } from './useContentBelow';

function renderScrollView({ contentHeight, bottomPadding = 0 }) {
  const { result } = renderHook(() => useContentBelow(bottomPadding));
  act(() => {
    result.current.scrollProps.onLayout({ nativeEvent: { layout: { height: 200 } } });
    result.current.scrollProps.onContentSizeChange(360, contentHeight);
  });
  return result.current;
}

describe('useContentBelow with a viewport height of 200', () => {
  it('reports half a line of hidden text', () => {
    expect(renderScrollView({ contentHeight: 211 }).hasContentBelow).toBe(true);
  });

  it('ignores hidden padding', () => {
    expect(renderScrollView({ contentHeight: 211, bottomPadding: 16 }).hasContentBelow).toBe(false);
  });

  it('advances through long content by less than the viewport height', () => {
    expect(renderScrollView({ contentHeight: 900 }).getNextOffsetY()).toBe(150);
  });

  it('advances no further than the end of the content', () => {
    expect(renderScrollView({ contentHeight: 240 }).getNextOffsetY()).toBe(40);
  });
});
