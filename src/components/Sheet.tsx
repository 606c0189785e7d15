import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { GlyphButton } from './GlyphButton';
import { MODAL_ORIENTATIONS } from './modalOrientations';
import { useTheme } from '../context/ThemeContext';
import { BRAND, MAX_READING_WIDTH, RADIUS, SPACE } from '../theme';

interface SheetProps {
  title: string;
  isVisible: boolean;
  /** Called by the close button, the scrim, Android's back button and the VoiceOver escape gesture. */
  onClose: () => void;
  /** A picture before the title. */
  leading?: ReactNode;
  children: ReactNode;
}

/** A modal panel at the bottom edge. It is as high as its content, which scrolls when it is long. */
export function Sheet({ title, isVisible, onClose, leading, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={MODAL_ORIENTATIONS}
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + SPACE.xxl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          entering={FadeInDown}
          onAccessibilityEscape={onClose}
          style={[styles.panel, { backgroundColor: colors.card }]}
        >
          <View style={styles.header}>
            {leading}
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <GlyphButton
              glyph="close"
              label="Close"
              color={colors.textSecondary}
              onPress={onClose}
            />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: BRAND.scrim,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_READING_WIDTH,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    paddingRight: SPACE.sm,
  },
  title: { flex: 1 },
  content: { gap: SPACE.lg, paddingHorizontal: SPACE.lg },
});
