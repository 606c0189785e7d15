import { useStore } from 'zustand';

import { useStores } from '../../context/StoresContext';

export function useIsSignedIn(): boolean {
  return useStore(useStores().account, ({ uid }) => uid !== undefined);
}
