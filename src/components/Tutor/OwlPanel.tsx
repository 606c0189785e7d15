import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { FadeIn, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChatHeader } from './ChatHeader';
import { ChatTranscript } from './ChatTranscript';
import { QuestionInput } from './QuestionInput';
import { useSheetMotion } from './useSheetMotion';
import { useTheme } from '../../context/ThemeContext';
import { useOwlChat } from '../../hooks/tutor/useOwlChat';
import { BRAND, RADIUS, SPACE } from '../../theme';
import { getChatId } from '../../utils/tutor/owlChats';

interface OwlPanelProps {
  /** The panel's width beside the screen. With 0 it is a modal sheet over the screen. */
  sideWidth: number;
  onClose: () => void;
}

/** The sheet and the side panel are one tree, so that a resized window keeps the chat mounted. */
export function OwlPanel({ sideWidth, onClose }: OwlPanelProps): ReactNode {
  const { colors } = useTheme();
  const { top: topInset, bottom: bottomInset } = useSafeAreaInsets();
  const chat = useOwlChat();
  const isSheet = sideWidth === 0;
  const { dragGesture, motionStyle } = useSheetMotion(isSheet, onClose);
  // The keyboard's height is reported as a negative offset.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const keyboardStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(bottomInset, -keyboardOffset.value),
  }));

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  const frameStyle = isSheet
    ? [StyleSheet.absoluteFill, styles.scrim]
    : [styles.side, { width: sideWidth, borderColor: colors.border }];
  const panelStyle = isSheet
    ? [styles.sheet, { marginTop: topInset + SPACE.xxl }]
    : { paddingTop: topInset + SPACE.md };

  return (
    <Animated.View entering={FadeIn} style={frameStyle}>
      {isSheet && (
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      )}
      <Animated.View
        role={isSheet ? 'dialog' : 'complementary'}
        aria-label="Chat with Tawny"
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          { backgroundColor: colors.card },
          panelStyle,
          motionStyle,
          keyboardStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            {isSheet && <View style={[styles.handle, { backgroundColor: colors.track }]} />}
            <ChatHeader chat={chat} onClose={onClose} />
          </View>
        </GestureDetector>
        <ChatTranscript key={getChatId(chat.target)} chat={chat} />
        <QuestionInput chat={chat} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { overflow: 'hidden', backgroundColor: BRAND.scrim },
  side: { borderLeftWidth: 1 },
  panel: { flex: 1 },
  sheet: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginTop: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
});
