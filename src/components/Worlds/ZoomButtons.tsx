import type { ReactNode } from 'react';

import { GlyphButton } from '../GlyphButton';

interface ZoomButtonsProps {
  /** The scale change of one press. */
  factor: number;
  onZoom: (scaleChange: number) => void;
}

/** The tap alternative to a pinch. */
export function ZoomButtons({ factor, onZoom }: ZoomButtonsProps): ReactNode {
  return (
    <>
      <GlyphButton
        glyph="remove-circle-outline"
        label="Zoom out"
        onPress={() => onZoom(1 / factor)}
      />
      <GlyphButton glyph="add-circle-outline" label="Zoom in" onPress={() => onZoom(factor)} />
    </>
  );
}
