import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

interface Layout {
  isTablet: boolean;
  /** The width that a screen has: the window without the side panels. */
  contentWidth: number;
}

export const LayoutContext = createContext<Layout | null>(null);

export function useLayout(): Layout {
  return useRequiredContext(LayoutContext, 'LayoutContext');
}
