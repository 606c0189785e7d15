import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';
import type { Session } from '../services/account/session';
import type { DeviceReplica } from '../storage/replica';

export interface AccountServices {
  session: Session;
  loadReplica(): Promise<DeviceReplica>;
}

export const AccountContext = createContext<AccountServices | null>(null);

export function useAccountServices(): AccountServices {
  return useRequiredContext(AccountContext, 'AccountContext');
}
