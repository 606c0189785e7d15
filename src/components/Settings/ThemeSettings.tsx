import type { ReactNode } from 'react';

import { useTheme } from '../../context/ThemeContext';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { Glyph } from '../Glyph';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

const THEME_OPTIONS = [
  { theme: 'system', label: 'System', glyph: 'phone-portrait-outline', tint: 'slate' },
  { theme: 'light', label: 'Light', glyph: 'sunny-outline', tint: 'amber' },
  { theme: 'dark', label: 'Dark', glyph: 'moon-outline', tint: 'indigo' },
] as const;

export function ThemeSettings(): ReactNode {
  const { colors } = useTheme();
  const selectedTheme = useSetting('theme');
  const updateSettings = useUpdateSettings();
  return (
    <SettingsGroup title="Theme">
      {THEME_OPTIONS.map(({ theme, ...rowProps }) => (
        <SettingsRow
          key={theme}
          {...rowProps}
          role="radio"
          aria-checked={theme === selectedTheme}
          onPress={() => updateSettings({ theme })}
          trailing={theme === selectedTheme && <Glyph name="checkmark" color={colors.brand} />}
        />
      ))}
    </SettingsGroup>
  );
}
