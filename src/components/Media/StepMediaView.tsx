import type { CoursePack } from '@tawny/domain/content';
import { memo } from 'react';
import type { ReactNode } from 'react';

import { AudioCard } from './AudioCard';
import { FigureCard } from './FigureCard';
import { FormulaCard } from './FormulaCard';
import { InteractiveFigureCard } from './InteractiveFigureCard';

interface StepMediaViewProps {
  pack: Pick<CoursePack, 'media' | 'glyphs'>;
  mediaRef: string;
}

/** Memoised, so that answering a task does not render its figure again. */
export const StepMediaView = memo(function StepMediaView({
  pack,
  mediaRef,
}: StepMediaViewProps): ReactNode {
  const media = pack.media[mediaRef];
  if (!media) {
    return null;
  }
  const { figure, formula, audioClips } = media;
  return (
    <>
      {audioClips && <AudioCard clips={audioClips} />}
      {figure?.kind === 'static' && <FigureCard figure={figure} />}
      {figure?.kind === 'interactive' && <InteractiveFigureCard figure={figure} />}
      {formula && <FormulaCard formula={formula} glyphs={pack.glyphs} />}
    </>
  );
});
