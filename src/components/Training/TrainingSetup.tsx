import { useNavigation } from '@react-navigation/native';
import type { Subject } from '@tawny/domain/content';
import type { TrainingMode } from '@tawny/domain/training';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModePicker } from './ModePicker';
import { SubjectFilterCard } from './SubjectFilterCard';
import { MIN_TOUCH_SIZE } from '../../theme';
import { AppText } from '../AppText';
import { Grid } from '../Grid';
import { StepFooter } from '../Lesson/StepFooter';
import { ScreenScroll } from '../ScreenScroll';
import { TextButton } from '../TextButton';
import { RecentLessons } from './RecentLessons';
import { TrainingHero } from './TrainingHero';
import { toggleId } from '../../utils/selection/toggleId';

interface TrainingSetupProps {
  subjects: Subject[];
}

export function TrainingSetup({ subjects }: TrainingSetupProps): ReactNode {
  const navigation = useNavigation();
  const [mode, setMode] = useState<TrainingMode>('mixed');
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const allIds = subjects.map(({ id }) => id);
  const subjectIds = allIds.filter((id) => !excludedIds.includes(id));
  const isEverySubjectSelected = excludedIds.length === 0;

  function toggleSubject(subjectId: string): void {
    setExcludedIds((ids) => toggleId(ids, subjectId));
  }

  return (
    <>
      <ScreenScroll>
        <TrainingHero />
        <ModePicker mode={mode} onSelect={setMode} />
        <View>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="heading">
              Your subjects
            </AppText>
            {subjects.length > 1 && (
              <TextButton
                label={isEverySubjectSelected ? 'Clear' : 'Select all'}
                onPress={() => setExcludedIds(isEverySubjectSelected ? allIds : [])}
              />
            )}
          </View>
          <Grid minColumnWidth={260} maxColumnCount={3}>
            {subjects.map((subject) => (
              <SubjectFilterCard
                key={subject.id}
                subject={subject}
                isSelected={subjectIds.includes(subject.id)}
                onToggle={() => toggleSubject(subject.id)}
              />
            ))}
          </Grid>
        </View>
        <RecentLessons />
      </ScreenScroll>
      <StepFooter
        label={subjectIds.length > 0 ? 'Start training' : 'Choose a subject'}
        isDisabled={subjectIds.length === 0}
        onPress={() => navigation.navigate('TrainingSession', { mode, subjectIds })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
