import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScroll } from '../../components/ScreenScroll';
import { LearningSettings } from '../../components/Settings/LearningSettings';
import { ThemeSettings } from '../../components/Settings/ThemeSettings';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScroll isNarrow>
        <LearningSettings />
        <ThemeSettings />
      </ScreenScroll>
    </Screen>
  );
}
