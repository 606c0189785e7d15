import type { Catalogue } from '@tawny/domain/content';
import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';
import type { Content } from '../services/content/loadContent';

export const ContentContext = createContext<Content | null>(null);

export function useContent(): Content {
  return useRequiredContext(ContentContext, 'ContentContext');
}

export function useCatalogue(): Catalogue {
  return useContent().catalogue;
}
