import type { World } from '@tawny/domain/worlds';
import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export const WorldContext = createContext<World | null>(null);

/** The world whose scene is open. */
export function useWorld(): World {
  return useRequiredContext(WorldContext, 'WorldContext');
}
