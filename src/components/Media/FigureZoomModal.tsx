import { FIGURE_WIDTH } from '@tawny/domain/figures';
import type { Figure } from '@tawny/domain/figures';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ZoomView } from './ZoomView';
import { useTheme } from '../../context/ThemeContext';
import { SPACE } from '../../theme';
import { AppText } from '../AppText';
import { GlyphButton } from '../GlyphButton';
import { MODAL_ORIENTATIONS } from '../modalOrientations';

interface FigureZoomModalProps {
  figure: Figure;
  isVisible: boolean;
  onClose: () => void;
  /** The figure's layers. */
  children: ReactNode;
}

export function FigureZoomModal({
  figure,
  isVisible,
  onClose,
  children,
}: FigureZoomModalProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      aria-label="Enlarged figure"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={MODAL_ORIENTATIONS}
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={[
          styles.modal,
          { backgroundColor: colors.card, paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.header}>
          <AppText variant="caption" tone="textSecondary" style={styles.instruction}>
            Tap or pinch to zoom, drag to move
          </AppText>
          <GlyphButton glyph="close" label="Close figure" onPress={onClose} />
        </View>
        <ZoomView label={figure.alt} aspectRatio={FIGURE_WIDTH / figure.height}>
          {children}
        </ZoomView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm, paddingLeft: SPACE.lg },
  instruction: { flex: 1 },
});
