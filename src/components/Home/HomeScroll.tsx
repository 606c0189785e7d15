import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderBackground } from './HeaderBackground';
import { EXPANDED_HEADER_HEIGHT, HomeHeader } from './HomeHeader';
import { useScrollBottomPadding } from '../../hooks/layout/useScrollBottomPadding';
import { SPACE } from '../../theme';

/** How far the header's background continues behind the first card. */
const CARD_OVERLAP = 48;

interface HomeScrollProps {
  children: ReactNode;
}

/** Home's scrolling body under its collapsing header. */
export function HomeScroll({ children }: HomeScrollProps): ReactNode {
  const paddingTop = useSafeAreaInsets().top + EXPANDED_HEADER_HEIGHT;
  const paddingBottom = useScrollBottomPadding();
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => {
    scrollY.set(event.contentOffset.y);
  });
  const backdropStyle = useAnimatedStyle(() => ({
    height: Math.max(0, paddingTop + CARD_OVERLAP - scrollY.get()),
  }));
  return (
    <>
      <HomeHeader scrollY={scrollY} />
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <HeaderBackground />
      </Animated.View>
      <Animated.ScrollView
        onScroll={handleScroll}
        contentContainerStyle={[styles.content, { paddingTop, paddingBottom }]}
      >
        {children}
      </Animated.ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0, left: 0 },
  content: { gap: SPACE.lg, paddingHorizontal: SPACE.lg },
});
