import type { FeedItem } from '@tawny/domain/hub';
import { memo, useCallback } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import { CaughtUpCard } from './CaughtUpCard';
import { FeedPost } from './FeedPost';
import { FocusableContext } from '../../context/FocusableContext';
import { useTheme } from '../../context/ThemeContext';
import { ELEVATION, RADIUS, SPACE } from '../../theme';
import type { FeedLayout } from '../../utils/hub/feedLayout';

/** The changes of a card that is one whole page from the centre. */
const SCALE_DECREASE = 0.08;
const OPACITY_DECREASE = 0.5;

interface FeedPageProps {
  item: FeedItem;
  index: number;
  isVisible: boolean;
  layout: FeedLayout;
  scrollOffset: SharedValue<number>;
  onShowIndex: (index: number) => void;
}

export const FeedPage = memo(function FeedPage({
  item,
  index,
  isVisible,
  layout,
  scrollOffset,
  onShowIndex,
}: FeedPageProps): ReactNode {
  const { pageHeight, maxCardHeight } = layout;
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const showNext = useCallback(() => onShowIndex(index + 1), [index, onShowIndex]);
  const motionStyle = useAnimatedStyle(() => {
    const distance = isMotionReduced
      ? 0
      : Math.min(1, Math.abs(scrollOffset.get() / pageHeight - index));
    return {
      opacity: 1 - OPACITY_DECREASE * distance,
      transform: [{ scale: 1 - SCALE_DECREASE * distance }],
    };
  });
  return (
    <View aria-hidden={!isVisible} style={[styles.page, { height: pageHeight }]}>
      <Animated.View
        style={[
          styles.card,
          { maxHeight: maxCardHeight, backgroundColor: colors.card },
          motionStyle,
        ]}
      >
        <FocusableContext value={isVisible}>
          {item.kind === 'caughtUp' ? (
            <CaughtUpCard onShowOlder={showNext} />
          ) : (
            <FeedPost post={item} layout={layout} onNext={showNext} />
          )}
        </FocusableContext>
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  page: { justifyContent: 'center', paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  card: { flex: 1, borderRadius: RADIUS.lg, overflow: 'hidden', ...ELEVATION.card },
});
