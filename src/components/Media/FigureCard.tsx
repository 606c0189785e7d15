import { FIGURE_WIDTH } from '@tawny/domain/figures';
import type { Figure } from '@tawny/domain/figures';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FigureLayer } from './FigureLayer';
import { FigureZoomModal } from './FigureZoomModal';
import { useTheme } from '../../context/ThemeContext';
import { ELEVATION, RADIUS, SPACE } from '../../theme';
import { Card } from '../Card';
import { Glyph } from '../Glyph';
import { RichText } from '../RichText';
import { Touchable } from '../Touchable';

const MAX_FIGURE_SCALE = 1.6;
/** A figure grows beyond its authored size only while it leaves room for the rest of the step. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.36;

interface FigureCardProps {
  figure: Figure;
  /** Drawn over `figure.svg`. */
  overlaySvg?: string;
  /** Controls below the drawing. */
  children?: ReactNode;
}

export function FigureCard({ figure, overlaySvg, children }: FigureCardProps): ReactNode {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const [isZoomed, setIsZoomed] = useState(false);
  const fittingScale = (height * MAX_WINDOW_HEIGHT_FRACTION) / figure.height;
  const maxWidth = FIGURE_WIDTH * Math.min(Math.max(1, fittingScale), MAX_FIGURE_SCALE);
  const layers = (
    <>
      <FigureLayer svg={figure.svg} />
      {overlaySvg !== undefined && <FigureLayer svg={overlaySvg} />}
    </>
  );
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={figure.alt}
        accessibilityHint="Enlarges the figure"
        onPress={() => setIsZoomed(true)}
        style={styles.button}
      >
        <View style={[styles.drawing, { maxWidth }]}>
          <View style={{ aspectRatio: FIGURE_WIDTH / figure.height }}>{layers}</View>
        </View>
        <View style={[styles.zoomBadge, { backgroundColor: colors.surface }]}>
          <Glyph name="expand-outline" size={14} />
        </View>
      </Touchable>
      {children}
      {figure.caption !== undefined && (
        <RichText
          text={figure.caption}
          variant="smallProse"
          tone="textSecondary"
          isCentered
          style={styles.caption}
        />
      )}
      <FigureZoomModal figure={figure} isVisible={isZoomed} onClose={() => setIsZoomed(false)}>
        {layers}
      </FigureZoomModal>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The narrow side padding keeps a figure at its authored size on a 360-point screen.
  card: { gap: SPACE.sm, paddingHorizontal: SPACE.xs, paddingVertical: SPACE.md },
  button: { alignItems: 'center' },
  drawing: { width: '100%' },
  zoomBadge: {
    position: 'absolute',
    top: -20,
    right: -SPACE.sm,
    padding: 5,
    borderRadius: RADIUS.pill,
    ...ELEVATION.card,
  },
  caption: { paddingHorizontal: SPACE.md, fontSize: 14, lineHeight: 19 },
});
