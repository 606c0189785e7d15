import type { ReactNode } from 'react';

import { TabletOwl } from '../../components/Owl/TabletOwl';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScroll } from '../../components/ScreenScroll';
import { AboutSettings } from '../../components/Settings/AboutSettings';
import { AccountSettings } from '../../components/Settings/AccountSettings';
import { LearningSettings } from '../../components/Settings/LearningSettings';
import { LeaveAccountSettings } from '../../components/Settings/LeaveAccountSettings';
import { SupporterSettings } from '../../components/Settings/SupporterSettings';
import { ThemeSettings } from '../../components/Settings/ThemeSettings';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScroll isNarrow>
        <TabletOwl mood="idle" />
        <AccountSettings />
        <LearningSettings />
        <ThemeSettings />
        <SupporterSettings />
        <AboutSettings />
        <LeaveAccountSettings />
      </ScreenScroll>
    </Screen>
  );
}
