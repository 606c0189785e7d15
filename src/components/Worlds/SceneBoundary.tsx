import type { PackDescriptor } from '@tawny/domain/content';
import type { ReactNode } from 'react';

import { SceneLayout } from './SceneLayout';
import { usePack } from '../../hooks/content/usePack';
import { QueryBoundary } from '../QueryBoundary';

interface SceneBoundaryProps<Pack> {
  descriptor: PackDescriptor<Pack>;
  children: (pack: Pack) => ReactNode;
}

/** Reads a scene's pack. The loading and error states keep the header, and so the back button. */
export function SceneBoundary<Pack>({ descriptor, children }: SceneBoundaryProps<Pack>): ReactNode {
  const query = usePack(descriptor);
  // A query notifies only of the fields that were read, and `isSuccess` does not change on failure.
  return query.status === 'success' ? (
    children(query.data)
  ) : (
    <SceneLayout renderStage={() => <QueryBoundary query={query}>{() => null}</QueryBoundary>} />
  );
}
