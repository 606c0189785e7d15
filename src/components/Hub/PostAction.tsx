import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';
import type { GlyphName } from '../Glyph';
import { Touchable } from '../Touchable';

const PRESSED_SCALE = 1.3;
const GROW_DURATION_MS = 90;

interface PostActionProps {
  glyph: GlyphName;
  label: string;
  color: string;
  onPress: () => void;
}

export function PostAction({ glyph, label, color, onPress }: PostActionProps): ReactNode {
  const isLargeText = useIsLargeText();
  const scale = useSharedValue(1);
  const glyphStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    scale.set(
      withSequence(withTiming(PRESSED_SCALE, { duration: GROW_DURATION_MS }), withSpring(1)),
    );
    onPress();
  }

  return (
    <Touchable aria-label={label} onPress={handlePress} style={styles.action}>
      <Animated.View style={glyphStyle}>
        <Glyph name={glyph} size={isLargeText ? 30 : 22} color={color} />
      </Animated.View>
      {!isLargeText && (
        <AppText variant="smallLabel" style={{ color }}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
