import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { OnboardingFooter } from '../../components/Onboarding/OnboardingFooter';
import { SubjectPicker } from '../../components/Onboarding/SubjectPicker';
import { PrimaryButton } from '../../components/PrimaryButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScroll } from '../../components/ScreenScroll';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';

export function OnboardingSubjectsScreen(): ReactNode {
  const hasSelection = useSetting('selectedSubjectIds').length > 0;
  const updateSettings = useUpdateSettings();
  return (
    <Screen>
      <ScreenHeader title="What are you curious about?" />
      <ScreenScroll>
        <AppText tone="textSecondary">
          Pick as many as you like. You can change them later in Settings.
        </AppText>
        <SubjectPicker />
      </ScreenScroll>
      <OnboardingFooter>
        <PrimaryButton
          label={hasSelection ? 'Start learning' : 'Choose later'}
          onPress={() => updateSettings({ isOnboarded: true })}
        />
      </OnboardingFooter>
    </Screen>
  );
}
