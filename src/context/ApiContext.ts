import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';
import type { ApiClient } from '../services/api/apiClient';

export const ApiContext = createContext<ApiClient | null>(null);

export function useApi(): ApiClient {
  return useRequiredContext(ApiContext, 'ApiContext');
}
