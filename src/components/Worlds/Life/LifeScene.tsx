import { LIFE_PACK } from '@tawny/domain/patterns';
import type { ReactNode } from 'react';

import { LifeView } from './LifeView';
import { SceneBoundary } from '../SceneBoundary';

export function LifeScene(): ReactNode {
  return (
    <SceneBoundary descriptor={LIFE_PACK}>
      {({ patterns }) => <LifeView patterns={patterns} />}
    </SceneBoundary>
  );
}
