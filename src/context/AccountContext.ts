import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';
import type { Session } from '../services/account/session';
import type { ApiClient } from '../services/api/apiClient';
import type { DeviceReplica } from '../storage/replica';

export interface AccountServices {
  session: Session;
  loadReplica(): Promise<DeviceReplica>;
}

export const AccountContext = createContext<AccountServices | null>(null);

export function useAccountServices(): AccountServices {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useApi(): ApiClient {
  return useAccountServices().session.api;
}

/** For public data, which the privacy statement says is requested without an identity. */
export function useGuestApi(): ApiClient {
  return useAccountServices().session.guestApi;
}
