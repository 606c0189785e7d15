import type { Progress } from '@tawny/domain/progress';
import { useStore } from 'zustand';

import { useStores } from '../../context/StoresContext';

export function useProgress(): Progress {
  return useStore(useStores().progress);
}
