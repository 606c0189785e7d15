import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { SubjectPicker } from '../../components/Onboarding/SubjectPicker';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScroll } from '../../components/ScreenScroll';

export function SubjectSettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Your subjects" />
      <ScreenScroll>
        <AppText tone="textSecondary">
          The subjects you pick come first on Home and in Learn. All the others stay open to you.
        </AppText>
        <SubjectPicker />
      </ScreenScroll>
    </Screen>
  );
}
