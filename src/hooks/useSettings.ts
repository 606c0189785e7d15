import { useStore } from 'zustand';

import { useStores } from '../context/StoresContext';
import type { Settings } from '../storage/definitions/settingsStore';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useStores().settings, (settings) => settings[name]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useStores();
  return (changes) => settings.updateState((state) => ({ ...state, ...changes }));
}
