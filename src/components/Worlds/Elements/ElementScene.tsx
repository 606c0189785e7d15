import { ELEMENT_PACK } from '@tawny/domain/elements';
import type { ReactNode } from 'react';

import { ElementView } from './ElementView';
import { SceneBoundary } from '../SceneBoundary';

export function ElementScene(): ReactNode {
  return (
    <SceneBoundary descriptor={ELEMENT_PACK}>{(pack) => <ElementView {...pack} />}</SceneBoundary>
  );
}
