import { FORMULA_ART_PACK } from '@tawny/domain/patterns';
import type { ReactNode } from 'react';

import { FormulaArtView } from './FormulaArtView';
import { SceneBoundary } from '../SceneBoundary';

export function FormulaArtScene(): ReactNode {
  return (
    <SceneBoundary descriptor={FORMULA_ART_PACK}>
      {(pack) => <FormulaArtView {...pack} />}
    </SceneBoundary>
  );
}
