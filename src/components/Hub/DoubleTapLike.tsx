import type { HubPost } from '@tawny/domain/hub';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { usePostFlag } from '../../hooks/hub/usePostFlag';
import { LIKE_COLORS } from '../../theme';
import { Glyph } from '../Glyph';

const MAX_TAP_DISTANCE = 12;
const HEART_SPRING = { duration: 400, dampingRatio: 0.5 };

interface DoubleTapLikeProps {
  post: HubPost;
}

/** Covers its parent. It is a shortcut for the Like button, so screen readers skip it. */
export function DoubleTapLike({ post }: DoubleTapLikeProps): ReactNode {
  const [, setIsLiked] = usePostFlag(post, 'liked');
  const scale = useSharedValue(0);
  const heartStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, scale.get()),
    transform: [{ scale: scale.get() }],
  }));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(() => {
      scale.set(withSequence(withSpring(1, HEART_SPRING), withTiming(0)));
      setIsLiked(true);
    });
  return (
    <GestureDetector gesture={doubleTap} touchAction="pan-y">
      <View aria-hidden collapsable={false} style={[StyleSheet.absoluteFill, styles.area]}>
        <Animated.View style={heartStyle}>
          <Glyph name="heart" size={96} color={LIKE_COLORS.dark} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'center' },
});
