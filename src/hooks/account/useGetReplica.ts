import { useQueryClient } from '@tanstack/react-query';

import { useAccountServices } from '../../context/AccountContext';
import type { DeviceReplica } from '../../storage/replica';

/** The replica loads once, on first use, so a guest's launch never reads it. */
export function useGetReplica(): () => Promise<DeviceReplica> {
  const queryClient = useQueryClient();
  const { loadReplica } = useAccountServices();
  return () =>
    queryClient.ensureQueryData({ queryKey: ['replica'], queryFn: loadReplica, gcTime: Infinity });
}
