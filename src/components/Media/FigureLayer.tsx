import { applyFigurePalette } from '@tawny/domain/figures';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

interface FigureLayerProps {
  /** An SVG document whose colours are palette tokens. */
  svg: string;
}

/** Fills its parent. Memoised, so that a slider parses only the overlay and not the background. */
export const FigureLayer = memo(function FigureLayer({ svg }: FigureLayerProps): ReactNode {
  const { scheme } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <SvgXml xml={applyFigurePalette(svg, scheme)} width="100%" height="100%" />
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
