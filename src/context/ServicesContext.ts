import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';
import type { AppServices } from '../services/AppServices';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
