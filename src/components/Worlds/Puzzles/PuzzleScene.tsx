import { PUZZLE_PACK } from '@tawny/domain/puzzles';
import type { ReactNode } from 'react';

import { PuzzleView } from './PuzzleView';
import { SceneBoundary } from '../SceneBoundary';

export function PuzzleScene(): ReactNode {
  return (
    <SceneBoundary descriptor={PUZZLE_PACK}>
      {({ sets }) => <PuzzleView sets={sets} />}
    </SceneBoundary>
  );
}
