import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { useAccountServices } from '../../context/AccountContext';
import { useIsSignedIn } from '../../hooks/account/useIsSignedIn';
import { DangerButton } from '../Account/DangerButton';
import { AppText } from '../AppText';
import { Sheet } from '../Sheet';

export function LeaveAccountSettings(): ReactNode {
  const navigation = useNavigation();
  const { session } = useAccountServices();
  const isSignedIn = useIsSignedIn();
  const [isConfirming, setIsConfirming] = useState(false);

  function signOut(): void {
    setIsConfirming(false);
    session.signOut();
  }

  if (!isSignedIn) {
    return null;
  }
  return (
    <>
      <SettingsGroup title="Manage account">
        <SettingsRow
          glyph="log-out-outline"
          tint="slate"
          label="Sign out"
          onPress={() => setIsConfirming(true)}
        />
        <SettingsRow
          glyph="trash-outline"
          tint="red"
          tone="danger"
          label="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
      <Sheet title="Sign out?" isVisible={isConfirming} onClose={() => setIsConfirming(false)}>
        <AppText tone="textSecondary">
          Your progress stays on this device. It will sync again when you next sign in.
        </AppText>
        <DangerButton label="Yes, sign out" onPress={signOut} />
      </Sheet>
    </>
  );
}
