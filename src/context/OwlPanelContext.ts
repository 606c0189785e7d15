import { createContext } from 'react';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import { useRequiredContext } from './useRequiredContext';
import type { OwlTarget } from '../utils/tutor/owlTarget';

/** The latest question while it is pending, or after it failed with `error`. */
interface OwlRequestState {
  chatId: string;
  controller: AbortController;
  error?: unknown;
}

interface OwlPanelState {
  isOpen: boolean;
  /** What the focused screen shows. Undefined for free questions. */
  target?: OwlTarget;
  /** The unsent text, which outlives closing the panel. */
  draft: string;
  request?: OwlRequestState;
}

type OwlPanelStore = StoreApi<OwlPanelState>;

export const OwlPanelContext = createContext<OwlPanelStore | null>(null);

export function createOwlPanelStore(): OwlPanelStore {
  return createStore<OwlPanelState>(() => ({ isOpen: false, draft: '' }));
}

export function useOwlPanelStore(): OwlPanelStore {
  return useRequiredContext(OwlPanelContext, 'OwlPanelContext');
}
