import telescope from '@iconify-icons/fluent-emoji-flat/telescope';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { GlSurface } from './GlSurface';
import type { GlSurfaceProps } from './GlSurface';
import { EmptyState } from '../EmptyState';

/** Fills the stage with a GL picture that is drawn on demand. */
export function GlCanvas<State>(surfaceProps: GlSurfaceProps<State>): ReactNode {
  const { width, height } = surfaceProps.stage;
  return (
    <ErrorBoundary
      // expo-gl does not update a context's drawing buffer size, so a resize needs a new context.
      key={`${width}x${height}`}
      fallback={
        <EmptyState
          icon={telescope}
          message="This scene couldn’t be drawn"
          detail="Go back and open it again, or try another world."
        />
      }
    >
      <GlSurface {...surfaceProps} />
    </ErrorBoundary>
  );
}
