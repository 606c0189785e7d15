import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { useServices } from '../../context/ServicesContext';
import { useIsSupporter } from '../../hooks/account/useIsSupporter';

export function SupporterSettings(): ReactNode {
  const navigation = useNavigation();
  const { billing } = useServices();
  const isSupporter = useIsSupporter();
  if (!billing) {
    return null;
  }
  return (
    <SettingsGroup title="Support">
      <SettingsRow
        glyph={isSupporter ? 'heart' : 'heart-outline'}
        tint="pink"
        label="Support Tawny"
        detail={isSupporter ? 'You’re a supporter. Thank you!' : 'Get a royal set for your owl'}
        onPress={() => navigation.navigate('Supporter')}
      />
    </SettingsGroup>
  );
}
