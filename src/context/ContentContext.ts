import type { Catalogue } from '@tawny/domain/content';
import { createContext } from 'react';
import { useStore } from 'zustand';
import type { StoreApi } from 'zustand';

import { useRequiredContext } from './useRequiredContext';
import type { Content } from '../services/content/loadContent';

export const ContentContext = createContext<StoreApi<Content> | null>(null);

export function useContentStore(): StoreApi<Content> {
  return useRequiredContext(ContentContext, 'ContentContext');
}

export function useContent(): Content {
  return useStore(useContentStore());
}

export function useCatalogue(): Catalogue {
  return useContent().catalogue;
}
