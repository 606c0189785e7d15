import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';
import type { Stores } from '../storage/stores';

export const StoresContext = createContext<Stores | null>(null);

/** The returned object never changes. Subscribe to one store with zustand's `useStore`. */
export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}
