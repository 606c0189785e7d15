import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { useTheme } from '../../context/ThemeContext';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { BRAND } from '../../theme';

export function LearningSettings(): ReactNode {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const subjectCount = useSetting('selectedSubjectIds').length;
  const isHapticsEnabled = useSetting('haptics');
  const updateSettings = useUpdateSettings();
  return (
    <SettingsGroup title="Learning">
      <SettingsRow
        glyph="school-outline"
        tint="orange"
        label="Your subjects"
        detail={subjectCount > 0 ? `${subjectCount} chosen` : 'Choose what comes first'}
        onPress={() => navigation.navigate('SubjectSettings')}
      />
      <SettingsRow
        glyph="pulse-outline"
        tint="green"
        label="Haptics"
        detail="A gentle tap for a correct answer"
        // The row enlarges the switch's touch target. Screen readers focus the switch itself.
        accessible={false}
        role="none"
        tabIndex={-1}
        onPress={() => updateSettings({ haptics: !isHapticsEnabled })}
        trailing={
          <Switch
            accessibilityLabel="Haptics"
            value={isHapticsEnabled}
            onValueChange={(haptics) => updateSettings({ haptics })}
            trackColor={{ false: colors.track, true: BRAND.fill }}
            thumbColor={BRAND.onGradient}
          />
        }
      />
    </SettingsGroup>
  );
}
