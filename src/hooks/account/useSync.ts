import { skipToken, useQuery } from '@tanstack/react-query';
import { syncReplica } from '@tawny/domain/sync';
import { useStore } from 'zustand';

import { useGetReplica } from './useGetReplica';
import { useApi } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { createRecordServer } from '../../services/account/recordServer';

const RETRY_INTERVAL_MS = 60_000;

export interface SyncState {
  isSyncing: boolean;
  /** The reason why the last sync failed. */
  error: Error | null;
  /** A new object after each successful sync. */
  result: { skippedCount: number } | undefined;
  /** Joins a sync that is in progress, which also uploads the changes made meanwhile. */
  startSync: () => void;
}

/** Syncs on mount and on sign-in, and retries a failure. All callers share one sync. */
export function useSync(): SyncState {
  const api = useApi();
  const { clock } = useServices();
  const { account } = useStores();
  const getReplica = useGetReplica();
  const signedInUid = useStore(account, ({ uid }) => uid);

  async function syncAccount(uid: string, signal: AbortSignal): Promise<SyncState['result']> {
    const result = await syncReplica({
      uid,
      replica: await getReplica(),
      server: createRecordServer(api, { signal }),
      isCanceled: () => signal.aborted || account.getState().uid !== uid,
    });
    account.updateState((state) => ({ ...state, lastSyncedAt: clock.getNow().toISOString() }));
    return result;
  }

  const { isFetching, error, data, refetch } = useQuery({
    queryKey: ['sync', signedInUid],
    queryFn: signedInUid ? ({ signal }) => syncAccount(signedInUid, signal) : skipToken,
    staleTime: 0,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });

  return {
    isSyncing: isFetching,
    error,
    result: data,
    startSync: () => {
      if (signedInUid) {
        void refetch({ cancelRefetch: false });
      }
    },
  };
}
