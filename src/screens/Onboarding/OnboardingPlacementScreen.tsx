import { useState } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { Illustration } from '../../components/Illustration';
import { LevelPicker } from '../../components/Onboarding/LevelPicker';
import { OnboardingFooter } from '../../components/Onboarding/OnboardingFooter';
import { TabletOwl } from '../../components/Owl/TabletOwl';
import { PrimaryButton } from '../../components/PrimaryButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScroll } from '../../components/ScreenScroll';
import { TextButton } from '../../components/TextButton';
import { useCatalogue } from '../../context/ContentContext';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/types';
import { SPACE } from '../../theme';

export function OnboardingPlacementScreen({
  navigation,
}: ScreenProps<'OnboardingPlacement'>): ReactNode {
  const catalogue = useCatalogue();
  const selectedIds = useSetting('selectedSubjectIds');
  const updateSettings = useUpdateSettings();
  const subjects = [
    ...catalogue.subjects.filter(({ id }) => selectedIds.includes(id)),
    ...catalogue.subjects.filter(({ id }) => !selectedIds.includes(id)),
  ];
  const [subject, setSubject] = useState(subjects[0]);
  const [level, setLevel] = useState(1);
  const course = catalogue.courses.find(
    (candidate) => candidate.subjectId === subject?.id && candidate.level === level,
  );

  return (
    <Screen>
      <ScreenHeader title="How much do you know?" subtitle="Pick a subject and make a guess">
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Subject"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.subjects}
        >
          {subjects.map((option) => (
            <Chip
              key={option.id}
              role="radio"
              aria-checked={option.id === subject?.id}
              label={option.name}
              leading={<Illustration icon={catalogue.icons[option.icon]} size={20} />}
              isHighlighted={option.id === subject?.id}
              onPress={() => setSubject(option)}
            />
          ))}
        </ScrollView>
      </ScreenHeader>
      <ScreenScroll isNarrow isShort>
        <TabletOwl mood="thinking" />
        {subject && <LevelPicker subject={subject} level={level} onSelect={setLevel} />}
      </ScreenScroll>
      <OnboardingFooter>
        <PrimaryButton
          label="Continue"
          isDisabled={!course}
          onPress={() => course && navigation.navigate('Placement', { courseId: course.id })}
        />
        <TextButton label="Skip the test" onPress={() => updateSettings({ isOnboarded: true })} />
      </OnboardingFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  subjects: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
