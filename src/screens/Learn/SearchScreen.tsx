import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ExampleChipSection } from '../../components/ExampleChipSection';
import { OtherSubjectLessons } from '../../components/Home/OtherSubjectLessons';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScroll } from '../../components/ScreenScroll';
import { LessonResults } from '../../components/Search/LessonResults';
import { NoLessonsFound } from '../../components/Search/NoLessonsFound';
import { SearchField } from '../../components/SearchField';
import { useLayout } from '../../context/LayoutContext';
import { useHasTwoColumns } from '../../hooks/layout/useHasTwoColumns';
import { SPACE } from '../../theme';
import { EXAMPLE_QUESTIONS } from '../../utils/tutor/suggestQuestions';

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const { isTablet } = useLayout();
  const hasTwoColumns = useHasTwoColumns();
  const suggestions = (
    <>
      <ExampleChipSection
        title="Try a word or a whole question"
        examples={EXAMPLE_QUESTIONS}
        onSelect={setQuery}
      />
      {isTablet && <OtherSubjectLessons />}
    </>
  );
  return (
    <Screen>
      <ScreenHeader title="Search">
        <SearchField
          label="Search lessons"
          value={query}
          onChangeText={setQuery}
          autoFocus
          style={styles.field}
        />
      </ScreenHeader>
      <ScreenScroll>
        <LessonResults
          query={query}
          columnCount={hasTwoColumns ? 2 : 1}
          initialState={suggestions}
          emptyState={<NoLessonsFound query={query} />}
        />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACE.lg, marginBottom: SPACE.md },
});
