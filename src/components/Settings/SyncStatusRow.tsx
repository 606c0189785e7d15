import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { SettingsRow } from './SettingsRow';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useSync } from '../../hooks/account/useSync';
import type { SyncState } from '../../hooks/account/useSync';
import { useNow } from '../../hooks/useNow';
import { BRAND } from '../../theme';
import { formatSyncTime } from '../../utils/account/formatSyncTime';
import { formatCount } from '../../utils/text/formatCount';
import { describeFailure } from '../Account/describeFailure';
import { Glyph } from '../Glyph';

function describeSyncFailure({ error, result }: SyncState): string | undefined {
  if (error) {
    return describeFailure(error);
  }
  return result?.skippedCount
    ? `${formatCount(result.skippedCount, 'item')} couldn’t be synced and will stay on this device.`
    : undefined;
}

export function SyncStatusRow(): ReactNode {
  const { locale } = useServices();
  const now = useNow();
  const sync = useSync();
  const lastSyncedAt = useStore(useStores().account, (account) => account.lastSyncedAt);
  const failureText = sync.isSyncing ? undefined : describeSyncFailure(sync);
  const statusText = lastSyncedAt
    ? `Last synced ${formatSyncTime(new Date(lastSyncedAt), now, locale.getLanguageTag())}`
    : 'Not synced yet';
  return (
    <SettingsRow
      glyph={failureText ? 'cloud-offline-outline' : 'cloud-done-outline'}
      tint={failureText ? 'amber' : 'green'}
      label={sync.isSyncing ? 'Syncing…' : 'Sync now'}
      detail={failureText ? `${statusText}. ${failureText}` : statusText}
      trailing={
        sync.isSyncing ? (
          <ActivityIndicator aria-hidden color={BRAND.fill} />
        ) : (
          <Glyph name="sync" size={20} />
        )
      }
      onPress={sync.startSync}
    />
  );
}
