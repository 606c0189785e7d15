import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function AboutSettings(): ReactNode {
  const navigation = useNavigation();
  return (
    <SettingsGroup title="About">
      <SettingsRow
        glyph="information-circle-outline"
        tint="teal"
        label="About Tawny"
        detail="Version, privacy and credits"
        onPress={() => navigation.navigate('About')}
      />
    </SettingsGroup>
  );
}
