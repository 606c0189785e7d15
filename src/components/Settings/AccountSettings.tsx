import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { SyncStatusRow } from './SyncStatusRow';
import { useStores } from '../../context/StoresContext';

export function AccountSettings(): ReactNode {
  const navigation = useNavigation();
  const { uid, email } = useStore(useStores().account);
  if (uid) {
    return (
      <SettingsGroup title="Account">
        <SettingsRow
          glyph="person-outline"
          tint="blue"
          label="Signed in"
          detail={email}
          trailing={false}
        />
        <SyncStatusRow />
      </SettingsGroup>
    );
  }
  return (
    <SettingsGroup title="Account">
      <SettingsRow
        glyph="person-outline"
        tint={email ? 'amber' : 'blue'}
        label="Sign in"
        detail={
          email
            ? 'You were signed out. Your progress is safe on this device.'
            : 'Keep your progress on all your devices'
        }
        onPress={() => navigation.navigate('SignIn')}
      />
    </SettingsGroup>
  );
}
