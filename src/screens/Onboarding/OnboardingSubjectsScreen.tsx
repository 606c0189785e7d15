import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { OnboardingFooter } from '../../components/Onboarding/OnboardingFooter';
import { SubjectPicker } from '../../components/Onboarding/SubjectPicker';
import { PrimaryButton } from '../../components/PrimaryButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScroll } from '../../components/ScreenScroll';
import { TextButton } from '../../components/TextButton';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/types';

export function OnboardingSubjectsScreen({
  navigation,
}: ScreenProps<'OnboardingSubjects'>): ReactNode {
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
        <TextButton
          label="Take a placement test"
          onPress={() => navigation.navigate('OnboardingPlacement')}
        />
      </OnboardingFooter>
    </Screen>
  );
}
