import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScroll } from '../../components/ScreenScroll';
import { LessonResults } from '../../components/Search/LessonResults';
import { NoLessonsFound } from '../../components/Search/NoLessonsFound';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { SPACE } from '../../theme';
import { EXAMPLE_QUESTIONS } from '../../utils/tutor/suggestQuestions';

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const examples = (
    <Section title="Try a word or a whole question">
      <View style={styles.examples}>
        {EXAMPLE_QUESTIONS.map((question) => (
          <Chip key={question} label={question} onPress={() => setQuery(question)} />
        ))}
      </View>
    </Section>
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
          initialState={examples}
          emptyState={<NoLessonsFound query={query} />}
        />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACE.lg, marginBottom: SPACE.md },
  examples: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
