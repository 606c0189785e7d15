import type { ReactNode } from 'react';

import { GlyphButton } from '../GlyphButton';

interface PlayButtonProps {
  isPlaying: boolean;
  onChange: (isPlaying: boolean) => void;
}

export function PlayButton({ isPlaying, onChange }: PlayButtonProps): ReactNode {
  return (
    <GlyphButton
      glyph={isPlaying ? 'pause' : 'play'}
      label={isPlaying ? 'Pause' : 'Play'}
      onPress={() => onChange(!isPlaying)}
    />
  );
}
